import { openSettings, openURL } from 'expo-linking';

/** Opens the browser, and says whether it could. Anything but an http or https address is refused. */
export async function openWebAddress(address: string): Promise<boolean> {
  return /^https?:\/\//i.test(address) && openURL(address).catch(() => false);
}

/** False where there is no such screen, as in a browser: then say in words where the permission is. */
export function openAppSettings(): Promise<boolean> {
  return openSettings().then(
    () => true,
    () => false,
  );
}
