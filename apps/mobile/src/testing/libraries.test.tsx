import { openAccountDatabase } from '@/device/database';
import { Button, KitProvider, Text } from '@companion/ui';
import { FlashList } from '@shopify/flash-list';
import { router, Stack } from 'expo-router';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Car from 'lucide-react-native/icons/car';

test("the app's libraries run together under this preset", async () => {
  const rendered = await renderRouter({
    _layout: () => (
      <KitProvider>
        <Stack />
      </KitProvider>
    ),
    index: () => <Button icon={Car} label="Open" onPress={() => router.push('/list')} />,
    list: () => (
      <Animated.View entering={FadeIn} className="flex-1">
        <FlashList data={['First', 'Second']} renderItem={({ item }) => <Text>{item}</Text>} />
      </Animated.View>
    ),
  });
  await fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  expect(rendered.getPathname()).toBe('/list');
  expect(await screen.findByText('Second')).toBeOnTheScreen();
  expect(Platform.OS).toBe(process.env.EXPO_OS);
});

test('Kysely loads through import() and writes SQL that the database runs', async () => {
  const { CompiledQuery } = await import('kysely');
  const { sql, parameters } = CompiledQuery.raw('select typeof(?) as kind', [7]);
  expect(await (await openAccountDatabase('a')).all(sql, parameters)).toEqual([{ kind: 'integer' }]);
});
