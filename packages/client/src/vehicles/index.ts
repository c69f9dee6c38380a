export * from './derived-row-id.ts';
export * from './policy.ts';
export * from './relabel-distances.ts';
export * from './typed-models.ts';
export * from './vehicle-contents.ts';
