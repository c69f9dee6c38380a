import { TabBar, useColors } from '@companion/ui';
import { Tabs } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Car from 'lucide-react-native/icons/car';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { useAppState } from '@/shared/app-state';
import { ShortcutSheet } from '../components/ShortcutSheet';

const DESTINATIONS = [
  { key: 'index', label: 'Garage', icon: Car },
  { key: 'dealers', label: 'Dealers', icon: MapPin },
  { key: 'bookings', label: 'Bookings', icon: CalendarDays },
  { key: 'settings', label: 'Settings', icon: Settings },
];

export function TabBarLayout(): ReactNode {
  const accountId = useAppState((state) => state.account?.id);
  const [shortcutsOpen, setShortcutsOpen] = useState(false);
  const colors = useColors();
  if (!accountId) return null;
  return (
    <>
      <Tabs
        key={accountId}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
        tabBar={({ state, navigateToTab }) => (
          <TabBar
            tabs={DESTINATIONS}
            activeKey={state.routes[state.index]?.name ?? 'index'}
            onSelect={(key) => navigateToTab(state.routes.find(({ name }) => name === key)?.key ?? key)}
            centre={{ label: 'Quick actions', icon: Plus, onPress: () => setShortcutsOpen(true) }}
          />
        )}
      >
        {DESTINATIONS.map(({ key }) => (
          <Tabs.Screen key={key} name={key} />
        ))}
      </Tabs>
      <ShortcutSheet open={shortcutsOpen} onClose={() => setShortcutsOpen(false)} />
    </>
  );
}
