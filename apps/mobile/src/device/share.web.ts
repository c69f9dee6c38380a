import { copyText } from './clipboard';
import { followLink } from './follow-link.web';
import type { SharedFile, TextShareOutcome } from './share';

const DOWNLOAD_START_MS = 60_000;

export async function shareText(text: string): Promise<TextShareOutcome> {
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
  }
  if (await copyText(text)) return 'copied';
  throw new Error("This browser couldn't share or copy the text.");
}

export async function shareFile({ name, type, bytes }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type }));
  followLink({ href, download: name });
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
