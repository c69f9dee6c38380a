export * from './choices.ts';
export * from './history.ts';
export * from './known-past.ts';
export * from './schedule.ts';
