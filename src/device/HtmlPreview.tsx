import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlPreviewProps } from '../services/printer';

/** The URL under which iOS loads `source.html`. Android does not ask before that load. */
const INLINE_HTML_URL = 'about:blank';

export function HtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactElement {
  return (
    <WebView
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
