import { Screen } from '@companion/ui';
import type { ReactNode } from 'react';

export function BookingsScreen(): ReactNode {
  return (
    <Screen underTabBar title="Bookings">
      {null}
    </Screen>
  );
}
