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
        title="We can't find that page"
        text="The link may be out of date or incomplete."
        action={{ label: 'Open Garage', onPress: () => router.replace(routes.garage) }}
      />
    </Screen>
  );
}
