import type { SealedFiles } from '../../common/attachment/sealAttachments';
import { createQrText } from '../../crypto/certificateQr';
import { hashPayload } from '../../crypto/hash';
import type { SigningKey } from '../../crypto/keys';
import { createSeal } from '../../crypto/seal';
import { sealSignature } from '../../crypto/signatureSeal';
import type {
  Certificate,
  CertificateContent,
  CertificatePayload,
} from '../../domain/certificate/certificate';
import { createPayloadHeader } from '../../domain/seal';
import {
  assertSignerRole,
  type Signature,
  type SignatureInput,
  type SignerRole,
} from '../../domain/signature/signature';
import type { Services } from '../../services/Services';

/** Null until that party has signed. */
export type SignaturesByRole = Record<SignerRole, SignatureInput | null>;

/** The content that both parties reviewed, with their signatures. */
export interface SignedCertificateContent {
  content: CertificateContent;
  /** Already sealed when the client signed on paper. */
  contractorSignature: SignatureInput | Signature;
  clientSignature: SignatureInput;
  /** Present when the client signed on paper. */
  signedPages?: SealedFiles;
}

export interface SealedCertificate {
  certificate: Omit<Certificate, 'printFormat' | 'pdf' | 'textPdf'>;
  signatures: Signature[];
}

/** Seals both signatures to the content, then the payload, then the QR. */
export async function sealCertificate(
  services: Services,
  signingKey: SigningKey,
  signed: SignedCertificateContent,
): Promise<SealedCertificate> {
  const { content } = signed;
  const coverage = {
    jobId: content.job.id,
    signedContentHashes: [await hashPayload(services, content)],
  };
  async function sealSignatureOf(
    role: SignerRole,
    input: SignatureInput | Signature,
  ): Promise<Signature> {
    const signature =
      'seal' in input ? input : await sealSignature(services, signingKey, input, coverage);
    assertSignerRole(signature.payload, role);
    return signature;
  }
  const contractorSignature = await sealSignatureOf('contractor', signed.contractorSignature);
  const clientSignature = await sealSignatureOf('client', signed.clientSignature);

  const { timeUtc, utcOffsetMinutes } = services.clock.getCurrentTime();
  const payload: CertificatePayload = {
    ...createPayloadHeader('certificate', signingKey.keyFingerprint),
    certId: services.crypto.randomUUID(),
    content,
    contractorSignatureSealHash: contractorSignature.seal.sealHash,
    clientSignatureSealHash: clientSignature.seal.sealHash,
    issuedAtUtc: timeUtc,
    utcOffsetMinutes,
  };
  const seal = await createSeal(services, signingKey, payload);
  const qrText = await createQrText(services, signingKey, payload, seal.sealHash);
  return {
    certificate: { id: payload.certId, payload, seal, qrText },
    signatures: [contractorSignature, clientSignature],
  };
}
