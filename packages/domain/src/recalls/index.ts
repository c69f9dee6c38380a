export * from './endpoints.ts';
export * from './standing.ts';
