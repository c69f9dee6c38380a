import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { launchApp, restartApp, signedIn } from '@/testing/app';
import { renderGrowth } from '@/testing/render-growth';

const mockHeld = { data: [] };
jest.mock('./queries', () => ({ ...jest.requireActual('./queries'), useNotSynced: () => mockHeld }));

function heldPolicy(_, at) {
  const row = { id: `row ${at}`, entity: 'insurancePolicy', parentId: 'gone', fields: { insurer: `Insurer ${at}` } };
  return { id: `${at}`, action: 'create', rows: [row], detail: 'It is gone.', refusedAt: '2027-01-06T12:00:00Z' };
}

test('ten times the held changes are not ten times the renders', async () => {
  await signedIn();
  await launchApp('/not-synced');
  const growth = await renderGrowth(30, async (length) => {
    mockHeld.data = Array.from({ length }, heldPolicy);
    await restartApp('/not-synced');
    await screen.findByText('Insurer 0');
  });
  expect(growth).toBeLessThan(3);
});
