import type { Certificate } from '../../../domain/certificate/certificate';
import type { JobRecord } from '../../../domain/job/jobRecord';
import type { Photo } from '../../../domain/photo/photo';
import type { Signature } from '../../../domain/signature/signature';

// No path holds users' text. The commands in checkSteps.ts depend on these names.

function formatOrdinal(index: number): string {
  return String(index + 1).padStart(4, '0');
}

/** Without an extension: "photos/0001-before". `index` is the photo's in its record. */
export function getPhotoBasePath({ stamp }: Photo, index: number): string {
  return `photos/${formatOrdinal(index)}-${stamp.kind}`;
}

/** "certificate-v2". */
export function getCertificateName({ payload }: Certificate): string {
  return `certificate-v${payload.content.version}`;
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
    ? getCertificateName(certificate)
    : formatOrdinal(record.signatures.indexOf(signature));
  return `records/signature-${role}-${suffix}`;
}

export function getContentPath(contentHash: string): string {
  return `content/${contentHash}.json`;
}
