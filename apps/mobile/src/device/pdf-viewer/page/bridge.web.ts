import type { FromPage, ToPage } from '../messages';

/** It crosses to the app as one string. */
const BYTES_PER_MESSAGE = 256 * 1024;

const phone = (window as { ReactNativeWebView?: { postMessage(json: string): void } }).ReactNativeWebView;
const awaited = new Map<number, (base64: string) => void>();
let lastId = 0;

export function tellApp(message: FromPage): void {
  const json = JSON.stringify(message);
  if (phone) phone.postMessage(json);
  else window.parent.postMessage(json);
}

export function hearApp(listener: (message: ToPage) => void): void {
  function receive({ source, data }: MessageEvent<string>): void {
    if ((!phone && source !== window.parent) || typeof data !== 'string') return;
    const message = JSON.parse(data) as ToPage;
    if (message.type !== 'bytes') return listener(message);
    awaited.get(message.id)?.(message.base64);
    awaited.delete(message.id);
  }
  // Android sends its messages to the document and iOS to the window. Capturing hears both.
  window.addEventListener('message', receive, { capture: true });
}

export function fromBase64(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export async function readFromApp(begin: number, end: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(end - begin);
  for (let offset = begin; offset < end; offset += BYTES_PER_MESSAGE) {
    const id = ++lastId;
    const answer = new Promise<string>((resolve) => awaited.set(id, resolve));
    tellApp({ type: 'read', id, offset, length: Math.min(BYTES_PER_MESSAGE, end - offset) });
    bytes.set(fromBase64(await answer), offset - begin);
  }
  return bytes;
}
