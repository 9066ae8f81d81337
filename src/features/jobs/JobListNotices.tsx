import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TaskProgressBar } from '../../common/async/TaskProgressBar';
import { getJobUrl } from '../../common/navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIndexRepair, selectUnreadableJobIds } from '../../store/jobListSlice';
import { launchApp } from '../../store/launchThunks';
import { Button } from '../../ui/Button';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';

/** Says when the list may be missing jobs. */
export function JobListNotices(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const indexRepair = useAppSelector(selectIndexRepair);
  const unreadableJobIds = useAppSelector(selectUnreadableJobIds);
  const [firstUnreadableJobId] = unreadableJobIds;
  return (
    <>
      {indexRepair.status === 'running' && indexRepair.fraction > 0 && (
        <TaskProgressBar label={t('Rebuilding the job list')} fraction={indexRepair.fraction} />
      )}
      {indexRepair.status === 'failed' && (
        <Notice
          tone="danger"
          message={t('The list could not be checked against your jobs, so it may be incomplete.')}
        >
          <Button label={t('Try again')} onPress={() => void dispatch(launchApp())} />
        </Notice>
      )}
      {firstUnreadableJobId !== undefined && (
        <Notice
          tone="danger"
          title={t(
            '{count, plural, one {# job could not be read} other {# jobs could not be read}}',
            { count: unreadableJobIds.length },
          )}
          message={t('Nothing was deleted, and your other jobs are not affected.')}
        >
          <Button
            label={t('See what to do')}
            onPress={() => router.navigate(getJobUrl(firstUnreadableJobId))}
          />
        </Notice>
      )}
    </>
  );
}
