import type { CertificatePayload } from '../domain/certificate/certificate';
import {
  QR_FORMAT_VERSION,
  serializeQr,
  shortenClientName,
} from '../domain/certificate/certificateQr';
import type { CryptoServices } from './CryptoServices';
import type { SigningKey } from './keys';
import { createSeal } from './seal';

/** Returns the text of a certificate's QR: a signed summary that any phone can check. */
export async function createQrText(
  services: CryptoServices,
  signingKey: SigningKey,
  payload: CertificatePayload,
  payloadHash: string,
): Promise<string> {
  const summary = shortenClientName({
    formatVersion: QR_FORMAT_VERSION,
    certId: payload.certId,
    payloadHash,
    keyFingerprint: signingKey.keyFingerprint,
    clientName: payload.content.job.clientName,
    totalMinor: payload.content.totalMinor,
    currency: payload.content.job.currency,
    issuedAtUtc: payload.issuedAtUtc,
    publicKey: signingKey.publicKey,
  });
  const { signature } = await createSeal(services, signingKey, summary);
  return serializeQr({ ...summary, signature });
}
