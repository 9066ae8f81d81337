import { compact } from 'es-toolkit';
import { APP_NAME } from '../../domain/appName';
import { formatUtcTime } from '../../domain/time';
import type { Services } from '../../services/Services';
import type { TaskMonitor } from '../../services/TaskMonitor';
import { type ErrorLogEntry, readErrorLog } from '../../storage/errorLog';
import { type CheckResult, runContractChecks } from './contractChecks';

export interface DiagnosticsReport {
  versionText: string;
  timeUtc: string;
  results: CheckResult[];
  /** Null when the log is unreadable. */
  logEntries: ErrorLogEntry[] | null;
}

export async function createDiagnosticsReport(
  services: Services,
  monitor?: TaskMonitor,
): Promise<DiagnosticsReport> {
  return {
    versionText: services.system.getVersionText(),
    timeUtc: services.clock.getCurrentTime().timeUtc,
    results: await runContractChecks(services, monitor),
    logEntries: await readErrorLog(services).catch(() => null),
  };
}

function formatResult({ checkName, hasPassed, detail, durationMs }: CheckResult): string {
  const detailLines = compact(detail.split('\n')).map((line) => `  ${line}`);
  return [`${hasPassed ? 'PASS' : 'FAIL'} ${checkName} (${durationMs} ms)`, ...detailLines].join(
    '\n',
  );
}

export function formatLogEntry({
  lastTimeUtc,
  source,
  occurrenceCount,
  lines,
}: ErrorLogEntry): string {
  return [`${formatUtcTime(lastTimeUtc)} ${source} ×${occurrenceCount}`, ...lines].join('\n');
}

/** The report is for the app's developers, so it is not translated. */
function formatReport({ versionText, timeUtc, results, logEntries }: DiagnosticsReport): string {
  return [
    `${APP_NAME} ${versionText}\n${formatUtcTime(timeUtc)}`,
    results.map(formatResult).join('\n'),
    `Error log entries: ${logEntries?.length ?? 'unreadable'}`,
    ...(logEntries ?? []).map(formatLogEntry),
  ].join('\n\n');
}

/** Shares text rather than a file, because the file system may be what is failing. */
export function shareDiagnosticsReport(
  { system }: Services,
  report: DiagnosticsReport,
): Promise<void> {
  return system.shareText(formatReport(report));
}
