import { type ReactNode, useCallback } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAsyncValue } from '../../../common/async/useAsyncValue';
import type { Photo } from '../../../domain/photo/photo';
import type { SharedPhotoOptions } from '../../../domain/photo/sharedPhoto';
import { createJpegDataUri } from '../../../services/dataUri';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';
import { colors } from '../../../ui/theme';
import { UncachedImage } from '../../../ui/UncachedImage';
import { renderSharedPhoto } from './shareThunks';

interface SharedPhotoPreviewProps {
  photo: Photo;
  /** Must be memoized. */
  options: SharedPhotoOptions;
}

/** Shows exactly the JPEG that is shared for `photo`. */
export function SharedPhotoPreview({ photo, options }: SharedPhotoPreviewProps): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { codecs } = useServices();
  const preview = useAsyncValue(
    useCallback(
      async () => createJpegDataUri(codecs, await dispatch(renderSharedPhoto(photo, options))),
      [codecs, dispatch, photo, options],
    ),
  );
  if (preview.status === 'failed') {
    return (
      <Notice tone="danger" message={t('The preview could not be drawn.')}>
        <Button label={t('Try again')} onPress={preview.retryLoad} />
      </Notice>
    );
  }
  return (
    <View style={styles.frame}>
      {preview.status === 'loaded' ? (
        <UncachedImage
          uri={preview.value}
          accessibilityLabel={t('Preview of the shared photo')}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ActivityIndicator color={colors.text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 240,
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
});
