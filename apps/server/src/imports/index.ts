export * from './cells.ts';
export * from './dataset.ts';
export * from './import-file.ts';
export * from './read-csv.ts';
export * from './replace-dataset.ts';
export * from './tables.ts';
