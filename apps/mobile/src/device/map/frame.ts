import type { Coordinates, DistanceUnit } from '@companion/domain';

export interface MapPin extends Coordinates {
  id: string;
  name: string;
}

export interface PinMapProps {
  origin: Coordinates;
  /** Nearest first. Each shows its place in this list as a number. */
  pins: MapPin[];
  selectedId: string | null;
  onSelect: (id: string) => void;
  unit: DistanceUnit;
}

export const MAP_HEIGHT = 248;
/** The list's panel lies over this much of the map's lower edge. */
export const MAP_OVERLAP = 24;

const PINS_FRAMED = 5;

/** The few places that the map is zoomed to fit. */
export function framedPlaces({ origin, pins, selectedId }: Omit<PinMapProps, 'onSelect' | 'unit'>): Coordinates[] {
  return [origin, ...pins.filter(({ id }, index) => index < PINS_FRAMED || id === selectedId)];
}
