import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { useAsyncValue } from '../../common/async/useAsyncValue';
import { PositionProvider } from '../../common/camera/PositionProvider';
import { JobRecordContext } from '../../common/job/JobRecordContext';
import { navigateBack } from '../../common/navigation/routes';
import { STACK_OPTIONS } from '../../common/navigation/stackOptions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadJobRecord } from '../../store/jobRecordThunks';
import { selectLoadedJob } from '../../store/loadedJobsSlice';
import { Header } from '../../ui/Header';
import { LoadingState } from '../../ui/LoadingState';
import { useTranslator } from '../../ui/LocaleContext';
import { Screen } from '../../ui/Screen';
import { JobErrorScreen } from './JobErrorScreen';

/** Loads the job once for all of its screens, and starts GPS before the camera needs it. */
export function JobLayout(): ReactNode {
  const t = useTranslator();
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const dispatch = useAppDispatch();
  const load = useAsyncValue(useCallback(() => dispatch(loadJobRecord(jobId)), [dispatch, jobId]));
  const record = useAppSelector((state) => selectLoadedJob(state, jobId)?.record);

  if (record) {
    return (
      <JobRecordContext key={jobId} value={record}>
        <PositionProvider>
          <Stack screenOptions={STACK_OPTIONS} />
        </PositionProvider>
      </JobRecordContext>
    );
  }
  if (load.status === 'failed') {
    return <JobErrorScreen jobId={jobId} error={load.error} onRetry={load.retryLoad} />;
  }
  return (
    <Screen header={<Header title={t('Job')} onBack={navigateBack} />}>
      <LoadingState message={t('Opening the job…')} />
    </Screen>
  );
}
