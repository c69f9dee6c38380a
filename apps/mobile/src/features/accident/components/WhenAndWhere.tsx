import { ACCIDENT_LIMITS, formatCoordinates, formatZonedSceneTime, instantSchema, sceneTime } from '@companion/domain';
import { Button, Card, TextField, ValueRow } from '@companion/ui';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { InstantPicker } from '@/device/date-picker';
import { useNow } from '@/shared/use-today';
import type { Draft } from '../use-draft';

// The present is known to the half minute, and two phones' clocks differ.
const CLOCK_SLACK_MS = 5 * 60_000;
// For an accident longer ago than this, where the phone is now says nothing.
const STILL_AT_SCENE_MS = 30 * 60_000;

const SEARCH_NOTES = {
  idle: undefined,
  searching: undefined,
  slow: 'Still searching. Type the place above.',
  unavailable: 'Location unavailable',
};

export function WhenAndWhere({ draft: { report, change, position } }: { draft: Draft }): ReactNode {
  const { occurredAt, lat, lng } = report;
  const isElsewhere = sceneTime(new Date(occurredAt)).minutesEastOfUtc !== report.minutesEastOfUtc;
  const now = useNow().getTime();
  const isFuture = Date.parse(occurredAt) > now + CLOCK_SLACK_MS;
  function setTime(instant: string | null): void {
    if (!instant || !instantSchema.safeParse(instant).success) return;
    const isRecent = (time: string): boolean => now - Date.parse(time) < STILL_AT_SCENE_MS;
    const hasLeftScene = isRecent(occurredAt) && !isRecent(instant);
    if (hasLeftScene) position.stop();
    change({ ...sceneTime(new Date(instant)), ...(hasLeftScene && { lat: null, lng: null }) });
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
          detail={SEARCH_NOTES[position.status]}
          busy={position.status === 'searching'}
          onPress={position.locate}
        />
      )}
    </>
  );
}
