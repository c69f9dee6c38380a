export * from './endpoints.ts';
export * from './entities.ts';
export * from './new-booking.ts';
export * from './slots.ts';
export * from './status.ts';
