export * from './dealer.ts';
export * from './endpoints.ts';
export * from './nearness.ts';
export * from './opening-hours.ts';
export { dayInZone, foreignZoneLabel, formatTimeInZone, wallClock } from './zone-clock.ts';
