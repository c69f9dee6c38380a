import { formatMileage } from '@companion/domain';
import { Text, Touchable, useColors, useCramped } from '@companion/ui';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { MAP_HEIGHT, type PinMapProps } from './frame';
import { PinBadge } from './PinBadge';
import { layOutPlot, PIN_SPACING, type PlotLayout } from './plot-layout';

const WIDTH_UNTIL_MEASURED = 348;

interface BackdropProps {
  layout: PlotLayout;
  width: number;
  selectedId: string | null;
}

function Backdrop({ layout, width, selectedId }: BackdropProps): ReactNode {
  const colors = useColors();
  const { origin, ring, pins } = layout;
  const centre = { cx: origin.x, cy: origin.y };
  const radii = Array.from({ length: Math.ceil((width + MAP_HEIGHT) / ring.pixels) }, (_, n) => (n + 1) * ring.pixels);
  const selected = pins.find(({ pin }) => pin.id === selectedId);
  return (
    <View aria-hidden>
      <Svg width={width} height={MAP_HEIGHT}>
        {radii.slice(0, 3).map((radius) => (
          <Circle key={radius} {...centre} r={radius} fill={colors.accent} fillOpacity={0.05} />
        ))}
        {radii.map((radius) => (
          <Circle key={radius} {...centre} r={radius} fill="none" stroke={colors.accent} strokeOpacity={0.22} />
        ))}
        <Path
          d={`M0 ${origin.y}H${width}M${origin.x} 0V${MAP_HEIGHT}`}
          stroke={colors.accent}
          strokeOpacity={0.22}
          strokeDasharray="2 4"
        />
        {pins.map(({ pin, x, y, truth }) => (
          <Fragment key={pin.id}>
            <Line x1={truth.x} y1={truth.y} x2={x} y2={y} stroke={colors.action} strokeWidth={1.5} />
            <Circle cx={truth.x} cy={truth.y} r={2.5} fill={colors.action} />
          </Fragment>
        ))}
        {selected && <Circle cx={selected.x} cy={selected.y} r={23} fill={colors.accent} fillOpacity={0.25} />}
        <Circle {...centre} r={7} fill={colors.ink} stroke={colors.card} strokeWidth={3} />
      </Svg>
    </View>
  );
}

/** The dealers by distance and direction, north up, for when there are no map tiles. */
export function PinPlot({ onSelect, ...map }: PinMapProps): ReactNode {
  const [width, setWidth] = useState(WIDTH_UNTIL_MEASURED);
  const cramped = useCramped();
  const layout = layOutPlot(map, width);
  return (
    <View
      testID="pin-plot"
      className="overflow-hidden bg-inset"
      style={{ height: MAP_HEIGHT }}
      // A hidden screen measures zero.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
    >
      <Backdrop layout={layout} width={width} selectedId={map.selectedId} />
      {!cramped && (
        <View className="absolute left-4 top-2">
          <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
            {`North is up · Rings every ${formatMileage(layout.ring.distance, map.unit)}`}
          </Text>
        </View>
      )}
      {layout.pins.map(({ pin, number, x, y }) => (
        <Touchable
          key={pin.id}
          label={`Pin ${number}, ${pin.name}`}
          aria-current={pin.id === map.selectedId}
          onPress={() => onSelect(pin.id)}
          className="absolute items-center justify-center rounded-full"
          style={{ left: x - PIN_SPACING / 2, top: y - PIN_SPACING / 2, width: PIN_SPACING, height: PIN_SPACING }}
        >
          <PinBadge number={number} selected={pin.id === map.selectedId} />
        </Touchable>
      ))}
    </View>
  );
}
