import type { LogLine } from '@companion/client';

export interface ChartPoint {
  /** From 0 at the left to 1, and from 0 at the top to 1. */
  x: number;
  y: number;
}

export interface ChartLayout {
  /** The figures of the grid's lines, evenly spaced from the top. */
  ticks: number[];
  line: ChartPoint[];
  /** Figures that do not count. One beyond the scale sits at its edge, so that a typo cannot flatten the line. */
  strays: ChartPoint[];
}

const MOST_POINTS = 120;
const MOST_STEPS = 4;

function ticksFor(low: number, high: number): number[] {
  const least = Math.max(100, (high - low) / (MOST_STEPS - 1));
  const power = 10 ** Math.floor(Math.log10(least));
  const step = power * ([1, 2, 2.5, 5].find((times) => times * power >= least) ?? 10);
  const bottom = Math.max(0, Math.ceil(low / step) - 1);
  const top = Math.max(bottom + 2, Math.ceil(high / step));
  return Array.from({ length: top - bottom + 1 }, (_, at) => (top - at) * step);
}

/** Of points that would be drawn on one another, only the last. */
function thinned(points: ChartPoint[]): ChartPoint[] {
  const cellOf = ({ x, y }: ChartPoint): string =>
    `${Math.round(x * MOST_POINTS)} ${Math.round((y * MOST_POINTS) / 4)}`;
  return [...new Map(points.map((point) => [cellOf(point), point])).values()];
}

/** `lines` is oldest first, and at least one of them counts. */
export function layOutChart(lines: LogLine[]): ChartLayout {
  const counting = lines.filter(({ counts }) => counts);
  const figures = counting.map(({ figure }) => figure).sort((a, b) => a - b);
  const ticks = ticksFor(figures[0]!, figures.at(-1)!);
  const [top, bottom] = [ticks[0]!, ticks.at(-1)!];
  const [first, last] = [Date.parse(lines[0]!.date), Date.parse(lines.at(-1)!.date)];
  const pointOf = ({ date, figure }: LogLine): ChartPoint => ({
    x: first === last ? 0.5 : (Date.parse(date) - first) / (last - first),
    y: Math.min(1, Math.max(0, (top - figure) / (top - bottom))),
  });
  const strays = lines.filter(({ counts }) => !counts);
  return { ticks, line: thinned(counting.map(pointOf)), strays: thinned(strays.map(pointOf)).slice(-MOST_POINTS) };
}
