import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { type Photo, PHOTO_KIND_LABELS } from '../../domain/photo/photo';
import { listStampRows, type StampOptions } from '../../domain/photo/stampText';
import { formatFingerprintLines, formatShortHash } from '../../domain/seal';
import { getTranslator } from '../../domain/text/translation';
import { type Detail, DetailList } from '../../ui/DetailList';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { useTranslator } from '../../ui/LocaleContext';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { spacing } from '../../ui/theme';
import { PhotoGallery } from './PhotoGallery';
import { SealStatusNotice } from './SealStatusNotice';
import { useStampOptions } from './useStampOptions';

interface PhotoViewerProps {
  photo: Photo;
  /** The photos that swiping reaches, including `photo`. */
  photos?: Photo[];
  onChangePhoto?: (photo: Photo) => void;
  onBack: () => void;
  /** By default the photo's kind. */
  title?: string;
  /** Hidden while the photo is enlarged. */
  footer?: ReactNode;
  /** Shown above the seal check. */
  children?: ReactNode;
}

function listPhotoDetails({ stamp, seal }: Photo, options: StampOptions): Detail[] {
  const t = getTranslator(options.locale);
  const { widthPx, heightPx, keyFingerprint } = stamp;
  return [
    ...listStampRows(stamp, options),
    { label: t('Size'), value: t('{widthPx} × {heightPx} px', { widthPx, heightPx }) },
    { label: t('Seal'), value: formatShortHash(seal.sealHash), isCode: true },
    { label: t('Key'), value: formatFingerprintLines(keyFingerprint), isCode: true },
  ];
}

/** A screen with a zoomable photo, the result of its seal check and its full stamp. */
export function PhotoViewer(props: PhotoViewerProps): ReactNode {
  const { photo, photos = [photo], onChangePhoto, onBack, title, footer, children } = props;
  const t = useTranslator();
  const stampOptions = useStampOptions();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const index = photos.findIndex(({ id }) => id === photo.id);
  const positionText = t('Photo {number} of {count}', { number: index + 1, count: photos.length });
  return (
    <Screen
      isScrollable={false}
      isDark={isEnlarged}
      header={
        <Header
          title={title ?? t(PHOTO_KIND_LABELS[photo.stamp.kind])}
          maxTitleLineCount={1}
          subtitle={photos.length > 1 ? positionText : undefined}
          onBack={onBack}
          actions={
            <IconButton
              icon={isEnlarged ? Minimize2 : Maximize2}
              color="textOnDark"
              accessibilityLabel={isEnlarged ? t('Show stamp') : t('Enlarge photo')}
              onPress={() => setIsEnlarged(!isEnlarged)}
            />
          }
        />
      }
      footer={!isEnlarged && footer}
    >
      {/* The gallery's zoom is valid for one frame size, and its index for one list of photos. */}
      <PhotoGallery
        key={[isEnlarged, photos.length].join()}
        photos={photos}
        index={index}
        onChangeIndex={(newIndex) => onChangePhoto?.(photos[newIndex] ?? photo)}
      />
      <ScrollView
        style={isEnlarged ? styles.hidden : styles.details}
        contentContainerStyle={styles.detailsContent}
      >
        {children}
        <SealStatusNotice photo={photo} />
        <Section title={t('Stamp')}>
          <DetailList details={listPhotoDetails(photo, stampOptions)} />
        </Section>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { flex: 0.7 },
  hidden: { display: 'none' },
  detailsContent: { gap: spacing.sm, padding: spacing.lg },
});
