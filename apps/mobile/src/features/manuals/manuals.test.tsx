import { expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { launchApp, onOtherPhone, ownerWithVehicle, press, restartApp } from '@/testing/app';
import { phone } from '@/testing/phone';

const SIZE = 1_200_000;
const manualFiles = () => phone.disk.fileUris().filter((uri) => uri.includes('.manual-'));
const bytesAt = (offset, length) => Buffer.from(Uint8Array.from({ length }, (_, index) => (offset + index) % 251));

async function openManuals() {
  const id = await ownerWithVehicle();
  await launchApp(`/vehicle/${id}/manuals`);
  await screen.findByText('PDF · 1.2 MB');
  return id;
}

/** Starts a download whose second part waits, and gives the way to let it through. */
async function downloadPartly() {
  const { transport } = phone.backend;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  jest.spyOn(phone.backend, 'transport').mockImplementation(async (name, input, token) => {
    if (name === 'readManual' && (input.query as { offset: number }).offset > 0) await held;
    return transport(name, input, token);
  });
  await press("Download Owner's manual");
  await screen.findByText('524 KB of 1.2 MB');
  expect(manualFiles()).toEqual([expect.stringMatching(/\.part$/)]);
  return release;
}

async function openViewer() {
  await press("Read Owner's manual");
  await waitFor(() => expect(phone.webView.props).toBeDefined());
}

const pagePosts = (message) => act(async () => phone.webView.post(message));
const expectPageGets = (message) => waitFor(() => expect(phone.webView.received).toContainEqual(message));

test('a downloaded manual is read offline after a restart, and can be removed', async () => {
  const id = await openManuals();
  await press("Download Owner's manual");
  await screen.findByText('Available offline');
  expect(manualFiles()).toEqual([expect.stringMatching(new RegExp(`/${id}\\.[\\w-]+\\.pdf$`))]);
  expect(bytesAt(5, SIZE - 5).equals(phone.disk.read(manualFiles()[0]!).subarray(5))).toBe(true);

  phone.network.setAirplaneMode(true);
  await restartApp(`/vehicle/${id}/manuals`);
  await screen.findByText('Showing the saved list');
  await openViewer();
  expect(phone.webView.props?.source).toMatchObject({ html: expect.stringContaining('<script>/* the viewer page */') });
  await pagePosts({ type: 'ready' });
  await expectPageGets({ type: 'open', sizeBytes: SIZE });
  await pagePosts({ type: 'read', id: 1, offset: 600_000, length: 20_000 });
  await expectPageGets({ type: 'bytes', id: 1, base64: bytesAt(600_000, 20_000).toString('base64') });

  await press('Back');
  await press("Remove download of Owner's manual");
  await press('Remove');
  await screen.findByRole('button', { name: "Download Owner's manual" });
  expect(manualFiles()).toEqual([]);
});

test('a cancelled download leaves nothing', async () => {
  await openManuals();
  await downloadPartly();
  await press("Cancel download of Owner's manual");
  await screen.findByRole('button', { name: "Download Owner's manual" });
  expect(manualFiles()).toEqual([]);
  expect(screen.queryByText("Couldn't download")).toBeNull();
});

test.each([
  ['a lost signal', () => phone.backend.behave('offline'), /^You're offline/],
  ['a full disk', () => (phone.disk.full = true), /Free some space/],
])('%s stops a download, says so and leaves nothing', async (_cause, interrupt, message) => {
  await openManuals();
  const release = await downloadPartly();
  interrupt();
  release();
  await screen.findByText(message);
  expect(manualFiles()).toEqual([]);
});

test('what a killed app left is not shown as downloaded, and is cleared', async () => {
  const id = await openManuals();
  await downloadPartly();
  await restartApp(`/vehicle/${id}/manuals`);
  await screen.findByRole('button', { name: "Download Owner's manual" });
  await waitFor(() => expect(manualFiles()).toEqual([]));
});

test('a download outlives its place in the list, but not its vehicle', async () => {
  const id = await openManuals();
  await press('Download Warranty guide');
  await screen.findByText('Available offline');
  const { transport } = phone.backend;
  jest
    .spyOn(phone.backend, 'transport')
    .mockImplementation(async (name, ...rest) => (name === 'listManuals' ? { manuals: [] } : transport(name, ...rest)));
  await restartApp(`/vehicle/${id}/manuals`);
  await screen.findByText('No longer offered');
  expect(screen.queryByText("Owner's manual")).toBeNull();
  expect(manualFiles()).toHaveLength(1);

  await onOtherPhone((other) => other.store.edit((editor) => editor.remove(id)));
  await restartApp();
  await waitFor(() => expect(manualFiles()).toEqual([]));
});

test('reading online goes on from the same place after the signal drops, and a dead viewer restarts', async () => {
  await openManuals();
  await openViewer();
  await pagePosts({ type: 'position', page: 7, pageCount: 300 });
  phone.backend.behave('offline');
  await pagePosts({ type: 'read', id: 4, offset: 100, length: 30 });
  await screen.findByText("Couldn't load more pages");
  phone.backend.behave('answer');
  await press('Retry');
  await expectPageGets({ type: 'bytes', id: 4, base64: bytesAt(100, 30).toString('base64') });
  expect(screen.getByText('Page 7 of 300')).toBeOnTheScreen();
  expect(phone.webView.props?.onShouldStartLoadWithRequest?.({ url: 'https://example.com/' } as never)).toBe(false);

  await act(async () => phone.webView.props?.onRenderProcessGone?.({} as never));
  await screen.findByText("Couldn't open this manual");
  await press('Retry');
  await waitFor(() => expect(phone.webView.props).toBeDefined());
});
