import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo, useState } from 'react';

import { BackupReminder } from '../../common/backup/BackupReminder';
import { JOB_STATUS_LABELS } from '../../domain/job/job';
import { filterJobs, type JobFilter } from '../../domain/job/jobSearch';
import { useAppSelector } from '../../store/hooks';
import {
  selectIndexRepair,
  selectJobSummaries,
  selectUnreadableJobIds,
} from '../../store/jobListSlice';
import { Button } from '../../ui/Button';
import { ChoiceGroup, listOptions } from '../../ui/ChoiceGroup';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { LoadingState } from '../../ui/LoadingState';
import { useLocale } from '../../ui/LocaleContext';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { FirstJobGuide } from './FirstJobGuide';
import { JobCard } from './JobCard';
import { JobListHeader } from './JobListHeader';
import { JobListNotices } from './JobListNotices';

const STATUS_OPTIONS = listOptions({ all: 'All', ...JOB_STATUS_LABELS });

function EmptyJobList({ hasJobs }: { hasJobs: boolean }): ReactNode {
  const indexRepair = useAppSelector(selectIndexRepair);
  const hasUnreadableJobs = useAppSelector(selectUnreadableJobIds).length > 0;
  if (indexRepair.status === 'running') return <LoadingState message="Looking for your jobs…" />;
  if (hasJobs) {
    return (
      <EmptyState
        icon={SearchX}
        title="No matching jobs"
        message="Try fewer words, or choose All."
      />
    );
  }
  // JobListNotices explains these two states, in which jobs exist or may exist.
  if (hasUnreadableJobs || indexRepair.status === 'failed') return null;
  return <FirstJobGuide />;
}

export function JobListScreen(): ReactNode {
  const summaries = useAppSelector(selectJobSummaries);
  const locale = useLocale();
  const [filter, setFilter] = useState<JobFilter>({ query: '', status: 'all' });
  const matchingSummaries = useMemo(() => filterJobs(summaries, filter), [summaries, filter]);
  const hasJobs = summaries.length > 0;

  const listHeader = (
    <>
      <JobListNotices />
      <BackupReminder />
      {hasJobs && (
        <>
          <SearchField
            label="Search client or site"
            value={filter.query}
            onChangeText={(query) => setFilter({ ...filter, query })}
          />
          <ChoiceGroup
            accessibilityLabel="Status"
            options={STATUS_OPTIONS}
            value={filter.status}
            onChange={(status) => setFilter({ ...filter, status })}
          />
        </>
      )}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<JobListHeader />}
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label="New Job"
          onPress={() => router.navigate('/jobs/new')}
        />
      }
    >
      <List
        items={matchingSummaries}
        getKey={({ id }) => id}
        renderItem={(summary) => <JobCard summary={summary} locale={locale} />}
        header={listHeader}
        emptyState={<EmptyJobList hasJobs={hasJobs} />}
      />
    </Screen>
  );
}
