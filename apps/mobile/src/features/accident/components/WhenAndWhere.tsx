import { ACCIDENT_LIMITS, formatCoordinates, formatZonedSceneTime, instantSchema, sceneTime } from '@companion/domain';
import { Button, Card, TextField, ValueRow } from '@companion/ui';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { InstantPicker } from '@/device/date-picker';
import { useNow } from '@/shared/use-today';
import type { Draft } from '../use-draft';

// The present is known to the half minute, and two phones' clocks differ.
const CLOCK_SLACK_MS = 5 * 60_000;

export function WhenAndWhere({ draft: { report, change, locating, locate } }: { draft: Draft }): ReactNode {
  const { occurredAt, lat, lng } = report;
  const isElsewhere = sceneTime(new Date(occurredAt)).minutesEastOfUtc !== report.minutesEastOfUtc;
  const isFuture = Date.parse(occurredAt) > useNow().getTime() + CLOCK_SLACK_MS;
  function setTime(instant: string | null): void {
    if (instant && instantSchema.safeParse(instant).success) change(sceneTime(new Date(instant)));
  }
  return (
    <>
      <InstantPicker
        label="When"
        value={occurredAt}
        hint={isElsewhere ? `At the scene: ${formatZonedSceneTime(report)}` : undefined}
        error={isFuture ? 'This is in the future. Check the date and time.' : undefined}
        onChange={setTime}
      />
      <TextField
        label="Where"
        placeholder="Street and cross street, or mile marker"
        maxLength={ACCIDENT_LIMITS.line}
        value={report.locationText}
        onChangeText={(locationText) => change({ locationText })}
      />
      {lat !== null && lng !== null ? (
        <Card variant="inset" className="py-1">
          <ValueRow
            tabular
            label="This phone's position"
            value={formatCoordinates({ lat, lng })}
            trailing={<Button variant="quiet" label="Not here" onPress={() => change({ lat: null, lng: null })} />}
          />
        </Card>
      ) : (
        <Button
          variant="secondary"
          icon={LocateFixed}
          label="Use my position"
          detail={locating === 'unavailable' ? 'Location unavailable' : undefined}
          busy={locating === 'searching'}
          onPress={locate}
        />
      )}
    </>
  );
}
