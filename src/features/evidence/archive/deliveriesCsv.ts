import type { JobRecord } from '../../../domain/job/jobRecord';
import { formatDecimalAmount } from '../../../domain/money/money';
import { formatCsv } from '../../../domain/text/csv';
import { getContentPath } from './archivePaths';

export function formatDeliveriesCsv({ job, deliveries }: JobRecord): string {
  return formatCsv(deliveries, {
    'Sent (UTC)': ({ sentAtUtc }) => sentAtUtc,
    'UTC offset (minutes)': ({ utcOffsetMinutes }) => utcOffsetMinutes,
    Purpose: ({ purpose }) => purpose,
    Route: ({ route }) => route,
    'Confirmed by the phone': ({ isConfirmed }) => isConfirmed,
    Currency: () => job.currency,
    Total: ({ totalMinor }) =>
      totalMinor === null ? null : formatDecimalAmount(totalMinor, job.currency),
    'Content files': ({ contentHashes }) => contentHashes.map(getContentPath).join(' '),
  });
}
