import { KitProvider } from '@companion/ui';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { holdSplash } from '@/device/splash';
import { removeAccountEvents } from '@/features/bookings';
import { WiredAppContext } from '@/shared/app-state';
import { wireApp } from '@/wiring';
import { GestureRoot } from '../components/GestureRoot';
import { RootStack } from '../components/RootStack';

holdSplash();

export function RootLayout(): ReactNode {
  const [app] = useState(() => wireApp((accountId) => void removeAccountEvents(accountId).catch(() => undefined)));
  useEffect(() => app.start(), [app]);
  return (
    <WiredAppContext value={app}>
      <QueryClientProvider client={app.queries}>
        <GestureRoot style={{ flex: 1 }}>
          <KitProvider>
            <StatusBar style="auto" />
            <RootStack />
          </KitProvider>
        </GestureRoot>
      </QueryClientProvider>
    </WiredAppContext>
  );
}
