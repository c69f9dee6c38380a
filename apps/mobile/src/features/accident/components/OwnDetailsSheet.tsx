import { describeVehicle } from '@companion/domain';
import { Button, Card, Notice, Sheet, Text } from '@companion/ui';
import IdCard from 'lucide-react-native/icons/id-card';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDriver, type OwnedVehicle } from '@/shared/queries';
import { listed } from '@/shared/wording';
import { usePolicyOf } from '../queries';

/** Only what drivers must exchange: no phone, address or VIN. */
export function OwnDetailsSheet({ vehicle }: { vehicle: OwnedVehicle | undefined }): ReactNode {
  const [open, setOpen] = useState(false);
  const driver = useDriver().data;
  const policy = usePolicyOf(vehicle).data;
  const details = Object.entries({
    Name: driver?.name,
    Vehicle: vehicle && describeVehicle(vehicle),
    'License plate': vehicle?.plate,
    Insurer: policy?.insurer,
    'Policy number': policy?.policyNumber,
  });
  const known = details.filter(([, value]) => value);
  const missing = details.filter(([, value]) => !value).map(([label]) => label.toLowerCase());
  return (
    <>
      <Button size="large" variant="tinted" icon={IdCard} label="Show the other driver" onPress={() => setOpen(true)} />
      <Sheet title="My details" open={open} onClose={() => setOpen(false)}>
        {known.length > 0 && (
          <Card variant="lead" className="gap-4">
            {known.map(([label, value]) => (
              <View key={label}>
                <Text variant="label">{label}</Text>
                <Text selectable variant="title" level={0}>
                  {value}
                </Text>
              </View>
            ))}
          </Card>
        )}
        {missing.length > 0 && (
          <Notice
            silent
            title={vehicle ? `Not in the app: ${listed(missing)}` : 'This report has no vehicle yet'}
            text="Show your license, registration and insurance card for what is missing."
          />
        )}
      </Sheet>
    </>
  );
}
