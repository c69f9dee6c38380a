import type { LogLine } from '@companion/client';
import {
  datePrecision,
  formatCount,
  formatDay,
  formatMileage,
  formatMonth,
  type DistanceUnit,
} from '@companion/domain';
import { Card, Text, useColors } from '@companion/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { layOutChart, type ChartLayout, type ChartPoint } from '../chart-layout';

const HEIGHT = 152;
/** Half a label's line, so that each grid line meets its label's middle. */
const MARGIN = 8;
const MOST_DOTS = 24;
const WIDTH_UNTIL_MEASURED = 260;

function Plot({ layout, width, height }: { layout: ChartLayout; width: number; height: number }): ReactNode {
  const colors = useColors();
  const xOf = (x: number): number => MARGIN + x * (width - 2 * MARGIN);
  const yOf = (y: number): number => MARGIN + y * (height - 2 * MARGIN);
  const centre = ({ x, y }: ChartPoint): { cx: number; cy: number } => ({ cx: xOf(x), cy: yOf(y) });
  const { ticks, line, strays } = layout;
  const path = `M${line.map(({ x, y }) => `${xOf(x).toFixed(1)} ${yOf(y).toFixed(1)}`).join('L')}`;
  return (
    <Svg width={width} height={height} style={{ position: 'absolute' }}>
      <Path d={ticks.map((_, at) => `M0 ${yOf(at / (ticks.length - 1))}H${width}`).join('')} stroke={colors.outline} />
      <Path d={`${path}V${yOf(1)}H${xOf(line[0]!.x)}Z`} fill={colors.accent} fillOpacity={0.12} />
      <Path
        d={path}
        fill="none"
        stroke={colors.action}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {strays.map((point, at) => (
        <Circle
          key={`stray ${at}`}
          {...centre(point)}
          r={4}
          fill={colors.card}
          stroke={colors.caution}
          strokeWidth={2}
        />
      ))}
      {(line.length > MOST_DOTS ? line.slice(-1) : line).map((point, at) => (
        <Circle key={at} {...centre(point)} r={5} fill={colors.action} stroke={colors.card} strokeWidth={2} />
      ))}
    </Svg>
  );
}

/** `lines` is newest first. One whose date is an estimate has no place on the axis. */
export function OdometerChart({ lines, unit }: { lines: LogLine[]; unit: DistanceUnit }): ReactNode {
  const [size, setSize] = useState({ width: WIDTH_UNTIL_MEASURED, height: HEIGHT });
  const dated = lines.filter(({ record }) => !record || datePrecision(record) !== 'estimate').reverse();
  const counting = dated.filter(({ counts }) => counts);
  const [first, last] = [counting[0], counting.at(-1)];
  if (!first || !last) return null;
  const layout = layOutChart(dated);
  const said = ({ figure, date }: LogLine): string => `${formatMileage(figure, unit)} on ${formatDay(date)}`;
  const [start, end] = [dated[0]!.date, dated.at(-1)!.date];
  const ends = [...new Set([start, end])].map(formatMonth(start) === formatMonth(end) ? formatDay : formatMonth);
  return (
    <Card className="gap-3">
      <View
        accessible
        role="img"
        aria-label={`Chart of the odometer: ${first === last ? said(last) : `from ${said(first)} to ${said(last)}`}`}
        className="gap-1"
      >
        <View className="flex-row gap-2" style={{ minHeight: HEIGHT }}>
          <View className="items-end justify-between">
            {layout.ticks.map((tick) => (
              <Text key={tick} tabular variant="caption" tone="faint">
                {formatCount(tick)}
              </Text>
            ))}
          </View>
          <View className="flex-1" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
            <Plot layout={layout} width={size.width} height={size.height} />
          </View>
        </View>
        <View
          className="flex-row flex-wrap gap-x-3 self-end"
          style={{ width: size.width, justifyContent: ends.length > 1 ? 'space-between' : 'center' }}
        >
          {ends.map((text) => (
            <Text key={text} variant="caption" tone="faint">
              {text}
            </Text>
          ))}
        </View>
      </View>
      {first === last && (
        <Text variant="small" tone="secondary">
          The line grows with each reading and record that you add.
        </Text>
      )}
      {layout.strays.length > 0 && (
        <View className="flex-row items-center gap-2">
          <View className="size-2.5 rounded-full border-2 border-caution" />
          <Text variant="caption" tone="secondary" className="shrink">
            Not counted. Off the scale, it sits at the edge.
          </Text>
        </View>
      )}
    </Card>
  );
}
