import { countBy } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import {
  describeRestoredJobs,
  isRestoreIncomplete,
  type JobOutcome,
  type RestoreReport,
} from '../../domain/backup/restoreReport';
import { defineMessage, type Message, type Translator } from '../../domain/text/translation';
import { formatLocalTime } from '../../domain/time';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectSession } from '../../store/sessionSlice';
import { Button } from '../../ui/Button';
import { DetailList } from '../../ui/DetailList';
import { Header } from '../../ui/Header';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import type { Tone } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ReportList } from './ReportList';
import { RestoreNotices } from './RestoreNotices';

const OUTCOME_LABELS: Record<JobOutcome, Message> = {
  added: defineMessage('Jobs added'),
  merged: defineMessage('Jobs merged'),
  repaired: defineMessage('Jobs repaired'),
  unrepaired: defineMessage('Jobs without their last change'),
  unchanged: defineMessage('Jobs already here'),
  damaged: defineMessage('Jobs damaged'),
  missing: defineMessage('Jobs in a missing part'),
  deleted: defineMessage('Jobs left deleted'),
};

function FinishButton(): ReactNode {
  const t = useTranslator();
  const { status } = useAppSelector(selectSession);
  if (status === 'ready') {
    return <Button variant="primary" label={t('See jobs')} onPress={() => router.dismissTo('/')} />;
  }
  const nextUrl = status === 'needsPermissions' ? '/permissions' : '/setup';
  return (
    <Button variant="primary" label={t('Continue')} onPress={() => router.dismissTo(nextUrl)} />
  );
}

function describeResult(report: RestoreReport, t: Translator): { title: string; tone: Tone } {
  if (isRestoreIncomplete(report)) {
    return { title: t('Not everything was restored'), tone: 'warning' };
  }
  // The missing parts may have been restored earlier.
  return report.missingPartNumbers.length + report.otherPassphrasePartCount > 0
    ? { title: t('Part of a backup was restored'), tone: 'info' }
    : { title: t('Restore finished'), tone: 'success' };
}

function ResultNotice({ report }: { report: RestoreReport }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { clock } = useServices();
  const { backupCreatedAtUtc: timeUtc } = report;
  const { title, tone } = describeResult(report, t);
  const time =
    timeUtc && formatLocalTime(timeUtc, clock.getUtcOffsetMinutes(Date.parse(timeUtc)), locale);
  useAnnouncement(title);
  return (
    <Notice
      tone={tone}
      title={title}
      message={
        time ? t('From a backup of {time}.', { time }) : t('The date of this backup is not known.')
      }
    />
  );
}

interface RestoreReportStepProps {
  report: RestoreReport;
  onRestoreMore: () => void;
}

export function RestoreReportStep({ report, onRestoreMore }: RestoreReportStepProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const items = useMemo(() => describeRestoredJobs(report.jobs, locale), [report, locale]);
  const totals = Object.entries(countBy(report.jobs, ({ outcome }) => outcome)).map(
    ([outcome, count]) => ({
      label: t(OUTCOME_LABELS[outcome as JobOutcome]),
      value: String(count),
    }),
  );
  const footer = (
    <>
      <FinishButton />
      <Button variant="tertiary" label={t('Restore more')} onPress={onRestoreMore} />
    </>
  );
  return (
    <Screen isScrollable={false} header={<Header title={t('Restore a backup')} />} footer={footer}>
      <ReportList items={items}>
        <ResultNotice report={report} />
        <RestoreNotices report={report} />
        <DetailList details={totals} />
      </ReportList>
    </Screen>
  );
}
