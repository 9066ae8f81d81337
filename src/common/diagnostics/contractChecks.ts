import { withTimeout } from 'es-toolkit';

import type { Services } from '../../services/Services';
import { reportProgress, type TaskMonitor } from '../../services/TaskMonitor';
import { CRYPTO_CHECKS } from './checks/cryptoChecks';
import { ENGINE_CHECKS } from './checks/engineChecks';
import { RENDERING_CHECKS } from './checks/renderingChecks';
import { STORAGE_CHECKS } from './checks/storageChecks';
import { SYSTEM_CHECKS } from './checks/systemChecks';

/** Longer than all of the printer's attempts together. */
const CHECK_TIMEOUT_MS = 120_000;

/** CI runs these against each set of stand-ins, and Diagnostics against the phone's adapters. */
export const CONTRACT_CHECKS = {
  ...CRYPTO_CHECKS,
  ...STORAGE_CHECKS,
  ...RENDERING_CHECKS,
  ...ENGINE_CHECKS,
  ...SYSTEM_CHECKS,
};

export type CheckName = keyof typeof CONTRACT_CHECKS;

export const CHECK_NAMES = Object.keys(CONTRACT_CHECKS) as CheckName[];

export interface CheckResult {
  checkName: CheckName;
  hasPassed: boolean;
  /** What the check observed, or its whole error, which cannot hold user data. */
  detail: string;
  durationMs: number;
}

/** Never rejects. */
export async function runContractCheck(
  services: Services,
  checkName: CheckName,
): Promise<CheckResult> {
  const startTimeMs = performance.now();
  const outcome = await withTimeout(
    async () => CONTRACT_CHECKS[checkName].runCheck(services),
    CHECK_TIMEOUT_MS,
  ).then(
    (observation) => ({ hasPassed: true, detail: observation ?? '' }),
    (error: unknown) => ({ hasPassed: false, detail: String(error) }),
  );
  return { checkName, ...outcome, durationMs: Math.round(performance.now() - startTimeMs) };
}

/** Runs every check, one at a time. A failure does not stop the others. */
export async function runContractChecks(
  services: Services,
  monitor: TaskMonitor = {},
): Promise<CheckResult[]> {
  const results: CheckResult[] = [];
  for (const checkName of CHECK_NAMES) {
    await reportProgress(monitor, results.length / CHECK_NAMES.length);
    results.push(await runContractCheck(services, checkName));
  }
  return results;
}
