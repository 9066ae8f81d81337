import { compact, sortBy } from 'es-toolkit';
import { describeMergeChange, type MergeChange } from '../job/mergeChanges';
import { indexById } from '../job/recordEntries';
import { defineMessage, getTranslator, type Message } from '../text/translation';
import { formatReportedJobName, type ReportItem } from './backupReport';
import { describeMissingItem, type MissingItem } from './missingItems';

/**
 * What a restore did with one job. It is "repaired" when the phone's newest revision was unreadable,
 * "unrepaired" when the backup then added nothing, "damaged" when the backup has no readable copy,
 * "missing" when only a missing part has one, and "deleted" when it was left deleted.
 */
export type JobOutcome =
  'added' | 'merged' | 'repaired' | 'unrepaired' | 'unchanged' | 'damaged' | 'missing' | 'deleted';

export interface RestoredJob {
  id: string;
  clientName: string | null;
  outcome: JobOutcome;
  /** The newest copy in the backup is unreadable, so an older one was used. */
  isNewestCopyDamaged: boolean;
  repairedFileCount: number;
  /** The missing part that holds the job's newest copy. */
  missingPartNumber: number | null;
  changes: MergeChange[];
  /** Absent from the phone, and unreadable in the parts that should hold them. */
  damagedItems: MissingItem[];
  /** Absent from the phone and from the restored parts. */
  missingItems: MissingItem[];
}

/** "absent" when the backup has no signing key, and "kept" when the phone keeps another one. */
export type KeyOutcome = 'absent' | 'same' | 'adopted' | 'kept';

/** Whether the phone now has the backup's signing key. */
export function isOwnBackup(keyOutcome: KeyOutcome): boolean {
  return keyOutcome === 'same' || keyOutcome === 'adopted';
}

export interface RestoreReport {
  /** Null when no manifest is readable. */
  backupCreatedAtUtc: string | null;
  keyOutcome: KeyOutcome;
  hasAdoptedSettings: boolean;
  jobs: RestoredJob[];
  missingPartNumbers: number[];
  unreadablePartCount: number;
  otherPassphrasePartCount: number;
}

const OUTCOME_MESSAGES: Record<JobOutcome, Message | null> = {
  added: defineMessage('Added.'),
  merged: defineMessage("Merged: it now has this phone's work and the backup's."),
  repaired: defineMessage('Repaired: it could not be read on this phone.'),
  unrepaired: defineMessage(
    'Its last change could not be read on this phone, and is not in this backup. Try a newer one.',
  ),
  unchanged: null,
  damaged: defineMessage('Damaged in the backup, so nothing of it was restored.'),
  missing: defineMessage('Not restored.'),
  deleted: defineMessage('You deleted this job, so it was left out. Choose it to bring it back.'),
};

export function createRestoredJob(
  { id, clientName }: Pick<RestoredJob, 'id' | 'clientName'>,
  outcome: JobOutcome,
): RestoredJob {
  return {
    id,
    clientName,
    outcome,
    isNewestCopyDamaged: false,
    repairedFileCount: 0,
    missingPartNumber: null,
    changes: [],
    damagedItems: [],
    missingItems: [],
  };
}

/** Combines the results for one job from two parts. `later` is that of the older part. */
export function combineRestoredJobs(earlier: RestoredJob, later: RestoredJob): RestoredJob {
  if (later.outcome === 'damaged') return earlier;
  if (earlier.outcome === 'damaged') return { ...later, isNewestCopyDamaged: true };
  const hadNoEffect = earlier.outcome === 'unchanged' || earlier.outcome === 'unrepaired';
  return {
    ...later,
    outcome: hadNoEffect ? later.outcome : earlier.outcome,
    isNewestCopyDamaged: earlier.isNewestCopyDamaged,
    // The files that an added or merged record brings from older parts are not repairs.
    repairedFileCount:
      earlier.repairedFileCount + (earlier.outcome === 'unchanged' ? later.repairedFileCount : 0),
    changes: [...earlier.changes, ...later.changes],
  };
}

/** Marks those of `jobs` that a missing part has a newer copy of, and adds that part's other jobs. */
export function addMissingJobs(
  jobs: readonly RestoredJob[],
  missingJobs: readonly { id: string; clientName: string; partNumber: number }[],
): RestoredJob[] {
  const jobsById = indexById(jobs);
  for (const missingJob of missingJobs) {
    const job = jobsById.get(missingJob.id) ?? createRestoredJob(missingJob, 'missing');
    jobsById.set(job.id, { ...job, missingPartNumber: missingJob.partNumber });
  }
  return [...jobsById.values()];
}

function isJobIncomplete(job: RestoredJob): boolean {
  return (
    job.outcome === 'damaged' ||
    job.outcome === 'unrepaired' ||
    job.isNewestCopyDamaged ||
    job.missingPartNumber !== null ||
    job.damagedItems.length + job.missingItems.length > 0
  );
}

export function isRestoreIncomplete(report: RestoreReport): boolean {
  return report.unreadablePartCount > 0 || report.jobs.some(isJobIncomplete);
}

function listReportLines(job: RestoredJob, locale: string): string[] {
  const t = getTranslator(locale);
  const outcomeMessage = OUTCOME_MESSAGES[job.outcome];
  const count = job.repairedFileCount;
  return compact([
    outcomeMessage !== null && t(outcomeMessage),
    job.isNewestCopyDamaged && t('Its latest changes are damaged in the backup.'),
    count > 0 && t('{count, plural, one {# file} other {# files}} repaired.', { count }),
    job.missingPartNumber !== null &&
      t('Its latest copy is in part {number}, which was not among these files.', {
        number: job.missingPartNumber,
      }),
    ...job.changes.map((change) => describeMergeChange(change, locale)),
    ...job.damagedItems.map((item) =>
      t('Damaged: {item}', { item: describeMissingItem(item, locale) }),
    ),
    ...job.missingItems.map((item) =>
      t('In a missing part: {item}', { item: describeMissingItem(item, locale) }),
    ),
  ]);
}

/** Describes each job that the restore changed or could not complete. Incomplete ones come first. */
export function describeRestoredJobs(jobs: readonly RestoredJob[], locale: string): ReportItem[] {
  const sortedJobs = sortBy(jobs, [
    (job) => !isJobIncomplete(job),
    ({ outcome }) => outcome === 'added',
  ]);
  return sortedJobs
    .map((job) => ({
      id: job.id,
      jobName: formatReportedJobName(job, locale),
      lines: listReportLines(job, locale),
    }))
    .filter(({ lines }) => lines.length > 0);
}

/** Formats ascending `partNumbers` with each run as a range: "1–3, 7". */
export function formatPartNumbers(partNumbers: readonly number[]): string {
  const numberSet = new Set(partNumbers);
  const firstNumbers = partNumbers.filter((number) => !numberSet.has(number - 1));
  const lastNumbers = partNumbers.filter((number) => !numberSet.has(number + 1));
  return firstNumbers
    .map((first, index) => [...new Set([first, lastNumbers[index]])].join('–'))
    .join(', ');
}
