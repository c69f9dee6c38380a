import {
  getDocument,
  GlobalWorkerOptions,
  PDFDataRangeTransport,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerSource from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';
import dingbats from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb';
import symbols from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb';
import jbig2 from 'pdfjs-dist/wasm/jbig2.wasm';
import jpeg2000 from 'pdfjs-dist/wasm/openjpeg.wasm';
import { fromBase64, readFromApp } from './bridge.web';

/** What pdf.js would fetch: two image decoders, and the two standard fonts for which a phone has no substitute. */
const BUILT_IN: Record<string, string> = {
  'jbig2.wasm': jbig2,
  'openjpeg.wasm': jpeg2000,
  'FoxitDingbats.pfb': dingbats,
  'FoxitSymbol.pfb': symbols,
};

class BuiltInData {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = BUILT_IN[filename];
    if (!base64) throw new Error(`${filename} is not built in.`);
    return fromBase64(base64);
  }
}

class PartsFromApp extends PDFDataRangeTransport {
  override requestDataRange(begin: number, end: number): void {
    void readFromApp(begin, end).then((bytes) => this.onDataRange(begin, bytes));
  }
}

export function openPdf(sizeBytes: number): Promise<PDFDocumentProxy> {
  return new Promise((resolve, reject) => {
    const worker = new Worker(URL.createObjectURL(new Blob([workerSource], { type: 'text/javascript' })), {
      type: 'module',
    });
    worker.addEventListener('error', reject);
    GlobalWorkerOptions.workerPort = worker;
    getDocument({
      range: new PartsFromApp(sizeBytes, null),
      disableAutoFetch: true,
      disableStream: true,
      BinaryDataFactory: BuiltInData,
    }).promise.then(resolve, reject);
  });
}
