export * from './define-entity.ts';
export * from './endpoints.ts';
export * from './entities.ts';
