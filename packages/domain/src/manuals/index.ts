export * from './endpoints.ts';
export * from './file-size.ts';
