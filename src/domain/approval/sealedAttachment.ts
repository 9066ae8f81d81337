import type { PayloadHeader, Seal } from '../seal';

export const ATTACHMENT_KINDS = ['signedPage', 'approvalScreenshot'] as const;
export const ATTACHMENT_MIME_TYPES = ['image/jpeg', 'application/pdf'] as const;

/** The payload that is sealed together with the file's bytes. */
export interface AttachmentPayload extends PayloadHeader<'attachment'> {
  attachmentId: string;
  jobId: string;
  kind: (typeof ATTACHMENT_KINDS)[number];
  mimeType: (typeof ATTACHMENT_MIME_TYPES)[number];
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
