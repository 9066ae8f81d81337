import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  describeRestoredJobs,
  type RecordOutcome,
  type RestoredJob,
  type RestoreReport,
} from '../../domain/backup/restoreReport';
import { formatCount } from '../../domain/text/countText';
import { formatDate, formatLocalTime } from '../../domain/time';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectSession } from '../../store/sessionSlice';
import { Button } from '../../ui/Button';
import { type Detail, DetailList } from '../../ui/DetailList';
import { Header } from '../../ui/Header';
import { useLocale } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ReportList } from './ReportList';

const SUCCESS_TITLE = 'Restore finished';

function listTotals(jobs: readonly RestoredJob[]): Detail[] {
  function countJobs(...outcomes: RecordOutcome[]): string {
    return String(jobs.filter(({ outcome }) => outcomes.includes(outcome)).length);
  }
  const repairedFileCount = sumBy(jobs, (job) => job.repairedFileCount);
  return [
    { label: 'Jobs added', value: countJobs('added') },
    { label: 'Jobs already here', value: countJobs('kept', 'keptOlder', 'keptDiverged') },
    { label: 'Jobs repaired', value: countJobs('repaired') },
    { label: 'Photo and PDF files repaired', value: String(repairedFileCount) },
  ];
}

function FinishButton(): ReactNode {
  return useAppSelector(selectSession).status === 'needsPermissions' ? (
    <Button variant="primary" label="Continue" onPress={() => router.replace('/permissions')} />
  ) : (
    <Button variant="primary" label="See jobs" onPress={() => router.dismissTo('/')} />
  );
}

export function RestoreReportStep({ report }: { report: RestoreReport }): ReactNode {
  const { backupCreatedAtUtc, range, jobs, omittedEntryCount } = report;
  const locale = useLocale();
  const utcOffsetMinutes = useServices().clock.getUtcOffsetMinutes(Date.parse(backupCreatedAtUtc));
  const backupTime = formatLocalTime(backupCreatedAtUtc, utcOffsetMinutes, locale);
  useAnnouncement(SUCCESS_TITLE);
  return (
    <Screen
      isScrollable={false}
      header={<Header title="Restore a backup" />}
      footer={<FinishButton />}
    >
      <ReportList items={describeRestoredJobs(jobs)}>
        <Notice
          tone="success"
          title={SUCCESS_TITLE}
          message={`From your backup of ${backupTime}.`}
        />
        <DetailList details={listTotals(jobs)} />
        {range && (
          <Notice
            tone="warning"
            title="This backup has only some jobs"
            message={`It holds those changed from ${formatDate(range.fromDate, locale)} to ${formatDate(range.toDate, locale)}. Restore your older backups too.`}
          />
        )}
        {omittedEntryCount > 0 && (
          <Notice
            tone="warning"
            title={`${formatCount(omittedEntryCount, 'file')} not in this backup`}
            message="Some data was already damaged when it was made. Restoring an older backup too can bring that back."
          />
        )}
      </ReportList>
    </Screen>
  );
}
