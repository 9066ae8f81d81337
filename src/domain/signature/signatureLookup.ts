import type { Signature } from './signature';

export function findSignatureBySealHash(
  signatures: readonly Signature[],
  sealHash: string,
): Signature | undefined {
  return signatures.find(({ seal }) => seal.sealHash === sealHash);
}

/** Returns the `signerName` of the latest contractor signature, or "" when there is none. */
export function getDefaultContractorName(signatures: readonly Signature[]): string {
  const latestSignature = signatures.findLast(({ payload }) => payload.role === 'contractor');
  return latestSignature?.payload.signerName ?? '';
}
