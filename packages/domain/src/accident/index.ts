export * from './entities.ts';
export * from './report-document.ts';
export * from './scene-time.ts';
export * from './still-missing.ts';
