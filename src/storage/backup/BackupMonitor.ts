import { sumBy } from 'es-toolkit';
import { createStageMonitor, type TaskMonitor } from '../../services/TaskMonitor';
import type { OpenedPart } from './openPart';

export type BackupStage = 'preparing' | 'writing' | 'validating' | 'restoring';

/** Observes a backup or a restore, whose progress runs from 0 to 1 in each stage. */
export interface BackupMonitor extends TaskMonitor {
  onStage: (stage: BackupStage) => void;
}

/** Reports that `stage` begins, and returns the monitor for its progress. */
export function startStage(monitor: BackupMonitor | undefined, stage: BackupStage): TaskMonitor {
  monitor?.onStage(stage);
  monitor?.onProgress?.(0);
  return monitor ?? {};
}

/** Gives each part a share of `monitor` in proportion to its size. */
export function assignPartMonitors(
  parts: readonly OpenedPart[],
  monitor: TaskMonitor,
): [OpenedPart, TaskMonitor][] {
  const totalByteCount = sumBy(parts, ({ source }) => source.byteCount);
  let endFraction = 0;
  return parts.map((part) => {
    const startFraction = endFraction;
    endFraction += part.source.byteCount / totalByteCount;
    return [part, createStageMonitor(monitor, startFraction, endFraction)];
  });
}
