export * from './blocks.ts';
export { printedDocument } from './pages.ts';
