import { formatCount, formatMileage, formatRecordDate, type CurrentOdometer } from '@companion/domain';
import { Button, Icon, ListRow, Text, useCramped, ValueRow } from '@companion/ui';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FailureNotice } from '@/shared/failures';
import { useOdometer, type OwnedVehicle } from '@/shared/queries';
import { routes } from '@/shared/routes';
import { UNIT_NAMES } from '../copy';
import { useReadingRequest, useSettleOldLabel, useUnderOldLabel } from '../odometer-queries';
import { OdometerSheet } from './OdometerSheet';

function ReadingRequest({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const { isDue, forecast } = useReadingRequest(vehicle);
  const cramped = useCramped();
  if (!isDue) return null;
  const guess = forecast === null ? '' : `\nAbout ${formatMileage(forecast, vehicle.odometerUnit)} by now?`;
  return (
    <View className="mb-2 flex-row items-center gap-2 rounded-control bg-caution-tint px-3 py-2">
      {!cramped && <Icon icon={Clock} tone="caution" size={16} />}
      <Text variant="small" weight="medium" tone="caution" className="shrink">
        {`Time for a new reading.${guess}`}
      </Text>
    </View>
  );
}

function OldLabelQuestion({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const entries = useUnderOldLabel(vehicle);
  const settling = useSettleOldLabel(vehicle);
  if (!entries[0]) return null;
  return (
    <>
      <ListRow
        icon={TriangleAlert}
        tone="caution"
        title={`Is ${formatCount(entries[0].odometer)} in ${UNIT_NAMES[vehicle.odometerUnit]}?`}
        detail="It was saved under the old label, so the odometer may be wrong."
        onPress={() => settling.mutate(entries)}
      />
      <FailureNotice title="Couldn't save" error={settling.error} />
    </>
  );
}

function figureOf(odometer: CurrentOdometer | undefined): string {
  if (!odometer) return '…';
  return odometer.date ? formatMileage(odometer.value, odometer.unit) : 'Not known';
}

interface Props {
  vehicle: OwnedVehicle;
  /** The screen says which vehicle it is, and has room for the reading's date. */
  detailed?: boolean;
}

/** The odometer, the way to update it, and whatever must be asked before it can be trusted. */
export function OdometerLine({ vehicle, detailed }: Props): ReactNode {
  const odometer = useOdometer(vehicle).data;
  const { isDue } = useReadingRequest(vehicle);
  const [updating, setUpdating] = useState(false);
  return (
    <View>
      <ValueRow
        tabular
        label="Odometer"
        value={figureOf(odometer)}
        detail={
          odometer?.date && (detailed || isDue)
            ? `As of ${formatRecordDate({ ...odometer, date: odometer.date })}`
            : undefined
        }
        trailing={
          <Button
            variant="secondary"
            label="Update"
            spokenLabel={detailed ? 'Update odometer' : `Update odometer of ${vehicle.nickname}`}
            onPress={() => setUpdating(true)}
          />
        }
      />
      <ReadingRequest vehicle={vehicle} />
      <OldLabelQuestion vehicle={vehicle} />
      <OdometerSheet vehicle={updating ? vehicle : null} onClose={() => setUpdating(false)} />
    </View>
  );
}

export function ReadingsLink({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  return <ListRow title="All readings" onPress={() => router.push(routes.odometer(vehicle.id))} />;
}
