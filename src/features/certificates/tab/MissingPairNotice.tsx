import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getAfterCaptureUrl } from '../../../common/navigation/captureUrls';
import { listPhotoPairs } from '../../../domain/photo/photoPair';
import { Button } from '../../../ui/Button';
import { useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';

/** Offers a missing After photo. It offers no Before, which would be taken after the work. */
export function MissingPairNotice(): ReactNode {
  const t = useTranslator();
  const { job, photos } = useJobRecord();
  const [pair] = listPhotoPairs(photos);

  if (!pair) {
    return (
      <Notice
        tone="info"
        title={t('No Before photo')}
        message={t(
          'A certificate needs one from before the work began. Without it, finish with a work sign-off, which is signed and sealed the same way.',
        )}
      />
    );
  }
  return (
    <Notice tone="info" message={t('The certificate still needs an After photo.')}>
      <Button
        variant="primary"
        icon={Camera}
        label={t('Shoot After')}
        onPress={() => router.navigate(getAfterCaptureUrl(job.id, pair.id))}
      />
    </Notice>
  );
}
