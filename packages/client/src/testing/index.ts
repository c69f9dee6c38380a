export * from './memory-device.ts';
export { CANNED_DEALERS, dealerNetwork } from './stand-in/dealers.ts';
export * from './stand-in/stand-in.ts';
export { CANNED_VINS } from './stand-in/vehicles.ts';
export { StandInAccount } from './stand-in/world.ts';
export * from './test-phone.ts';
export * from './stepped-phone.ts';
