import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectJobSummaries } from '../../store/jobListSlice';
import { Button } from '../../ui/Button';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { useBackupStatus } from './useBackupStatus';

interface JobBackupNoticeProps {
  jobId: string;
  onBackUp: () => void;
}

/** Says whether a job that is about to be deleted is backed up. */
export function JobBackupNotice({ jobId, onBackUp }: JobBackupNoticeProps): ReactNode {
  const t = useTranslator();
  const { status, retryLoad } = useBackupStatus();
  const isListed = useAppSelector((state) =>
    selectJobSummaries(state).some(({ id }) => id === jobId),
  );
  if (!status && !retryLoad) return null;
  if (!status || !isListed) {
    return (
      <Notice
        tone="warning"
        message={t('This phone cannot tell whether the job is in a backup.')}
      />
    );
  }

  const pendingJob = status.pendingJobs.find(({ id }) => id === jobId);
  if (!pendingJob) {
    return (
      <Notice
        tone="success"
        title={t('This job is backed up')}
        message={t('You can bring it back from your backup files by choosing it in a restore.')}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title={t('This job is not fully backed up')}
      message={t(
        '{count, plural, =0 {Its latest changes are} one {# photo and its latest changes are} other {# photos and its latest changes are}} in no backup yet.',
        { count: pendingJob.photoCount },
      )}
    >
      <Button variant="primary" label={t('Back up first')} onPress={onBackUp} />
    </Notice>
  );
}
