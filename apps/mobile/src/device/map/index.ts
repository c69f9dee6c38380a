export { MAP_OVERLAP } from './frame';
export { PinBadge } from './PinBadge';
export { PinMap } from './PinMap';
