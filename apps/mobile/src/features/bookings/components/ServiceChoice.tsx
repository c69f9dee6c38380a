import {
  mayNeed,
  SERVICE_TYPE_LABELS,
  serviceKey,
  serviceTypeLabel,
  type FixedServiceType,
  type VehicleBuild,
} from '@companion/domain';
import { Button, MultiChoiceChips } from '@companion/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

const MOST_BOOKED: FixedServiceType[] = ['oil_change', 'tire_rotation', 'brake_inspection', 'inspection', 'repair'];

interface Props {
  vehicle: VehicleBuild;
  value: string[];
  error?: string;
  onChange: (serviceTypes: string[]) => void;
}

export function ServiceChoice({ vehicle, value, error, onChange }: Props): ReactNode {
  const isNeeded = (type: string): boolean => mayNeed(vehicle, type);
  const [offered, setOffered] = useState(() => new Set([...value, ...MOST_BOOKED.filter(isNeeded)]));
  if (value.some((type) => !offered.has(type))) setOffered(new Set([...value, ...offered]));
  const shown = [...offered].map(serviceKey);
  const others = Object.keys(SERVICE_TYPE_LABELS).filter((type) => isNeeded(type) && !shown.includes(serviceKey(type)));
  const options = [...offered].map((type) => ({ value: type, label: serviceTypeLabel(type) }));
  return (
    <View>
      <MultiChoiceChips label="Services" {...{ options, value, error, onChange }} />
      {others.length > 0 && (
        <Button
          variant="quiet"
          label="More services"
          className="-mb-3 -ml-4 self-start"
          onPress={() => setOffered(new Set([...offered, ...others]))}
        />
      )}
    </View>
  );
}
