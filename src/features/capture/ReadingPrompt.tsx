import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { findCurrentReading } from '../../domain/reading';
import { useAppDispatch } from '../../store/hooks';
import { useAsyncAction } from '../async/useAsyncAction';
import { useJobRecord } from '../jobs/JobRecordContext';
import { updateJob } from '../jobs/jobThunks';
import { getJobUrl } from '../navigation/routes';
import { CapturePrompt } from './CapturePrompt';
import { useClockSelector } from './useClockSelector';

/** Offers to log a reading while the job has no current one, until it is dismissed for the job. */
export function ReadingPrompt(): ReactNode {
  const dispatch = useAppDispatch();
  const { job, readings } = useJobRecord();
  const reading = useClockSelector((timeMs) => findCurrentReading(readings, timeMs));
  const dismissal = useAsyncAction(() =>
    dispatch(updateJob(job.id, { isReadingPromptDismissed: true })),
  );

  if (reading || job.isReadingPromptDismissed) return null;
  return (
    <CapturePrompt
      message="No current reading"
      actionLabel="Add reading"
      dismissLabel="Stop asking for readings on this job"
      errorMessage={dismissal.errorMessage}
      onAction={() => router.navigate(getJobUrl(job.id, 'readings/new'))}
      onDismiss={dismissal.runAction}
    />
  );
}
