import { createPayloadHeader } from '../domain/seal';
import type { Signature, SignatureInput, SignaturePayload } from '../domain/signature/signature';
import type { CryptoServices } from './CryptoServices';
import type { SigningKey } from './keys';
import { createSeal } from './seal';

/** Seals a signature to the hashes of the content that its signer reviewed. */
export async function sealSignature(
  services: CryptoServices,
  signingKey: SigningKey,
  input: SignatureInput,
  { jobId, signedContentHashes }: Pick<SignaturePayload, 'jobId' | 'signedContentHashes'>,
): Promise<Signature> {
  const payload: SignaturePayload = {
    ...input,
    ...createPayloadHeader('signature', signingKey.keyFingerprint),
    signatureId: services.crypto.randomUUID(),
    jobId,
    signedContentHashes,
  };
  return {
    id: payload.signatureId,
    payload,
    seal: await createSeal(services, signingKey, payload),
  };
}
