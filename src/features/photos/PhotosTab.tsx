import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../common/job/JobRecordContext';
import { getCaptureUrl } from '../../common/navigation/captureUrls';
import { isPairComplete, listPhotoPairs } from '../../domain/photo/photoPair';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stacks';
import { JobPhotoList } from './list/JobPhotoList';

export function PhotosTab(): ReactNode {
  const { job, photos } = useJobRecord();
  const arePairsComplete = listPhotoPairs(photos).every(isPairComplete);
  // A new key returns the list to its top, where a new pair or photo count appears.
  const listKey = photos.findLast(({ stamp }) => stamp.kind !== 'after')?.id;
  return (
    <Screen
      isScrollable={false}
      footer={
        <Row canWrap>
          <Button
            label="Add Progress"
            canGrow
            onPress={() => router.navigate(getCaptureUrl(job.id, 'progress'))}
          />
          <Button
            variant={arePairsComplete ? 'primary' : 'secondary'}
            icon={Camera}
            label="Add Before"
            canGrow
            onPress={() => router.navigate(getCaptureUrl(job.id, 'before'))}
          />
        </Row>
      }
    >
      <JobPhotoList key={listKey} photos={photos} />
    </Screen>
  );
}
