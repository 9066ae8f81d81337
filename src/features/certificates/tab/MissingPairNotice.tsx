import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';

import { listPhotoPairs } from '../../../domain/photoPair';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { useJobRecord } from '../../jobs/JobRecordContext';
import { getJobUrl } from '../../navigation/routes';

/** Offers the next photo that a job without a complete pair needs. */
export function MissingPairNotice(): ReactNode {
  const { job, photos } = useJobRecord();
  const [pair] = listPhotoPairs(photos);
  const { message, label, subpath } = pair
    ? {
        message: 'The certificate still needs an After photo.',
        label: 'Shoot After',
        subpath: `capture?kind=after&pairId=${pair.id}`,
      }
    : {
        message: 'The certificate needs a Before and an After photo.',
        label: 'Add Before',
        subpath: 'capture?kind=before',
      };
  return (
    <Notice tone="info" message={message}>
      <Button
        variant="primary"
        icon={Camera}
        label={label}
        onPress={() => router.navigate(getJobUrl(job.id, subpath))}
      />
    </Notice>
  );
}
