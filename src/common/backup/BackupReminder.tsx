import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { type ReactNode, useMemo } from 'react';

import { isBackupOverdue } from '../../domain/backup/backupCoverage';
import { useAppSelector } from '../../store/hooks';
import { selectJobSummaries } from '../../store/jobListSlice';
import { selectSettings } from '../../store/sessionSlice';
import { NavigationRow } from '../../ui/NavigationRow';
import { useForegroundTimeMs } from './useForegroundTimeMs';

/** Renders nothing until signed work has gone a week without a backup. */
export function BackupReminder(): ReactNode {
  const summaries = useAppSelector(selectJobSummaries);
  const { lastBackupAtUtc } = useAppSelector(selectSettings);
  const timeMs = useForegroundTimeMs();
  const isOverdue = useMemo(
    () => isBackupOverdue(summaries, lastBackupAtUtc, timeMs),
    [summaries, lastBackupAtUtc, timeMs],
  );
  return (
    isOverdue && (
      <NavigationRow
        icon={Archive}
        label="Time to back up"
        detail="Signed work has gone a week without a backup."
        onPress={() => router.navigate('/settings/backup')}
      />
    )
  );
}
