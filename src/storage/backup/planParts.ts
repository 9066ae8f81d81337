import { clamp, sum, sumBy } from 'es-toolkit';
import {
  hasCurrentCopy,
  type JobContent,
  type JobCopy,
  listUncopiedPaths,
} from '../../domain/backup/backupCoverage';
import type { Photo } from '../../domain/photo/photo';
import type { FileSystem } from '../../services/fileSystem';
import type { Services } from '../../services/Services';
import { yieldToUi } from '../../services/yieldToUi';
import type { JobDrafts } from '../drafts';
import { getDocumentUri } from '../paths';
import type { JobRevision } from '../RevisionStore';
import { getDraftsEntryName, getRecordEntryName, type ManifestJob } from './backupFormat';
import { createJobContent } from './jobContent';
import { encodeJsonEntry } from './jsonEntries';
import type { TarEntry } from './writeTarFile';

/** The entries that precede the jobs take less than the remaining 6 MB of a part's 256 MB. */
const MAX_CONTENT_BYTE_COUNT = 250_000_000;
const MIN_CONTENT_BYTE_COUNT = 20_000_000;
/** A part's records stay in memory until it is written. */
const MAX_JOB_COUNT = 250;
/** A tar header, the most padding that an entry can need, and its line in the manifest. */
const ENTRY_OVERHEAD_BYTE_COUNT = 1200;

/** A job's record and drafts, with some of its files. */
export interface PlannedJob extends ManifestJob {
  content: JobContent;
  photos: readonly Photo[];
  /** The plaintext of the record, and of the drafts if there are any. */
  entries: TarEntry[];
  /** True when the set already has the same record and drafts. */
  hasCurrentCopy: boolean;
}

/** Plans the entries of a job, with the files that `copies` lack. */
export async function planJob(
  services: Services,
  jobRevision: JobRevision,
  drafts: JobDrafts,
  copies: readonly JobCopy[],
): Promise<PlannedJob> {
  const { codecs, fileSystem } = services;
  const { record } = jobRevision;
  const { id, clientName, title } = record.job;
  const content = await createJobContent(services, jobRevision, drafts);
  const fileSizes: Record<string, number> = {};
  for (const path of listUncopiedPaths(content.filePaths, copies)) {
    await yieldToUi();
    fileSizes[path] = (await fileSystem.getFileSize(getDocumentUri(fileSystem, path))) ?? 0;
  }
  const entries = [{ name: getRecordEntryName(id), bytes: encodeJsonEntry(codecs, record) }];
  if (content.draftsHash !== '') {
    entries.push({ name: getDraftsEntryName(id), bytes: encodeJsonEntry(codecs, drafts) });
  }
  return {
    id,
    clientName,
    title,
    fileSizes,
    content,
    photos: record.photos,
    entries,
    hasCurrentCopy: hasCurrentCopy(content, copies),
  };
}

/** Returns an upper bound of the bytes that the entries of `job` add to a part. */
function estimateJobSize({ entries, fileSizes }: PlannedJob): number {
  const byteCounts = [...entries.map(({ bytes }) => bytes.length), ...Object.values(fileSizes)];
  return sum(byteCounts) + byteCounts.length * ENTRY_OVERHEAD_BYTE_COUNT;
}

/** Makes parts smaller on a phone that is nearly full. */
export async function calculateMaxContentSize(fileSystem: FileSystem): Promise<number> {
  const freeByteCount = await fileSystem.getFreeByteCount();
  return clamp(freeByteCount / 2, MIN_CONTENT_BYTE_COUNT, MAX_CONTENT_BYTE_COUNT);
}

/** Fills one part at a time. A job that spans parts repeats its record in each of them. */
export async function* splitIntoParts(
  jobs: AsyncIterable<PlannedJob> | Iterable<PlannedJob>,
  maxContentByteCount: number,
): AsyncGenerator<PlannedJob[]> {
  let part: PlannedJob[] = [];
  let byteCount = 0;
  for await (const job of jobs) {
    const recordByteCount = estimateJobSize({ ...job, fileSizes: {} });
    const files = Object.entries(job.fileSizes);
    let slice: PlannedJob | null = null;
    // A job without files still takes one step, for its record.
    for (const file of files.length > 0 ? files : [null]) {
      const fileByteCount = file ? file[1] + ENTRY_OVERHEAD_BYTE_COUNT : 0;
      const isFull = slice
        ? byteCount + fileByteCount > maxContentByteCount
        : byteCount + recordByteCount + fileByteCount > maxContentByteCount ||
          part.length >= MAX_JOB_COUNT;
      if (isFull && part.length > 0) {
        yield part;
        [part, byteCount, slice] = [[], 0, null];
      }
      if (!slice) {
        slice = { ...job, fileSizes: {} };
        part.push(slice);
        byteCount += recordByteCount;
      }
      if (file) slice.fileSizes[file[0]] = file[1];
      byteCount += fileByteCount;
    }
  }
  if (part.length > 0) yield part;
}

export function estimatePartSize(jobs: readonly PlannedJob[]): number {
  return sumBy(jobs, estimateJobSize);
}
