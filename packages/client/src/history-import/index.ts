export { MAX_HISTORY_BYTES, type HistorySheet, type Problem } from './entries.ts';
export * from './open-history.ts';
export * from './plan-import.ts';
export * from './preview.ts';
export type * from './questions.ts';
export { historyHtml } from './write-html.ts';
export { historyCsv } from './write-csv.ts';
