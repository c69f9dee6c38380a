import type { PdfDocument } from './pdf';

const FRAME_ID = 'print-frame';
const FRAME_LIFE_MS = 60_000;

/** Opens the browser's print dialog, which can save a PDF. The frame's `srcdoc` is the HTML as it was given. */
export async function sharePdf({ name, html }: PdfDocument): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html, inert: true });
  // The page may print, but run no script.
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });

  const printed = frame.contentWindow!;
  printed.document.head.insertAdjacentHTML('afterbegin', '<style>@page { size: letter }</style>');
  // Some browsers read the frame until well after their dialog has closed.
  printed.addEventListener('afterprint', () => setTimeout(() => frame.remove(), FRAME_LIFE_MS));
  // The saved file is named after the title of the frame or of the app's page, depending on the browser.
  const appTitle = document.title;
  document.title = printed.document.title = name;
  printed.print();
  document.title = appTitle;
}
