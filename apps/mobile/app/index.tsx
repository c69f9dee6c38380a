import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

export default function Home(): ReactNode {
  return (
    <View className="flex-1 items-center justify-center bg-page">
      <Text className="font-sans text-title font-bold text-ink">{Constants.expoConfig?.name}</Text>
    </View>
  );
}
