import { type BackupStatus, formatPendingJobs } from '../../domain/backup/backupStatus';
import { formatDate, formatIsoTime, getLocalDate } from '../../domain/time';
import { useServices } from '../../services/ServicesContext';
import type { Detail } from '../../ui/DetailList';
import { useLocale, useTranslator } from '../../ui/LocaleContext';

/** Returns the rows that say what is in no backup and when the last one ended. */
export function useBackupDetails({ backupSet, pendingJobs }: BackupStatus): Detail[] {
  const t = useTranslator();
  const locale = useLocale();
  const { clock } = useServices();
  const completedAtMs = backupSet?.completedAtMs ?? null;
  const lastDate =
    completedAtMs === null
      ? null
      : getLocalDate(formatIsoTime(completedAtMs), clock.getUtcOffsetMinutes(completedAtMs));
  return [
    pendingJobs.length > 0
      ? {
          label: t('Not backed up'),
          value: formatPendingJobs(pendingJobs, locale),
          isWarning: true,
        }
      : { label: t('Backed up'), value: t('Every job') },
    {
      label: t('Last backup'),
      value: lastDate === null ? t('None yet') : formatDate(lastDate, locale),
    },
  ];
}
