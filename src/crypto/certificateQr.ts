import { type CertificatePayload, getIssueDate } from '../domain/certificate/certificate';
import { QR_FORMAT_VERSION, serializeQr, shortenNames } from '../domain/certificate/certificateQr';
import { getHeadlineTotal } from '../domain/certificate/certificateTotals';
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
  const summary = shortenNames({
    formatVersion: QR_FORMAT_VERSION,
    certId: payload.certId,
    payloadHash,
    keyFingerprint: signingKey.keyFingerprint,
    businessName: payload.content.business.businessName,
    clientName: payload.content.job.clientName,
    totalMinor: getHeadlineTotal(payload.content).amountMinor,
    currency: payload.content.job.currency,
    issuedOn: getIssueDate(payload),
    publicKey: signingKey.publicKey,
  });
  const { signature } = await createSeal(services, signingKey, summary);
  return serializeQr({ ...summary, signature });
}
