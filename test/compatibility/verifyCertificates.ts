import { verifyQrText } from '../../src/features/verify/verifyQrText';
import { type JobScenario } from '../scenarios/JobScenario';

/** Scans the QR of each certificate of `job`, oldest first, and resolves the statuses. */
export async function verifyCertificates(job: JobScenario) {
  const { certificates } = await job.loadRecord();
  const verifications = await Promise.all(
    certificates.map(({ qrText }) => job.store.dispatch(verifyQrText(qrText))),
  );
  return verifications.map(({ status }) => status);
}
