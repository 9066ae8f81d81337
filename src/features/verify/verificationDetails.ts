import { AUTHORIZED_TOTAL_LABEL, listJobTotalRows } from '../../documents/parts/totals';
import type { Certificate } from '../../domain/certificate/certificate';
import type { CertificateQr } from '../../domain/certificate/certificateQr';
import { formatCertificateReference } from '../../domain/certificate/certificateText';
import { formatJobSubtitle } from '../../domain/job/job';
import { formatMoney } from '../../domain/money/money';
import { formatFingerprintLines, formatShortHash } from '../../domain/seal';
import { findSignatureBySealHash } from '../../domain/signature/signatureLookup';
import { formatDate, formatLocalTime, formatUtcTime } from '../../domain/time';
import type { Detail } from '../../ui/DetailList';
import type { StoredCertificate } from './Verification';

export function listSealDetails(keyFingerprint: string, payloadHash: string): Detail[] {
  return [
    { label: 'Key fingerprint', value: formatFingerprintLines(keyFingerprint), isCode: true },
    { label: 'Certificate seal', value: formatShortHash(payloadHash), isCode: true },
  ];
}

/** Lists what a QR states about itself. */
export function listQrDetails(qr: CertificateQr, locale: string): Detail[] {
  return [
    ...listSealDetails(qr.keyFingerprint, qr.payloadHash),
    { label: 'Client', value: qr.clientName },
    { label: 'Issued', value: formatUtcTime(qr.issuedAtUtc) },
    { label: AUTHORIZED_TOTAL_LABEL, value: formatMoney(qr.totalMinor, qr.currency, locale) },
  ];
}

/** Lists the sealed client, issue time and totals. */
export function listSummaryDetails({ payload }: Certificate, locale: string): Detail[] {
  const { content, issuedAtUtc, utcOffsetMinutes } = payload;
  const { job, totalMinor } = content;
  return [
    { label: 'Client', value: job.clientName },
    { label: 'Issued', value: formatLocalTime(issuedAtUtc, utcOffsetMinutes, locale) },
    ...listJobTotalRows(job, totalMinor, locale).map(({ label, amount }) => ({
      label,
      value: amount,
    })),
  ];
}

/** Lists the other sealed values of page 1. */
export function listContentDetails(
  { record, certificate: { payload } }: StoredCertificate,
  locale: string,
): Detail[] {
  const { content } = payload;
  const getSignerName = (sealHash: string): string =>
    findSignatureBySealHash(record.signatures, sealHash)?.payload.signerName ?? '';
  return [
    { label: 'Certificate', value: formatCertificateReference(content, locale) },
    { label: 'Business', value: content.business.businessName },
    { label: 'Job', value: formatJobSubtitle(content.job) },
    { label: 'Completed', value: formatDate(content.completedOn, locale) },
    { label: 'Work summary', value: content.workSummary },
    { label: 'Warranty', value: content.warranty },
    { label: 'Outstanding items', value: content.outstandingItems },
    { label: 'Contractor signature', value: getSignerName(payload.contractorSignatureSealHash) },
    { label: 'Client signature', value: getSignerName(payload.clientSignatureSealHash) },
  ].filter(({ value }) => value !== '');
}
