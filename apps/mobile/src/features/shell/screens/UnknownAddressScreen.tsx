import { EmptyState, Screen } from '@companion/ui';
import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { routes } from '@/shared/routes';

export function UnknownAddressScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={Signpost}
        tone="neutral"
        title="There's nothing at this address"
        text="The link may be old or cut short."
        action={{ label: 'Open Garage', onPress: () => router.replace(routes.garage) }}
      />
    </Screen>
  );
}
