import { uniq } from 'es-toolkit';
import { router } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getPairUrl } from '../../../common/navigation/photoUrls';
import { navigateBack } from '../../../common/navigation/routes';
import { PhotoTag } from '../../../common/photo/PhotoTag';
import { StoredImage } from '../../../common/photo/StoredImage';
import { type Photo, PHOTO_KIND_LABELS } from '../../../domain/photo/photo';
import {
  calculateOverlayAspectRatio,
  haveSameOrientation,
} from '../../../domain/photo/photoGeometry';
import { formatCaptureDate } from '../../../domain/photo/photoText';
import { AspectFitFrame } from '../../../ui/AspectFitFrame';
import { Button } from '../../../ui/Button';
import { Header } from '../../../ui/Header';
import { useLocale } from '../../../ui/LocaleContext';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { MAX_BAR_FONT_SCALE, spacing } from '../../../ui/theme';
import { PhotoNotFoundScreen } from '../PhotoNotFoundScreen';
import { useRoutePair } from '../routeParamHooks';
import { CompareSlider } from './CompareSlider';

function TaggedPhoto({ photo }: { photo: Photo }): ReactNode {
  const { kind } = photo.stamp;
  return (
    <>
      <StoredImage
        path={photo.displayFilePath}
        accessibilityLabel={`${PHOTO_KIND_LABELS[kind]} photo`}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
      <PhotoTag label={PHOTO_KIND_LABELS[kind]} side={kind === 'before' ? 'left' : 'right'} />
    </>
  );
}

export function CompareScreen(): ReactNode {
  const pair = useRoutePair();
  const locale = useLocale();
  if (!pair) return <PhotoNotFoundScreen />;

  const { before, after } = pair;
  const dates = [before, after].map(({ stamp }) => formatCaptureDate(stamp, locale));
  return (
    <Screen
      isDark
      isScrollable={false}
      header={<Header title="Compare" subtitle={uniq(dates).join(' to ')} onBack={navigateBack} />}
      footer={
        <Button
          variant="primary"
          icon={Share2}
          label="Share before/after"
          onPress={() => router.navigate(getPairUrl(pair, 'share'))}
        />
      }
    >
      <AspectFitFrame aspectRatio={calculateOverlayAspectRatio(before.stamp, after.stamp)}>
        {(size) => (
          <CompareSlider
            size={size}
            before={<TaggedPhoto photo={before} />}
            after={<TaggedPhoto photo={after} />}
          />
        )}
      </AspectFitFrame>
      <Text
        variant="caption"
        color="textSecondaryOnDark"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.hint}
      >
        {haveSameOrientation(before.stamp, after.stamp)
          ? 'Drag across the photo to compare.'
          : 'One photo was taken with the phone sideways, so they do not line up.'}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { padding: spacing.md, textAlign: 'center' } });
