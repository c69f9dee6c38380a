import '../global.css';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export default function RootLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
