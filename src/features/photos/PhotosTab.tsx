import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useJobRecord } from '../jobs/JobRecordContext';
import { getJobUrl } from '../navigation/routes';

export function PhotosTab(): ReactNode {
  const { job } = useJobRecord();
  return (
    <Screen
      footer={
        <Button
          variant="primary"
          icon={Camera}
          label="Add Before"
          onPress={() => router.navigate(getJobUrl(job.id, 'capture?kind=before'))}
        />
      }
    >
      <EmptyState
        icon={Camera}
        title="No photos yet"
        message="Take the Before photo before you touch anything."
      />
    </Screen>
  );
}
