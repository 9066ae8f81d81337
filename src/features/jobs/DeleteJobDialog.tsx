import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmActionDialog } from '../../common/async/ConfirmActionDialog';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import type { JobRecord } from '../../domain/job/jobRecord';
import { formatCount } from '../../domain/text/countText';
import { useAppDispatch } from '../../store/hooks';
import { deleteJob } from '../../store/jobThunks';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

interface DeleteJobDialogProps {
  jobId: string;
  /** Null when the record is unreadable. */
  record: JobRecord | null;
  onCancel: () => void;
}

function describeDeletion(record: JobRecord | null): string {
  if (!record) return 'This permanently deletes the job with all its photos and documents.';
  const counts = {
    photo: record.photos.length,
    reading: record.readings.length,
    'change order': record.changeOrders.length,
    signature: record.signatures.length,
    certificate: record.certificates.length,
  };
  const contents = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  return contents.length > 0
    ? `This permanently deletes the job and everything in it: ${contents.join(', ')}.`
    : 'This permanently deletes the job.';
}

export function DeleteJobDialog({ jobId, record, onCancel }: DeleteJobDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const deletion = useAsyncAction(async () => {
    await dispatch(deleteJob(jobId));
    router.dismissTo('/');
  }, 'The job could not be deleted. Try again.');

  function openBackup(): void {
    onCancel();
    router.navigate('/settings/backup');
  }

  return (
    <ConfirmActionDialog
      title="Delete this job?"
      message={describeDeletion(record)}
      confirmLabel="Delete permanently"
      action={deletion}
      onCancel={onCancel}
    >
      {record && record.signatures.length > 0 && (
        <Notice
          tone="warning"
          title="This job has signed work"
          message="Without it, this phone can no longer show what the client signed or verify its certificates."
        >
          <Button variant="primary" label="Back up first" onPress={openBackup} />
        </Notice>
      )}
    </ConfirmActionDialog>
  );
}
