import { describeVehicle } from '@companion/domain';
import { Button, Card, Sheet, Text } from '@companion/ui';
import IdCard from 'lucide-react-native/icons/id-card';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDriver, type OwnedVehicle } from '@/shared/queries';
import { usePolicyOf } from '../queries';

/** Only what drivers must exchange: no phone, address or VIN. */
export function OwnDetailsSheet({ vehicle }: { vehicle: OwnedVehicle | undefined }): ReactNode {
  const [open, setOpen] = useState(false);
  const driver = useDriver().data;
  const policy = usePolicyOf(vehicle).data;
  const details = {
    Name: driver?.name,
    Vehicle: vehicle && describeVehicle(vehicle),
    'License plate': vehicle?.plate,
    Insurer: policy?.insurer,
    'Policy number': policy?.policyNumber,
  };
  return (
    <>
      <Button size="large" variant="tinted" icon={IdCard} label="Show the other driver" onPress={() => setOpen(true)} />
      <Sheet title="My details" open={open} onClose={() => setOpen(false)}>
        <Card variant="lead" className="gap-4">
          {Object.entries(details).map(([label, value]) => (
            <View key={label}>
              <Text variant="label">{label}</Text>
              <Text selectable variant={value ? 'title' : 'body'} level={0} tone={value ? 'ink' : 'faint'}>
                {value || (vehicle || label === 'Name' ? 'Not saved in the app' : 'This report has no vehicle yet')}
              </Text>
            </View>
          ))}
        </Card>
      </Sheet>
    </>
  );
}
