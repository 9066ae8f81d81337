import { sortBy } from 'es-toolkit';
import type { CryptoServices } from '../../crypto/CryptoServices';
import type { JobContent, JobHashes } from '../../domain/backup/backupCoverage';
import type { JobRecord } from '../../domain/job/jobRecord';
import type { JobDrafts } from '../drafts';
import type { JobRevision } from '../RevisionStore';
import { listFileEntryNames } from './backupFormat';
import { hashJsonEntry } from './jsonEntries';

/** Resolves an empty string when there are no drafts. */
export async function hashDrafts(services: CryptoServices, drafts: JobDrafts): Promise<string> {
  const entries = sortBy(Object.entries(drafts), [([formName]) => formName]);
  return entries.length === 0 ? '' : hashJsonEntry(services, entries);
}

export async function hashJob(
  services: CryptoServices,
  record: JobRecord,
  drafts: JobDrafts,
): Promise<JobHashes> {
  return {
    recordHash: await hashJsonEntry(services, record),
    draftsHash: await hashDrafts(services, drafts),
  };
}

export async function createJobContent(
  services: CryptoServices,
  { record, revision }: JobRevision,
  drafts: JobDrafts,
): Promise<JobContent> {
  return {
    ...(await hashJob(services, record, drafts)),
    jobId: record.job.id,
    revision,
    updatedAtMs: Date.parse(record.job.updatedAt),
    filePaths: listFileEntryNames(record),
  };
}
