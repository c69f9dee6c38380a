// First, because pdf.js's viewer finds the library in a global that this sets.
import { AnnotationEditorType, AnnotationMode, TouchManager } from 'pdfjs-dist/legacy/build/pdf.mjs';
import libraryStyle from 'pdfjs-dist/legacy/web/pdf_viewer.css';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { hearApp, tellApp } from './bridge.web';
import { openPdf } from './open-pdf.web';
import ownStyle from './page.css';

const MAX_ZOOM = 5;
const REDRAW_AFTER_MS = 300;
/** pdf.js keeps ten drawn pages. Zoomed further, it draws only the part in view sharply. */
const MAX_CANVAS_PIXELS = 4_000_000;

function add<Tag extends keyof HTMLElementTagNameMap>(
  parent: Element,
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]> = {},
): HTMLElementTagNameMap[Tag] {
  return parent.appendChild(Object.assign(document.createElement(tag), properties));
}

add(document.head, 'style', { textContent: libraryStyle + ownStyle });
const container = add(add(document.body, 'main'), 'div', { tabIndex: 0 });
add(container, 'div', { className: 'pdfViewer' });

const eventBus = new EventBus();
const linkService = new PDFLinkService({ eventBus, ignoreDestinationZoom: true });
linkService.externalLinkEnabled = false;
const viewer = new PDFViewer({
  container,
  eventBus,
  linkService,
  annotationMode: AnnotationMode.ENABLE,
  annotationEditorMode: AnnotationEditorType.DISABLE,
  enableAutoLinking: false,
  maxCanvasPixels: MAX_CANVAS_PIXELS,
  removePageBorders: true,
});
linkService.setViewer(viewer);

let fittedScale = 1;
let zoom = 1;

function fitWidth(): void {
  if (viewer.pagesCount === 0 || container.clientWidth === 0) return;
  viewer.currentScaleValue = 'page-width';
  fittedScale = viewer.currentScale;
  zoom = 1;
}

function zoomBy(factor: number, origin?: number[], pan?: number[]): void {
  zoom = Math.min(Math.max(zoom * factor, 1), MAX_ZOOM);
  // pdf.js rounds the scale, which would leave the page a little wider or narrower than the screen.
  if (zoom === 1) return fitWidth();
  const scaleFactor = (fittedScale * zoom) / viewer.currentScale;
  viewer.updateScale({ scaleFactor, origin, pan, drawingDelay: REDRAW_AFTER_MS });
}

function tellPosition(): void {
  tellApp({ type: 'position', page: viewer.currentPageNumber, pageCount: viewer.pagesCount });
}

async function show(sizeBytes: number): Promise<void> {
  const pdf = await openPdf(sizeBytes);
  viewer.setDocument(pdf);
  linkService.setDocument(pdf);
  await viewer.pagesPromise;
}

eventBus.on('pagesinit', fitWidth);
eventBus.on('pagerendered', tellPosition, { once: true });
eventBus.on('pagechanging', tellPosition);

let width = container.offsetWidth;
window.addEventListener('resize', () => {
  if (container.offsetWidth !== width) fitWidth();
  width = container.offsetWidth;
});

new TouchManager({
  container,
  signal: new AbortController().signal,
  onPinching: (origin: number[], before: number, now: number, ...pan: number[]) => zoomBy(now / before, origin, pan),
});

hearApp((message) => {
  if (message.type === 'open') show(message.sizeBytes).catch(() => tellApp({ type: 'failed' }));
  if (message.type === 'zoom') zoomBy(message.factor);
});
tellApp({ type: 'ready' });
