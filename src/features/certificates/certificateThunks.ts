import type { Bytes } from '../../domain/bytes';
import type { StoredPdf } from '../../domain/certificate/certificate';
import { markJobCompleted, markJobOpen } from '../../domain/certificate/jobCompletion';
import { UserFacingError } from '../../domain/errors';
import type { JobRecord } from '../../domain/job/jobRecord';
import { translateMessage } from '../../domain/text/appTranslation';
import type { IsoDate } from '../../domain/time';
import { readEncryptedFile } from '../../storage/encryptedFiles';
import type { AppThunk } from '../../store/createAppStore';
import { updateJobRecord } from '../../store/jobRecordThunks';

export function markWorkComplete(
  jobId: string,
  completedOn: IsoDate,
): AppThunk<Promise<JobRecord>> {
  return updateJobRecord(jobId, (record) => markJobCompleted(record, completedOn));
}

export function reopenJob(jobId: string): AppThunk<Promise<JobRecord>> {
  return updateJobRecord(jobId, markJobOpen);
}

export function readIssuedPdf({ pdfPath }: StoredPdf): AppThunk<Promise<Bytes>> {
  return async (_dispatch, _getState, { storage }) => {
    try {
      return await readEncryptedFile(storage.unlocked, pdfPath);
    } catch (cause) {
      throw new UserFacingError(`pdfPath ${pdfPath} is unreadable`, {
        cause,
        userMessage: translateMessage(
          'The stored PDF could not be read. Restore a backup, or re-issue the certificate.',
        ),
      });
    }
  };
}
