import { Card, Text, useColors } from '@companion/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

const PLACES = [
  { x: 168, y: 76, text: "On the label in the driver's door frame" },
  { x: 100, y: 50, text: "Through the windshield, on the driver's side" },
];

export function WhereToLook(): ReactNode {
  const colors = useColors();
  return (
    <Card className="gap-1">
      <Text variant="label" level={2}>
        Where to find the VIN
      </Text>
      <View aria-hidden className="h-28">
        <Svg width="100%" height="100%" viewBox="0 8 300 112">
          <G stroke={colors.secondary} strokeWidth={2} strokeLinejoin="round" strokeLinecap="round">
            <Path
              fill={colors.inset}
              d="M14 96V76q0-11 14-14l64-10 30-28q6-6 16-6h106q10 0 16 9l18 27q8 3 8 14v28q0 3-4 3H18q-4 0-4-3z"
            />
            <Path fill={colors.card} d="M108 53l22-23q3-3 8-3h26v26zM174 27h42v26h-42zM226 27h18q5 0 8 5l13 21h-39z" />
            <Path fill="none" d="M106 60v32M169 56v42M148 63h10M200 63h10M16 72h16" />
            {[66, 236].map((x) => (
              <G key={x}>
                <Circle cx={x} cy={98} r={19} fill={colors.card} />
                <Circle cx={x} cy={98} r={8} fill={colors.inset} />
              </G>
            ))}
          </G>
          {PLACES.map(({ x, y }, index) => (
            <G key={x}>
              <Circle cx={x} cy={y} r={12} fill={colors.action} stroke={colors.card} strokeWidth={2} />
              <SvgText
                x={x}
                y={y + 5}
                fill={colors['on-action']}
                fontSize={14}
                fontFamily="Inter"
                fontWeight="700"
                textAnchor="middle"
              >
                {index + 1}
              </SvgText>
            </G>
          ))}
        </Svg>
      </View>
      {PLACES.map(({ text }, index) => (
        <Text key={text} variant="small" tone="secondary">
          {index + 1}. {text}
        </Text>
      ))}
      <Text variant="small" tone="secondary">
        Or copy it from your registration.
      </Text>
    </Card>
  );
}
