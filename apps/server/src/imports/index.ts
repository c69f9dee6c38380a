// All that an import needs. Code that only reads loaded data takes `dataset.ts`, and so starts without the parsers.
export * from './cells.ts';
export * from './dataset.ts';
export * from './import-file.ts';
export * from './read-csv.ts';
export * from './replace-dataset.ts';
export * from './report.ts';
