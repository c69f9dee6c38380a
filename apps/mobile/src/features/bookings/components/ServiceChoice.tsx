import { SERVICE_TYPE_LABELS, serviceTypeLabel, type FixedServiceType } from '@companion/domain';
import { Button, MultiChoiceChips } from '@companion/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

const MOST_BOOKED: FixedServiceType[] = ['oil_change', 'tire_rotation', 'brake_inspection', 'inspection', 'repair'];

interface Props {
  value: string[];
  error?: string;
  onChange: (serviceTypes: string[]) => void;
}

export function ServiceChoice({ value, error, onChange }: Props): ReactNode {
  const [offered, setOffered] = useState(() => new Set([...value, ...MOST_BOOKED]));
  if (value.some((type) => !offered.has(type))) setOffered(new Set([...value, ...offered]));
  const others = Object.keys(SERVICE_TYPE_LABELS).filter((type) => !offered.has(type));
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
