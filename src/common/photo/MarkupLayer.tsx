import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';
import type { Markup } from '../../domain/photo/markup';
import { calculateMarkupGeometry } from '../../domain/photo/markupGeometry';
import type { ImageSize } from '../../domain/photo/photoGeometry';
import { useTranslator } from '../../ui/LocaleContext';

const SVG_FITS = { cover: 'xMidYMid slice', contain: 'xMidYMid meet' };
/** Android falls back to its own sans-serif typeface. */
const FONT_FAMILY = 'Helvetica';

interface MarkupLayerProps {
  markup: Markup;
  imageSize: ImageSize;
  /** Must equal that of the image below. */
  contentFit: 'cover' | 'contain';
}

/** Draws `markup` over an image that fills the same parent. */
export function MarkupLayer({ markup, imageSize, contentFit }: MarkupLayerProps): ReactNode {
  const t = useTranslator();
  const { width, height, strokes, labels } = calculateMarkupGeometry(markup, imageSize);
  const texts = markup.map(({ text }) => text).filter((text) => text !== '');
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={[t('Markup'), ...texts].join(', ')}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio={SVG_FITS[contentFit]}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {strokes.map((stroke, index) => (
            <Path
              key={index}
              d={stroke.pathData}
              stroke={stroke.color}
              strokeWidth={stroke.width}
            />
          ))}
        </G>
        {labels.map(({ box, boxColor, textColor, fontSize, centerX, lines }, index) => (
          <G key={index}>
            <Rect {...box} fill={boxColor} />
            {lines.map(({ text, baselineY }) => (
              <SvgText
                key={baselineY}
                transform={[{ translateX: centerX }, { translateY: baselineY }]}
                fill={textColor}
                fontFamily={FONT_FAMILY}
                fontSize={fontSize}
                fontWeight="bold"
                textAnchor="middle"
              >
                {text}
              </SvgText>
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
