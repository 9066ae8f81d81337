import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo, useState } from 'react';

import { BackupReminder } from '../../common/backup/BackupReminder';
import { UnfinishedRestoreNotice } from '../../common/backup/UnfinishedRestoreNotice';
import { filterJobs, type JobFilter } from '../../domain/job/jobSearch';
import { useAppSelector } from '../../store/hooks';
import {
  selectIndexRepair,
  selectJobSummaries,
  selectUnreadableJobIds,
} from '../../store/jobListSlice';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { LoadingState } from '../../ui/LoadingState';
import { useTranslator } from '../../ui/LocaleContext';
import { Screen } from '../../ui/Screen';
import { FirstJobGuide } from './FirstJobGuide';
import { JobCard } from './JobCard';
import { JobFilterControls } from './JobFilterControls';
import { JobListHeader } from './JobListHeader';
import { JobListNotices } from './JobListNotices';

const EMPTY_FILTER: JobFilter = { query: '', status: 'all' };

interface EmptyJobListProps {
  hasJobs: boolean;
  filter: JobFilter;
}

function EmptyJobList({ hasJobs, filter }: EmptyJobListProps): ReactNode {
  const t = useTranslator();
  const indexRepair = useAppSelector(selectIndexRepair);
  const hasUnreadableJobs = useAppSelector(selectUnreadableJobIds).length > 0;
  if (indexRepair.status === 'running') {
    return <LoadingState message={t('Looking for your jobs…')} />;
  }
  if (hasJobs && isEqual(filter, EMPTY_FILTER)) {
    return (
      <EmptyState
        icon={Archive}
        title={t('All your jobs are archived')}
        message={t('Search finds them, and so does the Archived filter.')}
      />
    );
  }
  if (hasJobs) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('No matching jobs')}
        message={t('Try fewer words, or another filter.')}
      />
    );
  }
  // JobListNotices explains these two states, in which jobs exist or may exist.
  if (hasUnreadableJobs || indexRepair.status === 'failed') return null;
  return <FirstJobGuide />;
}

interface HiddenMatchesButtonProps {
  filter: JobFilter;
  shownCount: number;
  onChange: (filter: JobFilter) => void;
}

/** Offers the jobs that match the query but are outside the chosen category. */
function HiddenMatchesButton({
  filter,
  shownCount,
  onChange,
}: HiddenMatchesButtonProps): ReactNode {
  const t = useTranslator();
  const summaries = useAppSelector(selectJobSummaries);
  if (filter.status === 'all' || filter.query.trim() === '') return null;

  const queryFilter: JobFilter = { ...filter, status: 'all' };
  const count = filterJobs(summaries, queryFilter).length - shownCount;
  if (count <= 0) return null;
  return (
    <Button
      label={t(
        '{count, plural, one {Show # match outside this filter} other {Show # matches outside this filter}}',
        { count },
      )}
      onPress={() => onChange(queryFilter)}
    />
  );
}

export function JobListScreen(): ReactNode {
  const summaries = useAppSelector(selectJobSummaries);
  const t = useTranslator();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [listKey, setListKey] = useState(0);
  const matchingSummaries = useMemo(() => filterJobs(summaries, filter), [summaries, filter]);
  const hasJobs = summaries.length > 0;

  function openNewJob(): void {
    // The filter or the scroll position could hide the new job.
    setFilter(EMPTY_FILTER);
    setListKey(listKey + 1);
    router.navigate('/jobs/new');
  }

  const listHeader = (
    <>
      <JobListNotices />
      <UnfinishedRestoreNotice />
      <BackupReminder />
      {hasJobs && <JobFilterControls summaries={summaries} filter={filter} onChange={setFilter} />}
      <HiddenMatchesButton
        filter={filter}
        shownCount={matchingSummaries.length}
        onChange={setFilter}
      />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<JobListHeader />}
      footer={<Button variant="primary" icon={Plus} label={t('New Job')} onPress={openNewJob} />}
    >
      <List
        key={listKey}
        items={matchingSummaries}
        getKey={({ id }) => id}
        renderItem={(summary) => <JobCard summary={summary} />}
        header={listHeader}
        emptyState={<EmptyJobList hasJobs={hasJobs} filter={filter} />}
      />
    </Screen>
  );
}
