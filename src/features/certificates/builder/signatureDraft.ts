import { discardDraft, loadDraft, saveDraft } from '../../../common/drafts/draftThunks';
import { hashPayload } from '../../../crypto/hash';
import type { CertificateContent } from '../../../domain/certificate/certificate';
import type { DraftId } from '../../../storage/drafts';
import type { AppThunk } from '../../../store/createAppStore';
import type { SignaturesByRole } from '../sealCertificate';

/** The signatures of a certificate that has not been generated yet. */
interface SignatureDraft {
  contentHash: string;
  signatures: SignaturesByRole;
}

export const NO_SIGNATURES: SignaturesByRole = { contractor: null, client: null };

function getSignatureDraftId(jobId: string): DraftId {
  return { jobId, formName: 'certificate-signatures' };
}

export function saveSignatureDraft(
  content: CertificateContent,
  signatures: SignaturesByRole,
): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const draft: SignatureDraft = { contentHash: await hashPayload(services, content), signatures };
    await dispatch(saveDraft(getSignatureDraftId(content.job.id), draft));
  };
}

/** Resolves null without a draft, and `NO_SIGNATURES` when the draft is for other content. */
export function loadSignatureDraft(
  content: CertificateContent,
): AppThunk<Promise<SignaturesByRole | null>> {
  return async (dispatch, _getState, { services }) => {
    const draft = await dispatch(loadDraft<SignatureDraft>(getSignatureDraftId(content.job.id)));
    if (!draft) return null;
    return draft.contentHash === (await hashPayload(services, content))
      ? draft.signatures
      : NO_SIGNATURES;
  };
}

export function discardSignatureDraft(jobId: string): AppThunk {
  return discardDraft(getSignatureDraftId(jobId));
}
