import {
  type PaperSignatureValues,
  sealSignedPages,
} from '../../../common/attachment/sealAttachments';
import { hashPayload } from '../../../crypto/hash';
import { sealSignature } from '../../../crypto/signatureSeal';
import type { Certificate, CertificateContent } from '../../../domain/certificate/certificate';
import {
  addSigningCopy,
  markSigningCopyCancelled,
  type SigningCopy,
} from '../../../domain/certificate/signingCopies';
import type { JobRecord } from '../../../domain/job/jobRecord';
import { assertSignerRole, type SignatureInput } from '../../../domain/signature/signature';
import type { AppThunk } from '../../../store/createAppStore';
import { loadJobRecord, updateJobRecord } from '../../../store/jobRecordThunks';
import { issueCertificate } from '../issueCertificate';
import { assertPhotosAreIntact } from '../issueChecks';

/** Seals the contractor's signature to `content` and stores both. */
export function saveSigningCopy(
  content: CertificateContent,
  input: SignatureInput,
): AppThunk<Promise<SigningCopy>> {
  return async (dispatch, _getState, { services, storage }) => {
    assertSignerRole(input, 'contractor');
    const jobId = content.job.id;
    await dispatch(assertPhotosAreIntact(await dispatch(loadJobRecord(jobId)), content));

    const contentHash = await hashPayload(services, content);
    const coverage = { jobId, signedContentHashes: [contentHash] };
    const contractorSignature = await sealSignature(
      services,
      storage.unlocked.signingKey,
      input,
      coverage,
    );
    const signingCopy = { contentHash, content, contractorSignature };
    await dispatch(updateJobRecord(jobId, (record) => addSigningCopy(record, signingCopy)));
    return signingCopy;
  };
}

export function cancelSigningCopy(signingCopy: SigningCopy): AppThunk<Promise<JobRecord>> {
  return updateJobRecord(signingCopy.content.job.id, (record) =>
    markSigningCopyCancelled(record, signingCopy),
  );
}

/** Seals the returned pages as the client's signature, and issues exactly what was sent. */
export function issueSignedCopy(
  { contentHash, content, contractorSignature }: SigningCopy,
  values: PaperSignatureValues,
): AppThunk<Promise<Certificate>> {
  return async (dispatch) => {
    const { signatureInput, ...signedPages } = await dispatch(
      sealSignedPages(values, { jobId: content.job.id, contentHashes: [contentHash] }),
    );
    const clientSignature = { ...signatureInput, consentText: content.completionStatement };
    return dispatch(
      issueCertificate({ content, contractorSignature, clientSignature, signedPages }),
    );
  };
}
