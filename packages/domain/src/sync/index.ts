export * from './changed-fields.ts';
export * from './define-entity.ts';
export * from './endpoints.ts';
export * from './entities.ts';
export * from './in-batches.ts';
export * from './judge-change.ts';
export * from './limits.ts';
