import type { ReactNode } from 'react';
import { navigateBack } from '../../common/navigation/routes';
import { type BackupReport, describeOmittedJob } from '../../domain/backup/backupReport';
import { formatByteCount } from '../../domain/text/byteCountText';
import { Button } from '../../ui/Button';
import { DetailList } from '../../ui/DetailList';
import { Header } from '../../ui/Header';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ReportList } from './ReportList';

interface ExportReportStepProps {
  title: string;
  result: { title: string; message: string };
  report: BackupReport;
}

/** Ends a backup or a transfer. */
export function ExportReportStep({ title, result, report }: ExportReportStepProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { partCount, jobCount, byteCount, missingPartCount, omittedJobs } = report;
  useAnnouncement(result.title);
  return (
    <Screen
      isScrollable={false}
      header={<Header title={title} />}
      footer={<Button variant="primary" label={t('Done')} onPress={navigateBack} />}
    >
      <ReportList items={omittedJobs.map((job) => describeOmittedJob(job, locale))}>
        <Notice tone={omittedJobs.length > 0 ? 'warning' : 'success'} {...result} />
        {partCount > 0 && (
          <DetailList
            details={[
              { label: t('Jobs'), value: String(jobCount) },
              { label: t('New files'), value: String(partCount) },
              { label: t('Size'), value: formatByteCount(byteCount) },
            ]}
          />
        )}
        {missingPartCount > 0 && (
          <Notice
            tone="warning"
            title={t(
              '{count, plural, one {# earlier file is} other {# earlier files are}} not in the folder',
              { count: missingPartCount },
            )}
            message={t(
              'Whatever is still on this phone was copied again. Keep all the backup files together.',
            )}
          />
        )}
        {omittedJobs.length > 0 && (
          <Notice
            tone="danger"
            title={t('Some items could not be read')}
            message={t(
              'What is listed below was left out. Keep your older backups: restoring one can repair it.',
            )}
          />
        )}
      </ReportList>
    </Screen>
  );
}
