import { hashBytes } from '../../crypto/hash';
import { checkPdfSeal } from '../../crypto/pdfSeal';
import type { Bytes } from '../../domain/bytes';
import { type Certificate, hasIssuedPdf } from '../../domain/certificate/certificate';
import type { JobRecord } from '../../domain/job/jobRecord';
import type { PdfSealPayload } from '../../domain/pdf/pdfSealPayload';
import { areTotalsOutdated } from '../../domain/pdf/statusTotals';
import type { TaskMonitor } from '../../services/TaskMonitor';
import type { UnlockedStorage } from '../../storage/AppStorage';
import { type VerificationThunk, verifyClaim } from './verifyClaim';

/** Resolves the record of `pdf`'s job if it is readable, and its totals have changed since. */
async function findChangedRecord(
  { jobs }: UnlockedStorage,
  pdf: PdfSealPayload,
): Promise<JobRecord | null> {
  const storedJob = pdf.job && (await jobs.readJob(pdf.job.id).catch(() => null));
  return storedJob && areTotalsOutdated(storedJob.record, pdf) ? storedJob.record : null;
}

/** Checks the seal at the end of a PDF. It writes nothing, and also works before Setup. */
export function verifyPdf(fileBytes: Bytes, monitor: TaskMonitor = {}): VerificationThunk {
  return async (dispatch, _getState, { services, storage }) => {
    const check = await checkPdfSeal(services, fileBytes);
    if (check.status === 'unsealed') return { status: 'unrelated' };
    if (check.status === 'altered') return { status: 'altered', original: null };
    if (check.status === 'newerFormat') return check;

    const { payload: pdf, publicKey } = check;
    if (pdf.issue) {
      const fileHash = await hashBytes(services, fileBytes);
      const isIssuedWith = (certificate: Certificate): boolean =>
        hasIssuedPdf(certificate, fileHash);
      return dispatch(
        verifyClaim({ ...pdf.issue, claim: { pdf }, publicKey, isIssuedWith }, monitor),
      );
    }

    const ownKey = storage.isUnlocked ? storage.unlocked.signingKey : null;
    if (publicKey === ownKey?.publicKey) {
      return {
        status: 'ownPdf',
        pdf,
        changedRecord: await findChangedRecord(storage.unlocked, pdf),
      };
    }
    const ownKeyFingerprint = ownKey?.keyFingerprint ?? null;
    return { status: 'foreign', pdf, ownKeyFingerprint, hasUnreadableJobs: false };
  };
}
