import { openURL } from 'expo-linking';
import { callLink } from './call-link';

/** Whether the dialer took the number. It never throws; on false, show the number to copy. */
export async function dial(number: string): Promise<boolean> {
  // Asking `canOpenURL` first would refuse every call on Android 11 and later.
  try {
    return await openURL(callLink(number));
  } catch {
    return false;
  }
}
