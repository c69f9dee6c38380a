import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { toBase64 } from '../base64';
import { Frame } from './Frame';
import type { FrameHandle, FromPage, ToPage } from './messages';

export interface PdfPosition {
  page: number;
  pageCount: number;
}

export interface PdfViewerHandle {
  zoom(factor: number): void;
}

interface Props {
  ref: Ref<PdfViewerHandle>;
  title: string;
  sizeBytes: number;
  /** The viewer waits for as long as this takes. */
  read: (offset: number, length: number) => Promise<Uint8Array>;
  onPosition: (position: PdfPosition) => void;
  onFailure: () => void;
}

export function PdfViewer({ ref, title, sizeBytes, read, onPosition, onFailure }: Props): ReactNode {
  const frame = useRef<FrameHandle>(null);
  const send = (message: ToPage): void => frame.current?.postMessage(JSON.stringify(message));
  useImperativeHandle(ref, () => ({ zoom: (factor) => send({ type: 'zoom', factor }) }), []);

  function receive(message: FromPage): void {
    if (message.type === 'ready') send({ type: 'open', sizeBytes });
    if (message.type === 'position') onPosition(message);
    if (message.type === 'failed') onFailure();
    if (message.type === 'read') {
      const { id, offset, length } = message;
      read(offset, length).then((bytes) => send({ type: 'bytes', id, base64: toBase64(bytes) }), onFailure);
    }
  }

  return <Frame ref={frame} title={title} onMessage={receive} />;
}
