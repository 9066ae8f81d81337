import {
  ATTACHMENT_EXTENSIONS,
  type SealedAttachment,
} from '../../../domain/approval/sealedAttachment';
import type { Certificate } from '../../../domain/certificate/certificate';
import type { JobRecord } from '../../../domain/job/jobRecord';
import type { Photo } from '../../../domain/photo/photo';
import type { Signature } from '../../../domain/signature/signature';

// No path holds users' text. The commands in checkSteps.ts depend on these names.

const ATTACHMENT_NAMES = { signedPage: 'signed-page', approvalScreenshot: 'screenshot' };

function formatOrdinal(index: number): string {
  return String(index + 1).padStart(4, '0');
}

/** Without an extension: "photos/0001-before". `index` is the photo's in its record. */
export function getPhotoBasePath({ stamp }: Photo, index: number): string {
  return `photos/${formatOrdinal(index)}-${stamp.kind}${stamp.importedFile ? '-imported' : ''}`;
}

/** Without an extension: "attachments/0001-signed-page". `index` is the attachment's in its record. */
export function getAttachmentBasePath({ payload }: SealedAttachment, index: number): string {
  return `attachments/${formatOrdinal(index)}-${ATTACHMENT_NAMES[payload.kind]}`;
}

export function getAttachmentPath(
  { attachments }: JobRecord,
  attachment: SealedAttachment,
): string {
  const basePath = getAttachmentBasePath(attachment, attachments.indexOf(attachment));
  return `${basePath}.${ATTACHMENT_EXTENSIONS[attachment.payload.mimeType]}`;
}

/** "certificate-v2", and "certificate-v2-2" for a second version 2 that another phone issued. */
export function getCertificateName({ certificates }: JobRecord, certificate: Certificate): string {
  const { version } = certificate.payload.content;
  const index = certificates
    .filter(({ payload }) => payload.content.version === version)
    .indexOf(certificate);
  return `certificate-v${version}${index > 0 ? `-${index + 1}` : ''}`;
}

/**
 * Without an extension: "records/signature-client-certificate-v2" for a certificate's signature,
 * and "records/signature-client-0001" for one on change orders.
 */
export function getSignatureBasePath(record: JobRecord, signature: Signature): string {
  const { role } = signature.payload;
  const certificate = record.certificates.find(
    ({ payload }) => payload[`${role}SignatureSealHash`] === signature.seal.sealHash,
  );
  const suffix = certificate
    ? getCertificateName(record, certificate)
    : formatOrdinal(record.signatures.indexOf(signature));
  return `records/signature-${role}-${suffix}`;
}

export function getContentPath(contentHash: string): string {
  return `content/${contentHash}.json`;
}
