import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OverlayOutlet } from './overlays/OverlayOutlet.tsx';
import { AppearanceProvider } from './theme/appearance.tsx';

/** Wraps the app once, inside a safe-area provider: the theme, a centred column, questions and toasts. */
export function KitProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <AppearanceProvider>
      <View className="bg-page web:bg-inset flex-1">
        <View className="max-w-column web:bg-page web:outline web:outline-1 web:outline-outline w-full flex-1 self-center">
          {children}
        </View>
        <OverlayOutlet />
      </View>
    </AppearanceProvider>
  );
}
