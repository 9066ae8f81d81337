import { round } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';

import { CancelledError } from '../../storage/backup/backupErrors';
import type { BackupStage, ProgressMonitor } from '../../storage/backup/progressMonitor';

interface MonitoredTask {
  /** Null while no task is running. */
  stage: BackupStage | null;
  fraction: number;
  /** Also resolves when `task` is cancelled. */
  runTask: (task: (monitor: ProgressMonitor) => Promise<void>) => Promise<void>;
  cancelTask: () => void;
}

/** Follows a backup or a restore, and cancels it when the component unmounts. */
export function useProgressMonitor(): MonitoredTask {
  const [stage, setStage] = useState<BackupStage | null>(null);
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Rounding limits a stage to 100 renders. */
  function onProgress(currentStage: BackupStage, exactFraction: number): void {
    setStage(currentStage);
    setFraction(round(exactFraction, 2));
  }

  async function runTask(task: (monitor: ProgressMonitor) => Promise<void>): Promise<void> {
    controllerRef.current = new AbortController();
    onProgress('preparing', 0);
    try {
      await task({ signal: controllerRef.current.signal, onProgress });
    } catch (error) {
      if (!(error instanceof CancelledError)) throw error;
    } finally {
      setStage(null);
    }
  }

  return { stage, fraction, runTask, cancelTask: () => controllerRef.current?.abort() };
}
