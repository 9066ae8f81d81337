import { defineMessage, getTranslator } from '../text/translation';
import { describeMissingItem, type MissingItem } from './missingItems';

/** What a backup could not read of one job. */
export interface OmittedJob {
  id: string;
  /** Null when the job has neither a readable record nor a summary. */
  clientName: string | null;
  /** "fallback" when only an older revision is readable. */
  recordStatus: 'intact' | 'fallback' | 'unreadable';
  missingItems: MissingItem[];
}

export interface BackupReport {
  partCount: number;
  jobCount: number;
  byteCount: number;
  /** Earlier parts that the destination turned out to lack. */
  missingPartCount: number;
  omittedJobs: OmittedJob[];
}

/** One job in a backup's or a restore's report, in the user's words. */
export interface ReportItem {
  id: string;
  jobName: string;
  lines: string[];
}

export function formatReportedJobName(
  { id, clientName }: Pick<OmittedJob, 'id' | 'clientName'>,
  locale: string,
): string {
  const t = getTranslator(locale);
  return clientName ?? t('Job {code}', { code: id.slice(0, 8).toUpperCase() });
}

const RECORD_STATUS_MESSAGES = {
  intact: [],
  fallback: [defineMessage('The latest change')],
  unreadable: [defineMessage('The whole job')],
};

export function describeOmittedJob(job: OmittedJob, locale: string): ReportItem {
  const t = getTranslator(locale);
  return {
    id: job.id,
    jobName: formatReportedJobName(job, locale),
    lines: [
      ...RECORD_STATUS_MESSAGES[job.recordStatus].map((message) => t(message)),
      ...job.missingItems.map((item) => describeMissingItem(item, locale)),
    ],
  };
}
