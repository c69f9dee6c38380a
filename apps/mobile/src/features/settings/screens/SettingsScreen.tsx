import { Screen } from '@companion/ui';
import type { ReactNode } from 'react';

export function SettingsScreen(): ReactNode {
  return (
    <Screen underTabBar title="Settings">
      {null}
    </Screen>
  );
}
