import { yieldToUi } from '../../services/yieldToUi';
import { CancelledError } from './backupErrors';

export type BackupStage = 'preparing' | 'writing' | 'validating' | 'restoring';

/** Observes and cancels a backup or a restore. */
export interface ProgressMonitor {
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1 in each stage. */
  onProgress: (stage: BackupStage, fraction: number) => void;
}

/** Lets the UI run between two entries. Rejects once the monitor's signal is aborted. */
export async function reportProgress(
  monitor: ProgressMonitor | undefined,
  stage: BackupStage,
  fraction: number,
): Promise<void> {
  monitor?.onProgress(stage, Math.min(fraction, 1));
  await yieldToUi();
  if (monitor?.signal.aborted) throw new CancelledError(`signal was aborted in stage ${stage}`);
}
