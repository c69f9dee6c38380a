import { fakeModule, fitPart, phone } from '../phone';

declare module '../phone' {
  interface Phone {
    shareSheet: {
      dismisses: boolean;
      texts: string[];
      files: { name: string; type: string; bytes: Uint8Array }[];
    };
    /** The "PDF" that it makes holds the HTML. */
    printer: { jobs: { html: string; width: number; height: number }[] };
    /** What the owner picks; null cancels. */
    filePicker: { file: { name: string; content: Uint8Array | string } | null };
  }
}

fitPart('shareSheet', () => ({ dismisses: false, texts: [], files: [] }));
fakeModule('react-native/Libraries/Share/Share', {
  default: {
    dismissedAction: 'dismissedAction',
    async share({ message }: { message: string }) {
      if (phone.shareSheet.dismisses) return { action: 'dismissedAction' };
      phone.shareSheet.texts.push(message);
      return { action: 'sharedAction' };
    },
  },
});
fakeModule('expo-sharing', {
  async shareAsync(uri: string, { mimeType }: { mimeType: string }) {
    const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    if (!phone.shareSheet.dismisses) phone.shareSheet.files.push({ name, type: mimeType, bytes: phone.disk.read(uri) });
  },
});

fitPart('printer', () => ({ jobs: [] }));
fakeModule('expo-print', {
  async printToFileAsync(job: { html: string; width: number; height: number }) {
    phone.printer.jobs.push(job);
    return { uri: phone.disk.addToCache('printed.pdf', job.html) };
  },
});

fitPart('filePicker', () => ({ file: null }));
fakeModule('expo-document-picker', {
  async getDocumentAsync() {
    const { file } = phone.filePicker;
    if (!file) return { canceled: true, assets: null };
    return { canceled: false, assets: [{ name: file.name, uri: phone.disk.addToCache(file.name, file.content) }] };
  },
});
