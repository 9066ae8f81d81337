import { compact, difference } from 'es-toolkit';

import { listFilePaths } from '../domain/job/jobRecord';
import { deleteJobAlignments } from './alignments';
import { deleteJobDrafts } from './drafts';
import { getDocumentUri, getFilePath, getJobFilesPath } from './paths';
import type { JobRevision, RevisionStore } from './RevisionStore';
import type { StorageContext } from './StorageContext';
import { deleteJobSuggestions } from './suggestions';

async function deleteUnreferencedFiles(
  { services: { fileSystem } }: StorageContext,
  jobId: string,
  jobRevisions: JobRevision[],
): Promise<void> {
  const referencedPaths = new Set(jobRevisions.flatMap(({ record }) => listFilePaths(record)));
  const directoryUri = getDocumentUri(fileSystem, getJobFilesPath(jobId));
  for (const fileId of await fileSystem.listDirectory(directoryUri)) {
    const path = getFilePath(jobId, fileId);
    if (!referencedPaths.has(path)) await fileSystem.deleteFile(getDocumentUri(fileSystem, path));
  }
}

/** Lists the stored revisions that `jobRevision` was edited from, newest first. */
function listAncestors(jobRevision: JobRevision, jobRevisions: JobRevision[]): JobRevision[] {
  const base = jobRevisions.find(({ revision }) => revision === jobRevision.baseRevision);
  return base ? [base, ...listAncestors(base, jobRevisions)] : [];
}

/** Lists the readable revisions that `newest` was not edited from, because they were unreadable then. */
export async function listSkippedRevisions(
  revisionStore: RevisionStore,
  newest: JobRevision,
): Promise<JobRevision[]> {
  const jobId = newest.record.job.id;
  const [, ...olderRevisions] = await revisionStore.listRevisions(jobId);
  const jobRevisions = compact(
    await Promise.all(
      olderRevisions.map((revision) => revisionStore.readRevision(jobId, revision)),
    ),
  );
  return difference(jobRevisions, listAncestors(newest, jobRevisions));
}

/**
 * Deletes what a job no longer needs after a deletion, a removed photo or an interrupted save.
 * While any revision is unreadable it deletes nothing. A revision that a save skipped because it
 * was unreadable at the time is not an ancestor of the newest, so it keeps its files.
 */
export async function cleanUpJob(
  context: StorageContext,
  revisionStore: RevisionStore,
  jobId: string,
): Promise<void> {
  const revisions = await revisionStore.listRevisions(jobId);
  const jobRevisions = await Promise.all(
    revisions.map((revision) => revisionStore.readRevision(jobId, revision)),
  );
  if (!jobRevisions.every((jobRevision) => jobRevision !== null)) return;

  const [newest] = jobRevisions;
  if (newest) {
    const ancestors = listAncestors(newest, jobRevisions);
    for (const { revision } of ancestors.slice(1)) {
      await revisionStore.deleteRevision(jobId, revision);
    }
    await deleteUnreferencedFiles(context, jobId, difference(jobRevisions, ancestors));
  } else {
    const { fileSystem } = context.services;
    await fileSystem.deleteDirectory(getDocumentUri(fileSystem, getJobFilesPath(jobId)));
    await deleteJobDrafts(context, jobId);
    await deleteJobAlignments(context, jobId);
    await deleteJobSuggestions(context, jobId);
  }
  await revisionStore.deleteStagedRecord(jobId);
}
