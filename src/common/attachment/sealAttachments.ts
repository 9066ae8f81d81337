import { createSeal } from '../../crypto/seal';
import type { AttachmentPayload, SealedAttachment } from '../../domain/approval/sealedAttachment';
import { createPayloadHeader } from '../../domain/seal';
import type { SignatureInput } from '../../domain/signature/signature';
import type { IsoDate } from '../../domain/time';
import type { PlaintextFile } from '../../storage/encryptedFiles';
import { getFilePath } from '../../storage/paths';
import type { AppThunk } from '../../store/createAppStore';
import type { UnsealedFile } from './attachmentSources';

export interface SealedFiles {
  /** For `addAttachments`. */
  attachments: SealedAttachment[];
  /** For `updateJobRecord`. */
  newFiles: PlaintextFile[];
}

/** What the contractor enters about a signature that came back on paper. */
export interface PaperSignatureValues {
  signerName: string;
  signedOn: IsoDate;
  pages: UnsealedFile[];
}

type PaperSignatureInput = Omit<SignatureInput, 'consentText'>;
type AttachmentBinding = Pick<AttachmentPayload, 'jobId' | 'kind' | 'contentHashes'>;

/** Seals each file together with the hashes of the content that it answers. It stores nothing. */
export function sealAttachments(
  files: readonly UnsealedFile[],
  binding: AttachmentBinding,
): AppThunk<Promise<SealedFiles>> {
  return async (_dispatch, _getState, { services, storage }) => {
    const { signingKey } = storage.unlocked;
    const { timeUtc: attachedAtUtc, utcOffsetMinutes } = services.clock.getCurrentTime();
    const sealedFiles: SealedFiles = { attachments: [], newFiles: [] };
    for (const { mimeType, bytes } of files) {
      const payload: AttachmentPayload = {
        ...createPayloadHeader('attachment', signingKey.keyFingerprint),
        ...binding,
        attachmentId: services.crypto.randomUUID(),
        mimeType,
        byteCount: bytes.length,
        attachedAtUtc,
        utcOffsetMinutes,
      };
      const seal = await createSeal(services, signingKey, payload, bytes);
      const filePath = getFilePath(binding.jobId, services.crypto.randomUUID());
      sealedFiles.attachments.push({ id: payload.attachmentId, payload, seal, filePath });
      sealedFiles.newFiles.push({ path: filePath, bytes });
    }
    return sealedFiles;
  };
}

/**
 * Seals the returned pages, and returns the client's signature that names them, ready for
 * `sealSignature` once it has the consent text that was printed above its line.
 */
export function sealSignedPages(
  { signerName, signedOn, pages }: PaperSignatureValues,
  binding: Omit<AttachmentBinding, 'kind'>,
): AppThunk<Promise<SealedFiles & { signatureInput: PaperSignatureInput }>> {
  return async (dispatch, _getState, { services }) => {
    if (pages.length === 0) throw new RangeError('pages must not be empty');
    const sealedFiles = await dispatch(sealAttachments(pages, { ...binding, kind: 'signedPage' }));
    const attachmentSealHashes = sealedFiles.attachments.map(({ seal }) => seal.sealHash);
    const { timeUtc: signedAtUtc, utcOffsetMinutes } = services.clock.getCurrentTime();
    const signatureInput: PaperSignatureInput = {
      signerName,
      role: 'client',
      method: 'paper',
      paper: { signedOn, attachmentSealHashes },
      strokesSvg: '',
      signedAtUtc,
      utcOffsetMinutes,
    };
    return { ...sealedFiles, signatureInput };
  };
}
