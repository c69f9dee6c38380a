export * from './endpoints.ts';
export * from './entities.ts';
export * from './service-types.ts';
