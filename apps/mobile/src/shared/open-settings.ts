import { showToast } from '@companion/ui';
import { openAppSettings } from '@/device/links';

/** For changing a permission. A browser has no settings that a page can open, so the owner is told where to look. */
export async function openSettingsOrTell(): Promise<void> {
  if (await openAppSettings()) return;
  showToast("Change this permission in your device's or browser's settings.", { tone: 'action' });
}
