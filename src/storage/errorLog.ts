import { isEqual, Mutex, partition, sumBy } from 'es-toolkit';

import { redactError } from '../domain/redactError';
import type { Services } from '../services/Services';
import { CancelledError } from '../services/TaskMonitor';

/** The log is not encrypted: it holds no user data, and has to work when the keys do not. */
const ERROR_LOG_KEY = 'error-log';
const MAX_ENTRY_COUNT = 30;

type LogServices = Pick<Services, 'keyValueStore' | 'clock'>;

export type ErrorSource =
  'action' | 'cleanup' | 'launch' | 'load' | 'lock' | 'read' | 'render' | 'uncaught';

export interface ErrorLogEntry {
  source: ErrorSource;
  lines: string[];
  occurrenceCount: number;
  lastTimeUtc: string;
}

const logMutex = new Mutex();

/** Resolves the entries, newest first. */
export async function readErrorLog({ keyValueStore }: LogServices): Promise<ErrorLogEntry[]> {
  return JSON.parse((await keyValueStore.getItem(ERROR_LOG_KEY)) ?? '[]') as ErrorLogEntry[];
}

async function addEntry(
  services: LogServices,
  source: ErrorSource,
  lines: string[],
): Promise<void> {
  // An unreadable log is replaced, because it would otherwise block every later entry.
  const entries = await readErrorLog(services).catch((): ErrorLogEntry[] => []);
  const [equalEntries, otherEntries] = partition(
    entries,
    (entry) => entry.source === source && isEqual(entry.lines, lines),
  );
  const newEntry: ErrorLogEntry = {
    source,
    lines,
    occurrenceCount: sumBy(equalEntries, (entry) => entry.occurrenceCount) + 1,
    lastTimeUtc: services.clock.getCurrentTime().timeUtc,
  };
  const newEntries = [newEntry, ...otherEntries].slice(0, MAX_ENTRY_COUNT);
  await services.keyValueStore.setItem(ERROR_LOG_KEY, JSON.stringify(newEntries));
}

/** Records `error` in redacted form, unless it is a cancellation. Never rejects. */
export async function logError(
  services: LogServices,
  source: ErrorSource,
  error: unknown,
): Promise<void> {
  if (error instanceof CancelledError) return;
  await logMutex.acquire();
  try {
    await addEntry(services, source, redactError(error));
  } catch {
    // A failure of the log itself has nowhere to be recorded.
  } finally {
    logMutex.release();
  }
}

/**
 * Returns the rejection handler for cleanup and index updates. Launch detects what they left undone
 * and repeats it, so their failure is logged and does not fail a save that is already committed.
 */
export function createCleanupErrorHandler(
  services: LogServices,
): (error: unknown) => Promise<void> {
  return (error) => logError(services, 'cleanup', error);
}
