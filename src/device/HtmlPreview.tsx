import { type ReactElement, useState } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlPreviewProps } from '../services/printer';

/** The URL under which iOS loads `source.html`. Android does not ask before that load. */
const INLINE_HTML_URL = 'about:blank';

/** Ends the loop when the document itself exhausts the web process's memory. */
const MAX_REMOUNT_COUNT = 3;

export function HtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactElement {
  // The OS can terminate the web process, which leaves the view blank until it is mounted again.
  const [terminationCount, setTerminationCount] = useState(0);
  const remountWebView = (): void =>
    setTerminationCount(Math.min(terminationCount + 1, MAX_REMOUNT_COUNT));
  return (
    <WebView
      key={terminationCount}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      // The document contains decrypted photos, which must not reach the disk.
      incognito
      cacheEnabled={false}
      // A URL outside this list would bypass the handler below and open in the system browser.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === INLINE_HTML_URL}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      // Matches the printed layout at any system font scale.
      textZoom={100}
      nestedScrollEnabled
    />
  );
}
