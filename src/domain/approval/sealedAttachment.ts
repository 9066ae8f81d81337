import type { JobRecord } from '../job/jobRecord';
import type { PayloadHeader, Seal } from '../seal';
import type { SignatureInput } from '../signature/signature';
import { getTranslator } from '../text/translation';

export const ATTACHMENT_KINDS = ['signedPage', 'approvalScreenshot'] as const;
export const ATTACHMENT_EXTENSIONS = { 'image/jpeg': 'jpg', 'application/pdf': 'pdf' } as const;

/** The payload that is sealed together with the file's bytes. */
export interface AttachmentPayload extends PayloadHeader<'attachment'> {
  attachmentId: string;
  jobId: string;
  kind: (typeof ATTACHMENT_KINDS)[number];
  mimeType: keyof typeof ATTACHMENT_EXTENSIONS;
  byteCount: number;
  /** The hashes of the sent content that the file answers. */
  contentHashes: string[];
  attachedAtUtc: string;
  utcOffsetMinutes: number;
}

/** A file that came back from the client. It never changes. */
export interface SealedAttachment {
  id: string;
  payload: AttachmentPayload;
  seal: Seal;
  filePath: string;
}

export function addAttachments(
  record: JobRecord,
  attachments: readonly SealedAttachment[],
): JobRecord {
  return { ...record, attachments: [...record.attachments, ...attachments] };
}

/** Lists the returned pages of `signature` in order. It has none unless it was made on paper. */
export function listSignedPages(
  attachments: readonly SealedAttachment[],
  { paper }: SignatureInput,
): SealedAttachment[] {
  return (paper?.attachmentSealHashes ?? []).flatMap(
    (sealHash) => attachments.find(({ seal }) => seal.sealHash === sealHash) ?? [],
  );
}

/** `number` counts from 1 within one signature or note. */
export function formatAttachmentTitle(
  { payload }: SealedAttachment,
  number: number,
  locale: string,
): string {
  const t = getTranslator(locale);
  return payload.kind === 'signedPage'
    ? t('Signed page {number}', { number })
    : t('Screenshot {number}', { number });
}
