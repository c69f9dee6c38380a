export * from './odometer-log.ts';
export * from './odometer.ts';
