import { Bullets, Button, ButtonRow, Card, Text } from '@companion/ui';
import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useMakerProfile } from '@/shared/app-state';
import { callOrShow } from '@/shared/call-or-show';
import { routes } from '@/shared/routes';

const FIRST_STEPS = [
  'Turn on the hazard lights, and get clear of traffic if you can.',
  "Don't move anyone who is hurt, unless they are in danger.",
  'Stay at the scene.',
];

/** It needs no database, so it is there even when the report cannot be opened. */
export function SafetyPanel({ vehicleId }: { vehicleId?: string }): ReactNode {
  const { emergencyNumber } = useMakerProfile();
  return (
    <Card variant="lead" tone="danger" className="gap-3">
      <Text variant="heading">Is anyone hurt?</Text>
      <ButtonRow>
        <Button
          size="large"
          variant="danger"
          icon={Phone}
          label={`Call ${emergencyNumber}`}
          onPress={() => void callOrShow(emergencyNumber)}
        />
        <Button
          size="large"
          variant="secondary"
          icon={LifeBuoy}
          label="Roadside"
          onPress={() => router.push(routes.roadside({ vehicleId }))}
        />
      </ButtonRow>
      <Bullets lines={FIRST_STEPS} />
    </Card>
  );
}
