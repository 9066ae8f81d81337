import FileArchive from 'lucide-react-native/icons/file-archive';
import { type ReactNode, useCallback } from 'react';

import { TaskProgressBar } from '../../common/async/TaskProgressBar';
import { useAsyncValue } from '../../common/async/useAsyncValue';
import { useTaskMonitor } from '../../common/async/useTaskMonitor';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { getUserMessage } from '../../domain/errors';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { DeliveryStep } from './DeliveryStep';
import { EvidenceHeader } from './EvidenceHeader';
import { exportEvidence } from './evidenceThunks';

/** Starts the export when it mounts, and cancels it when it unmounts. */
export function ExportStep({ onClose }: { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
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
        footer={<Button variant="primary" label={t('Try again')} onPress={zip.retryLoad} />}
      >
        <Notice
          tone="danger"
          title={t('The ZIP could not be created')}
          message={getUserMessage(zip.error, t('The job is not affected. Try again.'))}
        />
      </Screen>
    );
  }
  return (
    <Screen header={<EvidenceHeader />} footer={<Button label={t('Cancel')} onPress={onClose} />}>
      <EmptyState
        icon={FileArchive}
        title={t('Keep this screen open')}
        message={t('A job with hundreds of photos takes a few minutes.')}
      />
      <TaskProgressBar label={t('Creating the ZIP')} fraction={fraction} />
    </Screen>
  );
}
