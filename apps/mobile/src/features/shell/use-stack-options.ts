import { useColors, useReducedMotion } from '@companion/ui';
import type { NativeStackNavigationOptions } from 'expo-router';

export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    contentStyle: { backgroundColor: useColors().page },
    animation: useReducedMotion() ? 'fade' : 'default',
  };
}
