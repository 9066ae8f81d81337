import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Photo, PHOTO_NAMES } from '../../domain/photo/photo';
import { calculateOverlayAspectRatio } from '../../domain/photo/photoGeometry';
import { useAppDispatch } from '../../store/hooks';
import { LabeledSwitch } from '../../ui/LabeledSwitch';
import { useTranslator } from '../../ui/LocaleContext';
import { MaxFontScaleContext } from '../../ui/MaxFontScaleContext';
import { Row } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import { colors, MAX_BAR_FONT_SCALE, sizes, spacing } from '../../ui/theme';
import { UncachedImage } from '../../ui/UncachedImage';
import { useAsyncValue } from '../async/useAsyncValue';
import { renderAlignedImages } from './derivedImageThunks';
import { ImportedLabel } from './ImportedLabel';
import { PairSlider } from './PairSlider';
import { PhotoImage } from './PhotoImage';

interface CompareSliderProps {
  before: Photo;
  after: Photo;
  isAsShot: boolean;
  onAsShotChange: (isAsShot: boolean) => void;
}

/** Shows `alignedUri`, which has the markup drawn in, or without one the photo as shot. */
function ComparedImage({ photo, alignedUri }: { photo: Photo; alignedUri?: string }): ReactNode {
  const t = useTranslator();
  const imageProps = {
    accessibilityLabel: t(PHOTO_NAMES[photo.stamp.kind]),
    style: StyleSheet.absoluteFill,
  };
  // The Before covers the left of the After.
  const labelSide = photo.stamp.kind === 'after' ? 'right' : 'left';
  if (!alignedUri) {
    return (
      <PhotoImage
        photo={photo}
        size="display"
        contentFit="contain"
        labelSide={labelSide}
        {...imageProps}
      />
    );
  }
  return (
    <>
      <UncachedImage uri={alignedUri} {...imageProps} />
      {photo.stamp.importedFile && <ImportedLabel side={labelSide} />}
    </>
  );
}

function AligningSlider({ isAsShot, onAsShotChange, ...photos }: CompareSliderProps): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  // Equal photos in new objects must not be drawn again.
  const [{ before, after }] = useState(photos);
  const rendering = useAsyncValue(
    useCallback(() => dispatch(renderAlignedImages(before, after)), [dispatch, before, after]),
  );
  const alignedImages = rendering.status === 'loaded' ? rendering.value : null;
  const shownImages = isAsShot ? null : alignedImages;
  return (
    <View style={styles.container}>
      <PairSlider
        aspectRatio={
          shownImages?.aspectRatio ?? calculateOverlayAspectRatio(before.stamp, after.stamp)
        }
        beforeImage={<ComparedImage photo={before} alignedUri={shownImages?.beforeUri} />}
        afterImage={<ComparedImage photo={after} alignedUri={shownImages?.afterUri} />}
      />
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <Row gap="md" style={styles.statusBar}>
          <Text variant="caption" color="textSecondaryOnDark" style={styles.status}>
            {rendering.status === 'loading' && t('Lining up the photos…')}
            {rendering.status !== 'loading' &&
              (shownImages ? t('Lined up. Drag to compare.') : t('As shot. Drag to compare.'))}
          </Text>
          {alignedImages && (
            <LabeledSwitch isDark label={t('As shot')} isOn={isAsShot} onChange={onAsShotChange} />
          )}
        </Row>
      </MaxFontScaleContext>
    </View>
  );
}

/**
 * Fills its parent with a stored pair: as shot at once, then aligned and cropped to the common area
 * if the photos have enough in common.
 */
export function CompareSlider(props: CompareSliderProps): ReactNode {
  const { before, after } = props;
  const contentKey = JSON.stringify([before.id, before.markup, after.id, after.markup]);
  return <AligningSlider key={contentKey} {...props} />;
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.surfaceDark },
  statusBar: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  status: { flex: 1 },
});
