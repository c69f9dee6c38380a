export { EditRefused } from './edit-refused.ts';
export * from './local-store.ts';
export type { NewRow, RowEditor } from './row-editor.ts';
