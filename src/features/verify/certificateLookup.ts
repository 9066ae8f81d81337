import type { CertificateQr } from '../../domain/certificate/certificateQr';
import type { JobSummary } from '../../domain/job/jobSummary';
import { JobNotFoundError, UnreadableJobError } from '../../storage/storageErrors';
import type { AppThunk } from '../../store/createAppStore';
import { selectJobSummaries } from '../../store/jobListSlice';
import type { StoredCertificate } from './Verification';

type CertificateKey = Partial<Pick<CertificateQr, 'certId' | 'payloadHash'>>;

type CertificateLookup =
  ({ status: 'found' } & StoredCertificate) | { status: 'unreadable' } | { status: 'notIndexed' };

/** A match on `payloadHash` alone finds the source of a QR that was re-signed under a new id. */
function findIndexEntry(
  summaries: readonly JobSummary[],
  qr: CertificateKey,
): { jobId: string; certId: string } | null {
  for (const summary of summaries) {
    const entry = summary.certificates.find(
      ({ id, payloadHash }) => id === qr.certId || payloadHash === qr.payloadHash,
    );
    if (entry) return { jobId: summary.id, certId: entry.id };
  }
  return null;
}

/**
 * Reads at most one job, and from storage, because a record in the store would hide a corrupt
 * file. Running in the write queue makes it wait for launch's index repair.
 */
export function findCertificate(qr: CertificateKey): AppThunk<Promise<CertificateLookup>> {
  return (_dispatch, getState, { storage }) =>
    storage.enqueueTask(async () => {
      const entry = findIndexEntry(selectJobSummaries(getState()), qr);
      if (!entry) return { status: 'notIndexed' };
      try {
        const { record, isFallback } = await storage.unlocked.jobs.readJob(entry.jobId);
        const certificate = record.certificates.find(({ id }) => id === entry.certId);
        // An earlier revision cannot show whether the certificate has been superseded.
        return certificate && !isFallback
          ? { status: 'found', record, certificate }
          : { status: 'unreadable' };
      } catch (error) {
        if (error instanceof UnreadableJobError || error instanceof JobNotFoundError) {
          return { status: 'unreadable' };
        }
        throw error;
      }
    });
}
