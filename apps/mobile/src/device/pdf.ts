import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { fileToShare } from './temporary-files';

const US_LETTER_POINTS = { width: 612, height: 792 };

export interface PdfDocument {
  /** Without `.pdf`. */
  name: string;
  /** A whole page, with its images as data URIs and the owner's text already escaped. */
  html: string;
}

export async function sharePdf({ name, html }: PdfDocument): Promise<void> {
  // Without a fixed zoom, Android's large-text setting would push lines off the pages.
  const { uri } = await printToFileAsync({ html, ...US_LETTER_POINTS, textZoom: 100 });
  const file = fileToShare(`${name}.pdf`);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
