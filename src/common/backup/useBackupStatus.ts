import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';
import type { BackupStatus } from '../../domain/backup/backupStatus';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectJobSummaries } from '../../store/jobListSlice';
import { useAsyncValue } from '../async/useAsyncValue';
import { loadBackupStatus } from './backupStatusThunks';

interface LoadedBackupStatus {
  /** Null until the first load, and after a failed one. A reload keeps the previous value. */
  status: BackupStatus | null;
  /** Null unless the last load failed. */
  retryLoad: (() => void) | null;
}

/** Loads what is in no backup, again whenever the screen regains focus or a job changes under it. */
export function useBackupStatus(): LoadedBackupStatus {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const summaries = useAppSelector((state) => (isFocused ? selectJobSummaries(state) : null));
  const [status, setStatus] = useState<BackupStatus | null>(null);
  const result = useAsyncValue(
    useCallback(
      async () => summaries && dispatch(loadBackupStatus(summaries)),
      [dispatch, summaries],
    ),
  );
  if (result.status === 'failed') return { status: null, retryLoad: result.retryLoad };
  if (result.status === 'loaded' && result.value && result.value !== status) {
    setStatus(result.value);
  }
  return { status, retryLoad: null };
}
