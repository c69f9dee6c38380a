import { phone } from '@/testing/phone';
import { accountFiles } from './files';
import { sharePdf } from './pdf';
import { shareFile, shareText } from './share';

const csv = (name) => ({ name, type: 'text/csv', bytes: new Uint8Array([1, 2]) });

afterEach(() => jest.useRealTimers());

test('text is shared, or cancelled', async () => {
  expect(await shareText('I am here')).toBe('shared');
  phone.shareSheet.dismisses = true;
  expect(await shareText('Never mind')).toBe('cancelled');
  expect(phone.shareSheet.texts).toEqual(['I am here']);
});

test.each([
  ["Zoë's Jeep (2016).csv", "Zoë's Jeep (2016).csv"],
  ['../4x4 #1? 100%.csv', '-4x4 -1- 100-.csv'],
  [`${'车'.repeat(300)}.csv`, `${'车'.repeat(76)}.csv`],
])('a file keeps its type and bytes under a safe name (%#)', async (name, safeName) => {
  await shareFile(csv(name));
  expect(phone.shareSheet.files).toEqual([csv(safeName)]);
});

test('a PDF is US Letter, has its name, and exists once', async () => {
  await sharePdf({ name: 'Accident report', html: '<p>Report</p>' });
  expect(phone.printer.jobs).toMatchObject([{ html: '<p>Report</p>', width: 612, height: 792 }]);
  expect(phone.shareSheet.files).toMatchObject([{ name: 'Accident report.pdf', type: 'application/pdf' }]);
  expect(phone.disk.fileUris()).toHaveLength(1);
});

test('shared files stay for the other app to read, but not for long, and not past their account', async () => {
  jest.useFakeTimers();
  await shareFile(csv('history.csv'));
  await shareFile(csv('history.csv'));
  expect(phone.disk.fileUris()).toHaveLength(2);
  jest.advanceTimersByTime(2 * 60 * 60_000);
  await shareFile(csv('history.csv'));
  expect(phone.disk.fileUris()).toHaveLength(1);
  await accountFiles('a').removeAll();
  expect(phone.disk.fileUris()).toEqual([]);
});
