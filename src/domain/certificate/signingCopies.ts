import { union } from 'es-toolkit';
import type { JobRecord } from '../job/jobRecord';
import type { Signature } from '../signature/signature';
import type { CertificateContent } from './certificate';
import { getHighestVersion } from './certificateVersions';
import { assertContentIsCurrent } from './jobCompletion';

/** Content that the contractor has signed, for an absent client to sign on paper. */
export interface SigningCopy {
  contentHash: string;
  content: CertificateContent;
  contractorSignature: Signature;
}

/** Stores a copy until its page comes back. Throws unless its content agrees with the job. */
export function addSigningCopy(
  record: JobRecord,
  { contentHash, content, contractorSignature }: SigningCopy,
): JobRecord {
  assertContentIsCurrent(record, content);
  return {
    ...record,
    signatures: [...record.signatures, contractorSignature],
    signedContents: { ...record.signedContents, [contentHash]: content },
  };
}

/** Stops waiting for the page of a copy. Its sealed signature and its deliveries stay on record. */
export function markSigningCopyCancelled(
  record: JobRecord,
  { contractorSignature }: SigningCopy,
): JobRecord {
  return {
    ...record,
    cancelledSignatureIds: union(record.cancelledSignatureIds, [contractorSignature.id]).sort(),
  };
}

/** Lists the copies of the job's next version, oldest first, cancelled ones included. */
export function listAllSigningCopies(record: JobRecord): SigningCopy[] {
  const nextVersion = getHighestVersion(record) + 1;
  const copiesByHash = new Map<string, SigningCopy>();
  for (const contractorSignature of record.signatures) {
    const [contentHash = ''] = contractorSignature.payload.signedContentHashes;
    const content = record.signedContents[contentHash];
    if (content?.type === 'certificateContent' && content.version === nextVersion) {
      copiesByHash.delete(contentHash);
      copiesByHash.set(contentHash, { contentHash, content, contractorSignature });
    }
  }
  return [...copiesByHash.values()];
}

/**
 * Lists the copies that can still become the job's next version, oldest first. The client may
 * return any of them, so a corrected copy does not hide an earlier one.
 */
export function listSigningCopies(record: JobRecord): SigningCopy[] {
  return listAllSigningCopies(record).filter(
    ({ contractorSignature }) => !record.cancelledSignatureIds.includes(contractorSignature.id),
  );
}
