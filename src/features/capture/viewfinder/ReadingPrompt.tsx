import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { useClockSelector } from '../../../common/async/useClockSelector';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getJobUrl } from '../../../common/navigation/routes';
import { findCurrentReading } from '../../../domain/reading/reading';
import { useAppDispatch } from '../../../store/hooks';
import { updateJob } from '../../../store/jobThunks';
import { useTranslator } from '../../../ui/LocaleContext';
import { CapturePrompt } from './CapturePrompt';

/** Offers to log a reading while the job has no current one, until it is dismissed for the job. */
export function ReadingPrompt(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { job, readings } = useJobRecord();
  const reading = useClockSelector((timeMs) => findCurrentReading(readings, timeMs));
  const dismissal = useAsyncAction(() =>
    dispatch(updateJob(job.id, { isReadingPromptDismissed: true })),
  );

  if (reading || job.isReadingPromptDismissed) return null;
  return (
    <CapturePrompt
      message={t('No current reading')}
      action={{
        label: t('Add reading'),
        onPress: () => router.navigate(getJobUrl(job.id, 'readings/new')),
      }}
      dismissLabel={t('Stop asking for readings on this job')}
      errorMessage={dismissal.errorMessage}
      onDismiss={dismissal.runAction}
    />
  );
}
