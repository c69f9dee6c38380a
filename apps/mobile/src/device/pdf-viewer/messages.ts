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

export function pageAround(script: string): string {
  const viewport = '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">';
  return `<!doctype html><html lang="en"><meta charset="utf-8">${viewport}<title>PDF</title><body>${script}</body></html>`;
}
