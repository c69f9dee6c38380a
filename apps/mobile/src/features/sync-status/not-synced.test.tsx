import { accidentReportEntity, scheduleChoiceEntity } from '@companion/domain';
import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { launchApp, restartApp, signedIn } from '@/testing/app';
import { renderGrowth } from '@/testing/render-growth';
import { readableFields } from './readable-fields';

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

test("a held change reads in the owner's words, without what the app filled in", () => {
  const lines = (fields) => readableFields(fields).map(({ label, value }) => `${label} = ${value}`);
  const choice = { serviceType: 'oil_change', intervalDistance: 7500, intervalMonths: 1 };
  expect(lines(scheduleChoiceEntity.schema.parse(choice))).toEqual([
    'Service = Oil change',
    'Due every = 7,500 mi',
    'Due every = 1 month',
    'Tracked = Yes',
  ]);
  const report = { occurredAt: '2027-01-06T12:00:00.000Z', lat: 42.3, lng: -83.1, witnesses: [{ name: 'A driver' }] };
  expect(lines(accidentReportEntity.schema.parse(report))).toEqual([
    expect.stringMatching(/^When = Jan \d, 2027/),
    'Position = 42.3, -83.1',
    'Witness: name = A driver',
    'status = Draft',
  ]);
});
