export * from './calendar-day.ts';
export * from './distance.ts';
export * from './fields.ts';
export * from './html.ts';
export * from './name-key.ts';
export * from './spreadsheet.ts';
export * from './typed-number.ts';
