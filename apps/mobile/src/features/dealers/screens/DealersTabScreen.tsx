import { Screen } from '@companion/ui';
import type { ReactNode } from 'react';

export function DealersTabScreen(): ReactNode {
  return (
    <Screen underTabBar title="Dealers">
      {null}
    </Screen>
  );
}
