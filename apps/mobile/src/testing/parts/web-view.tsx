import { jest } from '@jest/globals';
import path from 'node:path';
import { useEffect, useImperativeHandle, type ReactNode, type Ref } from 'react';
import type { WebViewProps } from 'react-native-webview';
import { fakeModule, fitPart, phone } from '../phone';

declare module '../phone' {
  interface Phone {
    /** No page runs in it: a test speaks for the page. */
    webView: {
      /** Those of the WebView that is on the screen. */
      props?: WebViewProps;
      /** What the app has posted to the page, parsed. */
      received: unknown[];
      post(message: object): void;
    };
  }
}

function WebView({ ref, ...props }: WebViewProps & { ref: Ref<object> }): ReactNode {
  useImperativeHandle(ref, () => ({ postMessage: (json: string) => phone.webView.received.push(JSON.parse(json)) }));
  useEffect(() => {
    const { webView } = phone;
    Object.assign(webView, { props });
    return () => void Object.assign(webView, { props: undefined });
  });
  return null;
}

fitPart('webView', () => ({
  received: [],
  post: (message) => phone.webView.props?.onMessage?.({ nativeEvent: { data: JSON.stringify(message) } } as never),
}));
fakeModule('react-native-webview', { WebView });

// Metro builds this asset, and the phone unpacks it into its cache.
const PAGE_ASSET = 'the viewer page';
jest.doMock(path.join(__dirname, '../../device/pdf-viewer/dist/page.ecma'), () => PAGE_ASSET, { virtual: true });
fakeModule('expo-asset', {
  Asset: {
    fromModule: (asset: unknown) => ({
      downloadAsync: async () => ({ localUri: phone.disk.addToCache('asset', `/* ${asset} */`) }),
    }),
  },
});
