import type { Ref } from 'react';

/** The page has no network, files or token. It asks the app for each part of the PDF that it needs. */
export type FromPage =
  | { type: 'ready' }
  | { type: 'read'; id: number; offset: number; length: number }
  | { type: 'position'; page: number; pageCount: number }
  | { type: 'failed' };

export type ToPage =
  | { type: 'open'; sizeBytes: number }
  | { type: 'bytes'; id: number; base64: string }
  | { type: 'zoom'; factor: number };

export interface FrameHandle {
  /** A `ToPage` as JSON. */
  postMessage(json: string): void;
}

export interface FrameProps {
  ref: Ref<FrameHandle>;
  title: string;
  onMessage: (message: FromPage) => void;
}

const HEAD = [
  '<meta charset="utf-8">',
  '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">',
  '<meta http-equiv="content-security-policy" content="connect-src data: blob:; img-src data: blob:">',
  '<title>PDF</title>',
].join('');

export function pageAround(body: string): string {
  return `<!doctype html><html lang="en"><head>${HEAD}</head><body>${body}</body></html>`;
}
