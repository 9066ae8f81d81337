import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CaptionedPhotoRow } from '../../../common/certificate/CaptionedPhotoRow';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { CompareSlider } from '../../../common/photo/CompareSlider';
import {
  type CertificateContent,
  getCertificateKind,
} from '../../../domain/certificate/certificate';
import {
  listFrontPagePhotos,
  resolveSnapshots,
} from '../../../domain/certificate/certificatePhotos';
import { indexById } from '../../../domain/job/recordEntries';
import { hasMarkup } from '../../../domain/photo/photo';
import { useTranslator } from '../../../ui/LocaleContext';
import { Section } from '../../../ui/Section';
import { spacing } from '../../../ui/theme';

/** A drag on the slider does not scroll, so it must leave room for one beside it. */
const SLIDER_HEIGHT_FRACTION = 0.48;

/** The main pair as a slider that reaches the screen's edges, or else whole photos. */
export function WorkPhotos({ content }: { content: CertificateContent }): ReactNode {
  const { height } = useWindowDimensions();
  const [isAsShot, setIsAsShot] = useState(false);
  const photos = resolveSnapshots(indexById(useJobRecord().photos), listFrontPagePhotos(content));
  const [before, after] = getCertificateKind(content) === 'certificate' ? photos : [];
  // The signature covers markup, which the slider would crop or hide.
  if (photos.some(hasMarkup)) {
    return photos.map((photo) => <CaptionedPhotoRow key={photo.id} photos={[photo]} />);
  }
  if (!before || !after) return <CaptionedPhotoRow photos={photos} />;

  return (
    <View style={[styles.slider, { height: height * SLIDER_HEIGHT_FRACTION }]}>
      <CompareSlider
        before={before}
        after={after}
        isAsShot={isAsShot}
        onAsShotChange={setIsAsShot}
      />
    </View>
  );
}

export function FurtherPairsSection({ content }: { content: CertificateContent }): ReactNode {
  const t = useTranslator();
  const photosById = indexById(useJobRecord().photos);
  if (!content.furtherPairs) return null;

  return (
    <Section title={t('More Before and After photos')} gap="md">
      {content.furtherPairs.map(({ beforePhoto, afterPhoto }) => (
        <CaptionedPhotoRow
          key={beforePhoto.stamp.photoId}
          photos={resolveSnapshots(photosById, [beforePhoto, afterPhoto])}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  slider: { marginTop: -spacing.lg, marginHorizontal: -spacing.lg },
});
