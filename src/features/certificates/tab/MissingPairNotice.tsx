import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getAfterCaptureUrl, getCaptureUrl } from '../../../common/navigation/captureUrls';
import { listPhotoPairs } from '../../../domain/photo/photoPair';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';

/** Offers the next photo that a job without a complete pair needs. */
export function MissingPairNotice(): ReactNode {
  const { job, photos } = useJobRecord();
  const [pair] = listPhotoPairs(photos);
  const { message, label, url } = pair
    ? {
        message: 'The certificate still needs an After photo.',
        label: 'Shoot After',
        url: getAfterCaptureUrl(job.id, pair.id),
      }
    : {
        message: 'The certificate needs a Before and an After photo.',
        label: 'Add Before',
        url: getCaptureUrl(job.id, 'before'),
      };
  return (
    <Notice tone="info" message={message}>
      <Button variant="primary" icon={Camera} label={label} onPress={() => router.navigate(url)} />
    </Notice>
  );
}
