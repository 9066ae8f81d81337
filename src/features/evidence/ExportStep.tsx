import FileArchive from 'lucide-react-native/icons/file-archive';
import { type ReactNode, useCallback } from 'react';

import { getUserMessage } from '../../domain/errors';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { TaskProgressBar } from '../async/TaskProgressBar';
import { useAsyncValue } from '../async/useAsyncValue';
import { useTaskMonitor } from '../async/useTaskMonitor';
import { useJobRecord } from '../jobs/JobRecordContext';
import { DeliveryStep } from './DeliveryStep';
import { EvidenceHeader } from './EvidenceHeader';
import { exportEvidence } from './evidenceThunks';

const FAILURE_MESSAGE = 'Check that the phone has free storage, then try again.';

/** Starts the export when it mounts, and cancels it when it unmounts. */
export function ExportStep({ onClose }: { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const jobId = useJobRecord().job.id;
  const { fraction, createMonitor } = useTaskMonitor();
  const zip = useAsyncValue(
    useCallback(
      () => dispatch(exportEvidence(jobId, createMonitor())),
      [dispatch, jobId, createMonitor],
    ),
  );

  if (zip.status === 'loaded') return <DeliveryStep initialZip={zip.value} onRestart={onClose} />;
  if (zip.status === 'failed') {
    return (
      <Screen
        header={<EvidenceHeader />}
        footer={<Button variant="primary" label="Try again" onPress={zip.retryLoad} />}
      >
        <Notice
          tone="danger"
          title="The ZIP could not be created"
          message={getUserMessage(zip.error, FAILURE_MESSAGE)}
        />
      </Screen>
    );
  }
  return (
    <Screen header={<EvidenceHeader />} footer={<Button label="Cancel" onPress={onClose} />}>
      <EmptyState
        icon={FileArchive}
        title="Keep this screen open"
        message="A job with hundreds of photos takes a few minutes."
      />
      <TaskProgressBar label="Creating the ZIP" fraction={fraction} />
    </Screen>
  );
}
