export * from './choices.ts';
export * from './history.ts';
export * from './schedule.ts';
