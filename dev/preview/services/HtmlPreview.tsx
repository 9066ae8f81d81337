import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { HtmlPreviewProps } from '../../../src/services/printer';

const VIEWPORT_WIDTH_PATTERN = /<meta\s+name="viewport"\s+content="width=(\d+)/;

/** A phone's scroll bar takes no width from the document. */
const SCROLL_BAR_STYLE = '<style>html { scrollbar-width: none }</style>';

/** Scales the document's declared viewport width to fit, which a WebView does and an iframe does not. */
export function HtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactNode {
  const [viewWidth, setViewWidth] = useState(0);
  const documentWidth = Number(VIEWPORT_WIDTH_PATTERN.exec(html)?.[1] ?? viewWidth);
  const scale = viewWidth / documentWidth;

  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={(event) => setViewWidth(event.nativeEvent.layout.width)}
    >
      {viewWidth > 0 && (
        <iframe
          title={accessibilityLabel}
          sandbox=""
          srcDoc={html + SCROLL_BAR_STYLE}
          style={{
            position: 'absolute',
            width: documentWidth,
            height: `${100 / scale}%`,
            border: 0,
            scale,
            transformOrigin: 'top left',
          }}
        />
      )}
    </View>
  );
}
