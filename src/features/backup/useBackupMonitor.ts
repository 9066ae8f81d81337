import { useState } from 'react';

import { useTaskMonitor } from '../../common/async/useTaskMonitor';
import { CancelledError } from '../../services/TaskMonitor';
import type { BackupMonitor, BackupStage } from '../../storage/backup/BackupMonitor';

interface BackupProgress {
  /** Null while no task is running. */
  stage: BackupStage | null;
  fraction: number;
  /** Also resolves when `task` is cancelled. */
  runTask: (task: (monitor: Required<BackupMonitor>) => Promise<void>) => Promise<void>;
  cancelTask: () => void;
}

export function useBackupMonitor(): BackupProgress {
  const [stage, setStage] = useState<BackupStage | null>(null);
  const { fraction, createMonitor, cancelTask } = useTaskMonitor();

  async function runTask(task: (monitor: Required<BackupMonitor>) => Promise<void>): Promise<void> {
    setStage('preparing');
    try {
      await task({ ...createMonitor(), onStage: setStage });
    } catch (error) {
      if (!(error instanceof CancelledError)) throw error;
    } finally {
      setStage(null);
    }
  }

  return { stage, fraction, runTask, cancelTask };
}
