import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { onceQuiet } from '@/shared/once-quiet';
import { launchApp, onOtherPhone, ownerWithVehicle, press, restartApp } from '@/testing/app';
import { holdReads } from '@/testing/held-reads';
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

test('a card says nothing calm while something pressing may still be read', async () => {
  const id = await ownerWithVehicle({ odometer: 100 });
  phone.backend.behave('timeOut', 'checkRecalls');
  await onOtherPhone(({ store }) =>
    store.edit((editor) => editor.create('accidentReport', id, { occurredAt: new Date().toISOString() })),
  );
  const reports = holdReads('list', 'accidentReport');
  await launchApp();
  // The Hub shares the card's reads, and shows when the recalls have been read.
  await press(/^Daily/);
  await screen.findByText('Not checked yet');
  await press('Back');
  await screen.findByRole('button', { name: 'Add vehicle' });
  expect(screen.queryByText('Recalls not checked yet')).toBeNull();
  reports.release();
  await screen.findByText('Unfinished accident report');
});
