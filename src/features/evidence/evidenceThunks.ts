import { formatJobNumber } from '../../domain/certificate/certificateVersions';
import { translateMessage } from '../../domain/text/appTranslation';
import { createFileName } from '../../domain/text/fileName';
import type { Services } from '../../services/Services';
import type { Attachment } from '../../services/sharing';
import { getToday } from '../../services/systemClock';
import { reportProgress, type TaskMonitor } from '../../services/TaskMonitor';
import { assertFreeSpace } from '../../storage/freeSpace';
import { createSharedFileUri, SHARED_FILE_LIFETIME_MS } from '../../storage/sharedFiles';
import { createTemporaryUri, deleteTemporaryFile } from '../../storage/temporaryFiles';
import type { AppThunk } from '../../store/createAppStore';
import { loadJobRecord } from '../../store/jobRecordThunks';
import { selectLoadedJob } from '../../store/loadedJobsSlice';
import { selectProfile } from '../../store/sessionSlice';
import { estimateArchiveByteCount, generateArchiveFiles } from './archive/archiveFiles';
import type { FileFault } from './archive/FileFault';
import { writeZipFile } from './archive/writeZipFile';

/** A younger file stays where it is, because an app that it was shared with may still read it. */
const MIN_RENEWAL_AGE_MS = SHARED_FILE_LIFETIME_MS / 2;

interface SharedLocation {
  uri: string;
  /** The start of the shared file's lifetime. */
  sharedAtMs: number;
}

export interface EvidenceZip extends Attachment, SharedLocation {
  byteCount: number;
  faults: FileFault[];
}

async function moveToSharedDirectory(
  services: Services,
  sourceUri: string,
  fileName: string,
): Promise<SharedLocation> {
  const uri = createSharedFileUri(services, fileName);
  await services.fileSystem.moveFile(sourceUri, uri);
  return { uri, sharedAtMs: services.clock.getCurrentTime().timeMs };
}

/** Writes one job as a plaintext ZIP, which expires like any shared file. A failure leaves none. */
export function exportEvidence(
  jobId: string,
  monitor: TaskMonitor = {},
): AppThunk<Promise<EvidenceZip>> {
  return async (dispatch, getState, { services, storage }) => {
    const { fileSystem, clock } = services;
    const record = await dispatch(loadJobRecord(jobId));
    const estimatedByteCount = estimateArchiveByteCount(record);
    await assertFreeSpace(fileSystem, estimatedByteCount);

    const { businessName } = selectProfile(getState());
    const subject = { record, businessName, exportedAtUtc: clock.getCurrentTime().timeUtc };
    const isFallback = selectLoadedJob(getState(), jobId)?.isFallback;
    const faults: FileFault[] = isFallback ? [{ path: 'records/', reason: 'olderRevision' }] : [];
    const files = generateArchiveFiles(storage.unlocked, subject, faults);
    const fileName = createFileName(
      [
        translateMessage('Evidence'),
        formatJobNumber(record.job),
        record.job.clientName,
        getToday(clock),
      ],
      'zip',
    );

    // In the shared directory, a long export would expire while it was being written.
    const temporaryUri = createTemporaryUri(services, 'zip');
    try {
      const byteCount = await writeZipFile(fileSystem, temporaryUri, files, (writtenByteCount) =>
        reportProgress(monitor, writtenByteCount / estimatedByteCount),
      );
      const location = await moveToSharedDirectory(services, temporaryUri, fileName);
      return { ...location, fileName, mimeType: 'application/zip', byteCount, faults };
    } catch (error) {
      await deleteTemporaryFile(services, temporaryUri);
      throw error;
    }
  };
}

/** Leaves `zip` enough lifetime to be shared or copied. Resolves null when it has been deleted. */
export function renewEvidenceZip(zip: EvidenceZip): AppThunk<Promise<EvidenceZip | null>> {
  return async (_dispatch, _getState, { services }) => {
    if ((await services.fileSystem.getFileSize(zip.uri)) === null) return null;
    if (services.clock.getCurrentTime().timeMs - zip.sharedAtMs < MIN_RENEWAL_AGE_MS) return zip;
    return { ...zip, ...(await moveToSharedDirectory(services, zip.uri, zip.fileName)) };
  };
}
