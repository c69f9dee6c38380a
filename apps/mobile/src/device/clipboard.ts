import { getStringAsync, setStringAsync } from 'expo-clipboard';

/** Whether the text is now on the clipboard. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}

/** Empty when the clipboard holds no text, or the owner does not allow pasting. */
export function pasteText(): Promise<string> {
  return getStringAsync().catch(() => '');
}
