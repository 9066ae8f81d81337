import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactNode, useMemo } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stacks';
import { useJobRecord } from '../jobs/JobRecordContext';
import { getJobUrl } from '../navigation/routes';
import { PhotoList } from './list/PhotoList';
import { listPhotoRows } from './list/photoRows';

export function PhotosTab(): ReactNode {
  const { job, photos } = useJobRecord();
  const rows = useMemo(() => listPhotoRows(photos), [photos]);
  return (
    <Screen
      isScrollable={false}
      footer={
        <Row canWrap>
          <Button
            label="Add Progress"
            canGrow
            onPress={() => router.navigate(getJobUrl(job.id, 'capture?kind=progress'))}
          />
          <Button
            variant="primary"
            icon={Camera}
            label="Add Before"
            canGrow
            onPress={() => router.navigate(getJobUrl(job.id, 'capture?kind=before'))}
          />
        </Row>
      }
    >
      <PhotoList
        rows={rows}
        emptyState={
          <EmptyState
            icon={Camera}
            title="No photos yet"
            message="Take the Before photo before you touch anything."
          />
        }
      />
    </Screen>
  );
}
