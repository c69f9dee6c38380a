import { askToConfirm } from '@companion/ui';
import { dial } from '@/device/dialer';
import { copyAndTell } from './CopyButton';

/** Opens the dialer. A device that has none shows the number to copy. Gives whether the call was started. */
export async function callOrShow(number: string): Promise<boolean> {
  if (await dial(number)) return true;
  // iOS gives the same answer when the owner cancels its question as when the device has no phone.
  const text = "The call didn't start. If this device can't place calls, dial the number from another phone.";
  if (await askToConfirm({ title: number, text, confirmLabel: 'Copy number' })) await copyAndTell('number', number);
  return false;
}
