import { KM_PER_MILE, kmBetween, type Coordinates } from '@companion/domain';
import { framedPlaces, MAP_HEIGHT, MAP_OVERLAP, type MapPin, type PinMapProps } from './frame';

export interface Point {
  x: number;
  y: number;
}

export interface PlacedPin extends Point {
  pin: MapPin;
  number: number;
  /** Where the dealer really is. The pin moves aside from it to stay clear of another. */
  truth: Point;
}

export interface PlotLayout {
  origin: Point;
  pins: PlacedPin[];
  /** The rings around the origin are this far apart, in the owner's unit and in pixels. */
  ring: { distance: number; pixels: number };
}

/** The side of a pin's target, so that no two targets overlap. */
export const PIN_SPACING = 48;
const MARGIN = 28;
/** The strip at the top in which the plot's legend stands. */
const LEGEND = 16;
const VISIBLE_HEIGHT = MAP_HEIGHT - MAP_OVERLAP - LEGEND;
const MOST_PINS = 9;
const LEAST_SPAN_KM = 2;
const LEAST_RING_PIXELS = 44;
const RADIANS = Math.PI / 180;

const SIDESTEPS = [0, 0.35, 0.7, 1.05, 1.5, 2].flatMap((steps) =>
  Array.from({ length: 12 }, (_, turn) => ({
    x: steps * PIN_SPACING * Math.cos(turn * 30 * RADIANS),
    y: steps * PIN_SPACING * Math.sin(turn * 30 * RADIANS),
  })),
);

/** Kilometres right and down. Distance and direction from the origin stay true at any range. */
function project(origin: Coordinates, place: Coordinates): Point {
  const [from, to, across] = [origin.lat * RADIANS, place.lat * RADIANS, (place.lng - origin.lng) * RADIANS];
  const bearing = Math.atan2(
    Math.sin(across) * Math.cos(to),
    Math.cos(from) * Math.sin(to) - Math.sin(from) * Math.cos(to) * Math.cos(across),
  );
  const km = kmBetween(origin, place);
  return { x: km * Math.sin(bearing), y: -km * Math.cos(bearing) };
}

function extent(values: number[]): { middle: number; span: number } {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, span: Math.max(most - least, LEAST_SPAN_KM) };
}

/** The first of 1, 2, 5, 10, 20… that is at least the value. */
function roundUp(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * ([1, 2, 5].find((step) => step * power >= value) ?? 10);
}

export function layOutPlot(map: Omit<PinMapProps, 'onSelect'>, width: number): PlotLayout {
  const framed = framedPlaces(map).map((place) => project(map.origin, place));
  const [across, down] = [extent(framed.map(({ x }) => x)), extent(framed.map(({ y }) => y))];
  const pixelsPerKm = Math.min((width - 2 * MARGIN) / across.span, (VISIBLE_HEIGHT - 2 * MARGIN) / down.span);
  const toScreen = ({ x, y }: Point): Point => ({
    x: width / 2 + (x - across.middle) * pixelsPerKm,
    y: LEGEND + VISIBLE_HEIGHT / 2 + (y - down.middle) * pixelsPerKm,
  });
  const isInside = ({ x, y }: Point): boolean =>
    Math.min(x, y - LEGEND, width - x, LEGEND + VISIBLE_HEIGHT - y) >= MARGIN - 4;

  const origin = toScreen({ x: 0, y: 0 });
  const pins: PlacedPin[] = [];
  const isFree = (spot: Point): boolean =>
    Math.hypot(spot.x - origin.x, spot.y - origin.y) >= PIN_SPACING * 0.55 &&
    pins.every(({ x, y }) => Math.max(Math.abs(spot.x - x), Math.abs(spot.y - y)) >= PIN_SPACING);
  const numbered = map.pins.map((pin, index) => ({ pin, number: index + 1 }));
  const selectedFirst = numbered.sort(
    (a, b) => Number(b.pin.id === map.selectedId) - Number(a.pin.id === map.selectedId),
  );
  for (const { pin, number } of selectedFirst.slice(0, MOST_PINS)) {
    const truth = toScreen(project(map.origin, pin));
    const spots = isInside(truth) ? SIDESTEPS.map(({ x, y }) => ({ x: truth.x + x, y: truth.y + y })) : [];
    const spot = spots.find((candidate) => isInside(candidate) && isFree(candidate));
    if (spot) pins.push({ ...spot, pin, number, truth });
  }

  const pixelsPerUnit = pixelsPerKm * (map.unit === 'mi' ? KM_PER_MILE : 1);
  const distance = roundUp(LEAST_RING_PIXELS / pixelsPerUnit);
  return {
    origin,
    pins: pins.sort((a, b) => a.number - b.number),
    ring: { distance, pixels: distance * pixelsPerUnit },
  };
}
