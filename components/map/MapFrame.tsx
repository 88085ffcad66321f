import {
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

export interface FrameHandle {
  postMessage(text: string): void;
}

interface Props {
  ref: Ref<FrameHandle>;
  title: string;
  html: string;
  onMessage(text: string): void;
}

function PhoneFrame({ ref, title, html, onMessage }: Props): ReactNode {
  const view = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);
  // A phone short of memory ends the page's process, which leaves the view blank for good.
  const [restarts, setRestarts] = useState(0);
  const restart = (): void => setRestarts(restarts + 1);
  useImperativeHandle(ref, () => ({ postMessage: (text) => view.current?.postMessage(text) }), []);
  return (
    <WebView
      key={restarts}
      ref={view}
      accessibilityLabel={title}
      source={source}
      originWhitelist={['*']}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      style={styles.phone}
    />
  );
}

function BrowserFrame({ ref, title, html, onMessage }: Props): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    // The sandbox leaves the page without an origin to address.
    () => ({ postMessage: (text) => frame.current?.contentWindow?.postMessage(text, '*') }),
    [],
  );
  useEffect(() => {
    function listen({ source, data }: MessageEvent<string>): void {
      if (source === frame.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onMessage]);
  return (
    <iframe ref={frame} title={title} srcDoc={html} sandbox="allow-scripts" style={IFRAME_STYLE} />
  );
}

/** Runs the map page, and carries text to and from it. */
export const MapFrame = Platform.OS === 'web' ? BrowserFrame : PhoneFrame;

const IFRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;

const styles = StyleSheet.create({
  phone: { backgroundColor: 'transparent' },
});
