import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { CaptionedPhotoRow } from '../../../common/certificate/CaptionedPhotoRow';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { JobPhotoPicker } from '../../../common/photo/JobPhotoPicker';
import { getCertificateKind } from '../../../domain/certificate/certificate';
import {
  listCompletePairs,
  listFrontPagePhotos,
  MAX_SIGN_OFF_PHOTO_COUNT,
  resolveSnapshots,
} from '../../../domain/certificate/certificatePhotos';
import { indexById } from '../../../domain/job/recordEntries';
import type { Photo } from '../../../domain/photo/photo';
import { Button } from '../../../ui/Button';
import { useTranslator } from '../../../ui/LocaleContext';
import { Text } from '../../../ui/Text';
import { PairPickerModal } from './PairPickerModal';
import type { CertificateForm, ChoicesForm } from './useCertificateForm';

interface PhotoChoiceProps {
  form: ChoicesForm;
  /** The photos that are on page 1 now. */
  photos: readonly Photo[];
}

function PairChoice({ form, photos }: PhotoChoiceProps): ReactNode {
  const t = useTranslator();
  const pairs = listCompletePairs(useJobRecord());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (pairs.length < 2) return null;

  function selectPair(pairId: string): void {
    setIsPickerOpen(false);
    form.setValue('pairId', pairId);
  }

  return (
    <>
      <Button
        icon={Images}
        label={t('Choose another pair')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PairPickerModal
          title={t('Choose a pair')}
          role="radio"
          pairs={pairs}
          selectedPairIds={photos.flatMap(({ stamp }) => stamp.pairId ?? [])}
          onPressPair={selectPair}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function SignOffPhotoChoice({ form, photos }: PhotoChoiceProps): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectPhotos(photoIds: string[]): void {
    setIsPickerOpen(false);
    form.setValue('signOffPhotoIds', photoIds);
  }

  if (record.photos.length === 0) {
    return (
      <Text color="textSecondary">
        {t('None needed. To show the finished work, first add a Progress photo on the Photos tab.')}
      </Text>
    );
  }
  return (
    <>
      <Button
        icon={Images}
        label={photos.length === 0 ? t('Add photos (optional)') : t('Choose other photos')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <JobPhotoPicker
          photos={record.photos}
          maxPhotoCount={MAX_SIGN_OFF_PHOTO_COUNT}
          initialPhotoIds={photos.map(({ id }) => id)}
          onConfirm={selectPhotos}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function FrontPagePhotoField({ form, content }: CertificateForm): ReactNode {
  const photos = resolveSnapshots(indexById(useJobRecord().photos), listFrontPagePhotos(content));
  const PhotoChoice =
    getCertificateKind(content) === 'workSignOff' ? SignOffPhotoChoice : PairChoice;

  return (
    <>
      <CaptionedPhotoRow photos={photos} />
      <PhotoChoice form={form} photos={photos} />
    </>
  );
}
