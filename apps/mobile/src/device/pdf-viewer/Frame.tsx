import { useQuery } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import pageScript from './dist/page.ecma';
import { pageAround, type FrameProps, type FromPage } from './messages';

/** A worker needs an origin to start from. Nothing is ever fetched from it. */
const PAGE_ADDRESS = 'https://viewer.invalid/';

/** The script goes inside the page, so that the WebView needs no access to the phone's files. */
async function loadPage(): Promise<{ html: string; baseUrl: string }> {
  const { localUri, uri } = await Asset.fromModule(pageScript).downloadAsync();
  const script = await new File(localUri ?? uri).text();
  return { html: pageAround(`<script>${script}</script>`), baseUrl: PAGE_ADDRESS };
}

export function Frame({ ref, title, onMessage }: FrameProps): ReactNode {
  const webView = useRef<WebView<object>>(null);
  const page = useQuery({ queryKey: ['pdf viewer page'], queryFn: loadPage, staleTime: Infinity, gcTime: 0 });
  useImperativeHandle(ref, () => ({ postMessage: (json) => webView.current?.postMessage(json) }), []);

  const isBroken = page.isError && !page.isFetching;
  useEffect(() => {
    if (isBroken) onMessage({ type: 'failed' });
  }, [isBroken, onMessage]);

  if (!page.data) return null;
  const fail = (): void => onMessage({ type: 'failed' });
  return (
    <WebView<object>
      ref={webView}
      aria-label={title}
      source={page.data}
      style={{ backgroundColor: 'transparent' }}
      // An address outside this list would be handed to the browser, without the check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_ADDRESS || url === 'about:blank'}
      onMessage={({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data) as FromPage)}
      onError={fail}
      onContentProcessDidTerminate={fail}
      onRenderProcessGone={fail}
      // The page zooms by drawing again, and its text must stay where the PDF puts it.
      setBuiltInZoomControls={false}
      textZoom={100}
      bounces={false}
    />
  );
}
