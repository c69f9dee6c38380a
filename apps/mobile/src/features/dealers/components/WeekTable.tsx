import {
  describeShifts,
  foreignZoneLabel,
  weekdayInZone,
  WEEKDAYS,
  type WeekHours,
  type ZoneClock,
} from '@companion/domain';
import { Card, classes, Text } from '@companion/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function WeekTable({ hours, clock, now }: { hours: WeekHours; clock: ZoneClock; now: Date }): ReactNode {
  const today = weekdayInZone(clock, now);
  const zone = foreignZoneLabel(clock, now);
  return (
    <Card className="px-2 pb-2 pt-3">
      <Text variant="label" className="px-2 pb-1">
        {zone ? `Hours, in the dealer's time (${zone})` : 'Hours'}
      </Text>
      {WEEKDAYS.map((day) => {
        const look = day === today ? ({ weight: 'semibold' } as const) : ({ tone: 'secondary' } as const);
        return (
          <View
            key={day}
            accessible
            className={classes(
              'flex-row flex-wrap justify-between gap-x-3 rounded-lg px-2 py-1',
              day === today && 'bg-inset',
            )}
          >
            <Text variant="small" {...look}>
              {day.charAt(0).toUpperCase() + day.slice(1) + (day === today ? ' (today)' : '')}
            </Text>
            <Text variant="small" {...look} className="shrink text-right">
              {describeShifts(hours[day]).join('\n')}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
