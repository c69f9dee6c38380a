import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { onceQuiet } from '@/shared/once-quiet';
import { launchApp, ownerWithVehicle, restartApp } from '@/testing/app';
import { phone } from '@/testing/phone';

jest.mock('@/shared/once-quiet', () => ({ onceQuiet: jest.fn(jest.requireActual('@/shared/once-quiet').onceQuiet) }));

test('a long Garage starts with the cards in view, and then shows them all', async () => {
  const id = await ownerWithVehicle();
  const { owner } = phone.backend.world;
  for (const nickname of ['Second', 'Third', 'Fourth', 'Fifth']) {
    const fields = { ...owner.rows.get(id).fields, nickname };
    owner.put({ id: crypto.randomUUID(), entity: 'vehicle', parentId: null, fields });
  }
  await launchApp();
  await screen.findByText('Fifth');

  let becomeQuiet;
  onceQuiet.mockImplementationOnce((_queries, then) => {
    becomeQuiet = then;
    return () => {};
  });
  await restartApp();
  expect(await screen.findAllByText('Odometer')).toHaveLength(3);
  await act(async () => becomeQuiet());
  expect(screen.getAllByText('Odometer')).toHaveLength(5);
});
