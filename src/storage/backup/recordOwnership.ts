import { type JobRecord, listFilePaths } from '../../domain/job/jobRecord';
import { parseFileEntryName } from './backupFormat';

function listJobIds({
  job,
  photos,
  signatures,
  signedContents,
  certificates,
  attachments,
}: JobRecord): string[] {
  return [
    job.id,
    ...photos.map(({ stamp }) => stamp.jobId),
    ...[...signatures, ...attachments].map(({ payload }) => payload.jobId),
    ...Object.values(signedContents).map((content) =>
      content.type === 'changeOrder' ? content.jobId : content.job.id,
    ),
    ...certificates.map(({ payload }) => payload.content.job.id),
  ];
}

/** Whether `record` names no other job, and no file outside the directory of job `jobId`. */
export function belongsToJob(record: JobRecord, jobId: string): boolean {
  return (
    listJobIds(record).every((id) => id === jobId) &&
    listFilePaths(record).every((path) => parseFileEntryName(path) === jobId)
  );
}
