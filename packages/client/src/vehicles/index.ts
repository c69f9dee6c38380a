export * from './relabel-distances.ts';
export * from './vehicle-contents.ts';
