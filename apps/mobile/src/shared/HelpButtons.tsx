import { Button, ButtonRow } from '@companion/ui';
import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useAppState } from './app-state';
import type { OwnedVehicle } from './queries';
import { routes } from './routes';

/** The one-tap way to Roadside and, wherever there is an account to keep a report in, to Accident. */
export function HelpButtons({ vehicle }: { vehicle?: OwnedVehicle }): ReactNode {
  const hasAccount = useAppState((state) => state.account !== null);
  const params = { vehicleId: vehicle?.id };
  const forVehicle = vehicle ? ` for ${vehicle.nickname}` : '';
  return (
    <ButtonRow>
      <Button
        size="large"
        variant="tinted"
        icon={LifeBuoy}
        label="Roadside"
        spokenLabel={`Roadside${forVehicle}`}
        onPress={() => router.navigate(routes.roadside(params))}
      />
      {hasAccount && (
        <Button
          size="large"
          variant="tinted"
          tone="danger"
          icon={TriangleAlert}
          label="Accident"
          spokenLabel={`Accident${forVehicle}`}
          onPress={() => router.navigate(routes.accident(params))}
        />
      )}
    </ButtonRow>
  );
}
