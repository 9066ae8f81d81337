import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { formatPendingJobs, isBackupOverdue } from '../../domain/backup/backupStatus';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { useBackupStatus } from './useBackupStatus';
import { useForegroundTimeMs } from './useForegroundTimeMs';

/** Counts the jobs and photos that no backup holds, and warns once a backup is overdue. */
export function BackupReminder(): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const timeMs = useForegroundTimeMs();
  const { status } = useBackupStatus();
  if (!status || status.pendingJobs.length === 0) return null;

  const { pendingJobs, backupSet } = status;
  const isOverdue = isBackupOverdue(pendingJobs, backupSet?.completedAtMs ?? null, timeMs);
  return (
    <NavigationRow
      icon={isOverdue ? TriangleAlert : Archive}
      color={isOverdue ? 'danger' : 'textSecondary'}
      label={isOverdue ? t('Time to back up') : t('Not backed up')}
      detail={formatPendingJobs(pendingJobs, locale)}
      onPress={() => router.navigate('/settings/backup')}
    />
  );
}
