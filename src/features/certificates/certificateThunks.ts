import type { Bytes } from '../../domain/bytes';
import type { StoredPdf } from '../../domain/certificate/certificate';
import { UserFacingError } from '../../domain/errors';
import type { Job } from '../../domain/job/job';
import type { IsoDate } from '../../domain/time';
import { readEncryptedFile } from '../../storage/encryptedFiles';
import type { AppThunk } from '../../store/createAppStore';
import { updateJobRecord } from '../../store/jobRecordThunks';

function setCompletion(jobId: string, completion: Pick<Job, 'status' | 'completedOn'>): AppThunk {
  return async (dispatch) => {
    await dispatch(
      updateJobRecord(jobId, (record) => {
        if (record.job.status === 'certified') {
          throw new UserFacingError(`Job ${jobId} has status certified`, {
            userMessage: 'This job is certified. Re-issue the certificate to change its date.',
          });
        }
        return { ...record, job: { ...record.job, ...completion } };
      }),
    );
  };
}

export function markWorkComplete(jobId: string, completedOn: IsoDate): AppThunk {
  return setCompletion(jobId, { status: 'completed', completedOn });
}

/** Undoes `markWorkComplete`. */
export function reopenJob(jobId: string): AppThunk {
  return setCompletion(jobId, { status: 'open', completedOn: null });
}

export function readIssuedPdf({ pdfPath }: StoredPdf): AppThunk<Promise<Bytes>> {
  return async (_dispatch, _getState, { storage }) => {
    try {
      return await readEncryptedFile(storage.unlocked, pdfPath);
    } catch (cause) {
      throw new UserFacingError(`pdfPath ${pdfPath} is unreadable`, {
        cause,
        userMessage:
          'The stored PDF could not be read. Restore a backup, or re-issue the certificate.',
      });
    }
  };
}
