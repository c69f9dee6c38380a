export * from './odometer.ts';
