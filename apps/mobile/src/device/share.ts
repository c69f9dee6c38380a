import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { fileToShare } from './temporary-files';

/** `copied` is for a browser with no share sheet. Android says `shared` as soon as its sheet opens. */
export type TextShareOutcome = 'shared' | 'copied' | 'cancelled';

export interface SharedFile {
  /** With its extension, from which iOS takes the type. */
  name: string;
  /** A media type, such as `text/csv`. */
  type: string;
  bytes: Uint8Array;
}

export async function shareText(text: string): Promise<TextShareOutcome> {
  const { action } = await Share.share({ message: text });
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
}

export async function shareFile({ name, type, bytes }: SharedFile): Promise<void> {
  const file = fileToShare(name);
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType: type });
}
