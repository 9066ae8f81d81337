import { groupBy } from 'es-toolkit';

import type { Certificate } from '../domain/certificate/certificate';
import type { CertificateQr } from '../domain/certificate/certificateQr';
import { parseQrText } from '../domain/certificate/parseQrText';
import type { Signature, SignerRole } from '../domain/signature/signature';
import { yieldToUi } from '../services/yieldToUi';
import type { CryptoServices } from './CryptoServices';
import { hashPayload } from './hash';
import { verifySeal } from './seal';

/** A signature that a certificate names, with the contents that it must cover. */
interface RequiredSignature {
  sealHash: string;
  role: SignerRole;
  contents: object[];
}

/** Checks that the key named by `keyFingerprint` signed exactly the other fields of a QR. */
export async function verifyQrSignature(
  services: CryptoServices,
  { signature, ...summary }: CertificateQr,
): Promise<boolean> {
  const sealHash = await hashPayload(services, summary);
  return verifySeal(services, { sealHash, signature, publicKey: summary.publicKey }, summary);
}

async function verifyStoredQr(
  services: CryptoServices,
  { qrText, seal }: Certificate,
): Promise<boolean> {
  const parsedQr = parseQrText(qrText);
  return (
    parsedQr.status === 'wellFormed' &&
    parsedQr.qr.payloadHash === seal.sealHash &&
    parsedQr.qr.publicKey === seal.publicKey &&
    (await verifyQrSignature(services, parsedQr.qr))
  );
}

function listRequiredSignatures({ payload }: Certificate): RequiredSignature[] {
  const { content } = payload;
  const changeOrdersBySealHash = groupBy(
    content.items,
    (certifiedChangeOrder) => certifiedChangeOrder.signatureSealHash,
  );
  return [
    { sealHash: payload.contractorSignatureSealHash, role: 'contractor', contents: [content] },
    { sealHash: payload.clientSignatureSealHash, role: 'client', contents: [content] },
    ...Object.entries(changeOrdersBySealHash).map(
      ([sealHash, changeOrders]): RequiredSignature => ({
        sealHash,
        role: 'client',
        contents: changeOrders.map((certifiedChangeOrder) => certifiedChangeOrder.content),
      }),
    ),
  ];
}

async function verifyCoverage(
  services: CryptoServices,
  { seal, payload }: Signature,
  { role, contents }: RequiredSignature,
): Promise<boolean> {
  const signedHashes = new Set(payload.signedContentHashes);
  const hashes = await Promise.all(contents.map((content) => hashPayload(services, content)));
  return (
    payload.role === role &&
    hashes.every((hash) => signedHashes.has(hash)) &&
    (await verifySeal(services, seal, payload))
  );
}

/**
 * Recomputes the seals of a stored certificate, of its QR, and of each signature that it names
 * among `signatures`. Photos are not checked, because their seals need the image bytes.
 */
export async function verifyCertificate(
  services: CryptoServices,
  certificate: Certificate,
  signatures: readonly Signature[],
): Promise<boolean> {
  if (!(await verifySeal(services, certificate.seal, certificate.payload))) return false;
  if (!(await verifyStoredQr(services, certificate))) return false;

  const signaturesBySealHash = new Map(
    signatures.map((signature) => [signature.seal.sealHash, signature]),
  );
  for (const requiredSignature of listRequiredSignatures(certificate)) {
    await yieldToUi();
    const signature = signaturesBySealHash.get(requiredSignature.sealHash);
    if (!signature || !(await verifyCoverage(services, signature, requiredSignature))) return false;
  }
  return true;
}
