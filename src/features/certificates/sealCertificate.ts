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
import type { Signature, SignatureInput } from '../../domain/signature/signature';
import type { Services } from '../../services/Services';

/** The content that both parties reviewed, with their signatures. */
export interface SignedCertificateContent {
  content: CertificateContent;
  contractorSignature: SignatureInput;
  clientSignature: SignatureInput;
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
  const contractorSignature = await sealSignature(
    services,
    signingKey,
    signed.contractorSignature,
    coverage,
  );
  const clientSignature = await sealSignature(
    services,
    signingKey,
    signed.clientSignature,
    coverage,
  );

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
