export * from './local-store.ts';
export { EditRefused, type NewRow, type RowEditor } from './row-editor.ts';
