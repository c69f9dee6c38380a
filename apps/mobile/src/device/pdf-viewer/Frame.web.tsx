import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import pageScript from './dist/page.ecma';
import { pageAround, type FrameProps, type FromPage } from './messages';

// A frame is see-through only while it has the same colour scheme as its page.
const STYLE = { flex: 1, border: 0, colorScheme: 'light' };

export function Frame({ ref, title, onMessage }: FrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({ postMessage: (json) => frame.current?.contentWindow?.postMessage(json) }), []);

  useEffect(() => {
    function listen({ source, data }: MessageEvent<string>): void {
      if (source === frame.current?.contentWindow && typeof data === 'string') onMessage(JSON.parse(data) as FromPage);
    }
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onMessage]);

  // Added from here, because only then is a failure to load it heard.
  function addScript(): void {
    const page = frame.current?.contentDocument;
    const onerror = (): void => onMessage({ type: 'failed' });
    page?.body.append(Object.assign(page.createElement('script'), { src: pageScript, onerror }));
  }

  return <iframe ref={frame} title={title} srcDoc={pageAround('')} style={STYLE} onLoad={addScript} />;
}
