import type { CertificateQr } from '../../domain/certificateQr';
import type { StoredJob } from '../../storage/JobRepository';
import { RevisionStore } from '../../storage/RevisionStore';
import { JobNotFoundError, UnreadableJobError } from '../../storage/storageErrors';
import type { AppThunk } from '../../store/createAppStore';
import { selectJobSummaries } from '../../store/jobListSlice';
import type { StoredCertificate } from './Verification';

/** Bounds the records that one scan decrypts for a client with many jobs. */
const MAX_SEARCHED_JOB_COUNT = 5;

export type CertificateLookup =
  ({ status: 'found' } & StoredCertificate) | { status: 'unreadable' } | { status: 'notIndexed' };

/** Reads from storage, because a record in the store would hide a corrupt file. */
function readStoredJob(jobId: string): AppThunk<Promise<StoredJob | null>> {
  return async (_dispatch, _getState, { storage }) => {
    try {
      return await storage.unlocked.jobs.readJob(jobId);
    } catch (error) {
      if (error instanceof UnreadableJobError || error instanceof JobNotFoundError) return null;
      throw error;
    }
  };
}

/** Reads at most one job. Running in the write queue makes it wait for launch's index repair. */
export function findCertificateById(certId: string): AppThunk<Promise<CertificateLookup>> {
  return (dispatch, getState, { storage }) =>
    storage.enqueueTask(async () => {
      const summary = selectJobSummaries(getState()).find(({ certificateIds }) =>
        certificateIds.includes(certId),
      );
      if (!summary) return { status: 'notIndexed' };

      const storedJob = await dispatch(readStoredJob(summary.id));
      // An earlier revision cannot show whether the certificate has been superseded.
      if (!storedJob || storedJob.isFallback) return { status: 'unreadable' };
      const { record } = storedJob;
      const certificate = record.certificates.find(({ id }) => id === certId);
      return certificate ? { status: 'found', record, certificate } : { status: 'unreadable' };
    });
}

/**
 * Finds the certificate whose `payloadHash` a QR reuses under another `certId`. The index holds no
 * hashes, so only the most recent certified jobs of the QR's client are searched.
 */
export function findCertificateByHash({
  payloadHash,
  clientName,
}: CertificateQr): AppThunk<Promise<StoredCertificate | null>> {
  const clientNamePrefix = clientName.replace(/\.{3}$/, '');
  return (dispatch, getState, { storage }) =>
    storage.enqueueTask(async () => {
      const summaries = selectJobSummaries(getState()).filter(
        (summary) =>
          summary.certificateIds.length > 0 && summary.clientName.startsWith(clientNamePrefix),
      );
      for (const { id } of summaries.slice(0, MAX_SEARCHED_JOB_COUNT)) {
        const record = (await dispatch(readStoredJob(id)))?.record;
        const certificate = record?.certificates.find(({ seal }) => seal.sealHash === payloadHash);
        if (record && certificate) return { record, certificate };
      }
      return null;
    });
}

/** Whether the index reflects the newest revision of every stored job. It decrypts nothing. */
export function checkIndexIsComplete(): AppThunk<Promise<boolean>> {
  return (_dispatch, getState, { storage }) =>
    storage.enqueueTask(async () => {
      const storedRevisions = await new RevisionStore(storage.unlocked).listAllRevisions();
      const indexedRevisions = new Map(
        selectJobSummaries(getState()).map(({ id, revision }) => [id, revision]),
      );
      return [...storedRevisions].every(
        ([jobId, [newestRevision]]) => indexedRevisions.get(jobId) === newestRevision,
      );
    });
}
