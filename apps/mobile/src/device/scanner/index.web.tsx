import { lazy, Suspense, type ReactNode } from 'react';
import readerAddress from 'zxing-wasm/reader/zxing_reader.wasm';
import type { BarcodeCameraProps } from './BarcodeCamera';

// The reader is large, so it loads when it is needed. If it cannot, typing the VIN still works.
const LoadedCamera = lazy<(props: BarcodeCameraProps) => ReactNode>(async () => {
  try {
    const [{ prepareZXingModule }, camera] = await Promise.all([import('barcode-detector'), import('./BarcodeCamera')]);
    // Left alone, it would fetch its WebAssembly from a CDN.
    prepareZXingModule({ overrides: { locateFile: () => readerAddress } });
    return camera;
  } catch {
    return { default: () => null };
  }
});

export function BarcodeCamera(props: BarcodeCameraProps): ReactNode {
  return (
    <Suspense>
      <LoadedCamera {...props} />
    </Suspense>
  );
}
