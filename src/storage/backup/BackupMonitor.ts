import { reportProgress, type TaskMonitor } from '../../services/TaskMonitor';

export type BackupStage = 'preparing' | 'writing' | 'validating' | 'restoring';

/** Observes a backup or a restore, whose progress runs from 0 to 1 in each stage. */
export interface BackupMonitor extends TaskMonitor {
  onStage: (stage: BackupStage) => void;
}

export function reportStageProgress(
  monitor: BackupMonitor | undefined,
  stage: BackupStage,
  fraction: number,
): Promise<void> {
  monitor?.onStage(stage);
  return reportProgress(monitor ?? {}, fraction);
}
