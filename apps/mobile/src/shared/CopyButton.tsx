import { RoundButton, showToast } from '@companion/ui';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { copyText } from '@/device/clipboard';

/** Copies, and says whether it worked. `what` reads as in "Copy VIN". */
export async function copyAndTell(what: string, text: string): Promise<void> {
  if (await copyText(text)) showToast(`Copied ${what}`);
  else showToast("Couldn't copy. Press and hold the text to select it.", { tone: 'caution' });
}

export function CopyButton({ what, text }: { what: string; text: string }): ReactNode {
  return <RoundButton icon={Copy} label={`Copy ${what}`} onPress={() => void copyAndTell(what, text)} />;
}
