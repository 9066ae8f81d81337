import type { JobRecord } from '../job/jobRecord';
import { type Photo, PHOTO_KIND_LABELS } from '../photo/photo';
import { formatUtcTime } from '../time';

/** One row of a backup's or a restore's report, in the user's words. */
export interface ReportItem {
  /** The id of the job, photo or certificate. */
  id: string;
  jobName: string;
  description: string;
}

/** `clientName` is absent when the job has neither a readable record nor a summary. */
export function describeUnreadableJob(jobId: string, clientName?: string): ReportItem {
  const jobName = clientName ?? `Job ${jobId.slice(0, 8).toUpperCase()}`;
  return { id: jobId, jobName, description: 'The whole job' };
}

export function describeUnreadableRevision({ job }: JobRecord): ReportItem {
  return { id: job.id, jobName: job.clientName, description: 'The latest change' };
}

function describePhoto({ stamp, caption }: Photo): string {
  const name = `${PHOTO_KIND_LABELS[stamp.kind]} photo${caption && ` "${caption}"`}`;
  return `${name}, ${formatUtcTime(stamp.capturedAtUtc)}`;
}

/** Names each photo and certificate of `record` that has a file in `unreadablePaths`. */
export function describeUnreadableFiles(
  record: JobRecord,
  unreadablePaths: ReadonlySet<string>,
): ReportItem[] {
  const jobName = record.job.clientName;
  const photoItems = record.photos
    .filter(({ filePath, displayFilePath, thumbnailFilePath }) =>
      [filePath, displayFilePath, thumbnailFilePath].some((path) => unreadablePaths.has(path)),
    )
    .map((photo) => {
      const suffix = unreadablePaths.has(photo.filePath) ? '' : ' (small copy only)';
      return { id: photo.id, jobName, description: describePhoto(photo) + suffix };
    });
  const certificateItems = record.certificates
    .filter(({ pdf, textPdf }) =>
      [pdf, textPdf].some(({ pdfPath }) => unreadablePaths.has(pdfPath)),
    )
    .map(({ id, payload }) => ({
      id,
      jobName,
      description: `PDF of certificate version ${payload.content.version}`,
    }));
  return [...photoItems, ...certificateItems];
}
