export * from './build.ts';
export * from './endpoints.ts';
export * from './entities.ts';
export * from './new-vehicle.ts';
export * from './odometer-doubts.ts';
export * from './odometer.ts';
export * from './support.ts';
export * from './vin.ts';
