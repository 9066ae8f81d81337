import type { ReactNode, Ref } from 'react';
import { PixelRatio, StyleSheet, type TextStyle, View } from 'react-native';

import { StoredImage } from '../../../common/photo/StoredImage';
import type { CollageLayout } from '../../../domain/photo/collageLayout';
import { type Photo, PHOTO_KIND_LABELS } from '../../../domain/photo/photo';
import type { CompletePhotoPair } from '../../../domain/photo/photoPair';
import { formatCaptureDate } from '../../../domain/photo/photoText';
import { TRADE_LABELS } from '../../../domain/profile/trade';
import { useAppSelector } from '../../../store/hooks';
import { selectProfile } from '../../../store/sessionSlice';
import { useLocale } from '../../../ui/LocaleContext';
import { Text } from '../../../ui/Text';
import { colors } from '../../../ui/theme';

/** A longer business name does not fit on one line at full size. */
const MAX_FULL_SIZE_NAME_LENGTH = 28;

interface CollagePanelProps {
  photo: Photo;
  layout: CollageLayout;
  onPhotoDisplay: (photoId: string) => void;
}

interface CollageProps extends Omit<CollagePanelProps, 'photo'> {
  pair: CompletePhotoPair;
  /** The width on screen, in dp. It does not affect the captured image. */
  previewWidth: number;
  /** Receives the view to capture. */
  ref: Ref<View>;
}

function convertToDp(lengthPx: number): number {
  return lengthPx / PixelRatio.get();
}

function CollagePanel({ photo, layout, onPhotoDisplay }: CollagePanelProps): ReactNode {
  const locale = useLocale();
  const label = PHOTO_KIND_LABELS[photo.stamp.kind];
  const isBefore = photo.stamp.kind === 'before';
  const textColor = isBefore ? 'textOnDark' : 'text';
  const backgroundColor = isBefore ? colors.surfaceDarkRaised : colors.primary;
  return (
    <View style={{ width: convertToDp(isBefore ? layout.beforeWidthPx : layout.afterWidthPx) }}>
      <View
        style={[styles.labelBar, { height: convertToDp(layout.labelHeightPx), backgroundColor }]}
      >
        <Text variant="overline" color={textColor} allowFontScaling={false} style={styles.label}>
          {label}
        </Text>
        <Text
          variant="captionStrong"
          color={textColor}
          allowFontScaling={false}
          style={styles.detail}
        >
          {formatCaptureDate(photo.stamp, locale)}
        </Text>
      </View>
      <StoredImage
        path={photo.displayFilePath}
        accessibilityLabel={`${label} photo`}
        onDisplay={() => onPhotoDisplay(photo.id)}
        style={{ height: convertToDp(layout.photoHeightPx) }}
      />
    </View>
  );
}

function CollageFooter(): ReactNode {
  const { businessName, trade } = useAppSelector(selectProfile);
  return (
    <View style={styles.footer}>
      <Text
        variant="title"
        color="textOnDark"
        allowFontScaling={false}
        numberOfLines={2}
        style={businessName.length > MAX_FULL_SIZE_NAME_LENGTH ? styles.longName : styles.name}
      >
        {businessName}
      </Text>
      {trade !== 'other' && (
        <Text variant="overline" color="primary" allowFontScaling={false} style={styles.detail}>
          {TRADE_LABELS[trade]}
        </Text>
      )}
    </View>
  );
}

/**
 * The side-by-side image. Android captures a view at its layout size, so it is laid out with one
 * screen pixel for each output pixel, and only its parent is scaled to fit the screen.
 */
export function Collage({ pair, previewWidth, ref, ...panelProps }: CollageProps): ReactNode {
  const width = convertToDp(panelProps.layout.widthPx);
  const height = convertToDp(panelProps.layout.heightPx);
  return (
    <View style={{ transform: [{ scale: previewWidth / width }] }}>
      <View ref={ref} collapsable={false} style={[styles.collage, { width, height }]}>
        <View style={styles.panels}>
          <CollagePanel photo={pair.before} {...panelProps} />
          <CollagePanel photo={pair.after} {...panelProps} />
        </View>
        <CollageFooter />
      </View>
    </View>
  );
}

function createTextStyle(fontSizePx: number): TextStyle {
  const fontSize = convertToDp(fontSizePx);
  return { fontSize, lineHeight: fontSize * 1.25, textAlign: 'center' };
}

const styles = StyleSheet.create({
  collage: { backgroundColor: colors.surfaceDark },
  panels: { flexDirection: 'row', justifyContent: 'space-between' },
  labelBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: convertToDp(32),
  },
  footer: {
    flex: 1,
    justifyContent: 'center',
    gap: convertToDp(6),
    paddingHorizontal: convertToDp(48),
  },
  label: createTextStyle(50),
  detail: createTextStyle(34),
  name: createTextStyle(78),
  longName: createTextStyle(52),
});
