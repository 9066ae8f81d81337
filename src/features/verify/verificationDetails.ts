import { listTotalDetails } from '../../common/certificate/totalDetails';
import type { Certificate, CertificateContent } from '../../domain/certificate/certificate';
import type { CertificateQr } from '../../domain/certificate/certificateQr';
import {
  formatCertificateReference,
  formatCertificateTitle,
} from '../../domain/certificate/certificateText';
import { hasAmounts, listCertificateTotals } from '../../domain/certificate/certificateTotals';
import { formatMoney } from '../../domain/money/money';
import { DOCUMENT_KIND_LABELS } from '../../domain/pdf/documentSummary';
import type { PdfSealPayload } from '../../domain/pdf/pdfSealPayload';
import { TRADE_LABELS } from '../../domain/profile/trade';
import { formatFingerprintLines, formatShortHash } from '../../domain/seal';
import { getTranslator } from '../../domain/text/translation';
import { formatDate, formatLocalTime, formatUtcTime } from '../../domain/time';
import type { Detail } from '../../ui/DetailList';
import type { SignedClaim } from './Verification';

function omitEmptyDetails(details: Detail[]): Detail[] {
  return details.filter(({ value }) => value !== '');
}

export function listSealDetails({ payload, seal }: Certificate, locale: string): Detail[] {
  const t = getTranslator(locale);
  return [
    { label: t('Certificate seal'), value: formatShortHash(seal.sealHash), isCode: true },
    {
      label: t('Key fingerprint'),
      value: formatFingerprintLines(payload.keyFingerprint),
      isCode: true,
    },
  ];
}

function listQrDetails(qr: CertificateQr, locale: string): Detail[] {
  const t = getTranslator(locale);
  const isVersion1 = qr.formatVersion === 1;
  return omitEmptyDetails([
    { label: t('Business'), value: isVersion1 ? '' : qr.businessName },
    { label: t('Client'), value: qr.clientName },
    {
      label: t('Issued'),
      value: isVersion1 ? formatUtcTime(qr.issuedAtUtc) : formatDate(qr.issuedOn, locale),
    },
    {
      label: isVersion1 ? t('Authorized changes') : t('Total on page 1'),
      // Page 1 of a job with no price and no change order shows no amount.
      value:
        isVersion1 || qr.totalMinor !== 0 ? formatMoney(qr.totalMinor, qr.currency, locale) : '',
    },
    { label: t('Certificate seal'), value: formatShortHash(qr.payloadHash), isCode: true },
  ]);
}

function listPdfDetails(pdf: PdfSealPayload, locale: string): Detail[] {
  const t = getTranslator(locale);
  return omitEmptyDetails([
    { label: t('Document'), value: t(DOCUMENT_KIND_LABELS[pdf.kind]) },
    { label: t('Number'), value: pdf.number },
    { label: t('Version'), value: String(pdf.issue?.version ?? '') },
    { label: t('Business'), value: pdf.businessName },
    { label: t('Client'), value: pdf.clientName },
    { label: pdf.issue ? t('Issued') : t('Date'), value: formatDate(pdf.date, locale) },
    ...listTotalDetails(pdf.totals, pdf.currency, locale),
  ]);
}

/** Lists what a QR or PDF states about itself. */
export function listClaimDetails(claim: SignedClaim, locale: string): Detail[] {
  return 'pdf' in claim ? listPdfDetails(claim.pdf, locale) : listQrDetails(claim.qr, locale);
}

/** Lists the sealed title, number, client, issue time and totals. */
export function listSummaryDetails({ payload }: Certificate, locale: string): Detail[] {
  const t = getTranslator(locale);
  const { content, issuedAtUtc, utcOffsetMinutes } = payload;
  const totals = hasAmounts(content) ? listCertificateTotals(content) : [];
  return [
    {
      label: formatCertificateTitle(content, locale),
      value: formatCertificateReference(content, locale),
    },
    { label: t('Client'), value: content.job.clientName },
    { label: t('Issued'), value: formatLocalTime(issuedAtUtc, utcOffsetMinutes, locale) },
    ...listTotalDetails(totals, content.job.currency, locale),
  ];
}

export function listJobDetails(
  { job, startedOn, completedOn }: CertificateContent,
  locale: string,
): Detail[] {
  const t = getTranslator(locale);
  return omitEmptyDetails([
    { label: t('Job'), value: job.title },
    { label: t('Trade'), value: t(TRADE_LABELS[job.trade]) },
    { label: t('Site'), value: job.siteLabel },
    { label: t('Address'), value: job.address },
    { label: t('Reference'), value: job.reference },
    { label: t('Started'), value: startedOn === null ? '' : formatDate(startedOn, locale) },
    { label: t('Completed'), value: formatDate(completedOn, locale) },
  ]);
}

export function listContractorDetails({ business }: CertificateContent, locale: string): Detail[] {
  const t = getTranslator(locale);
  return omitEmptyDetails([
    { label: t('Business'), value: business.businessName },
    { label: t('Phone'), value: business.phone },
    { label: t('E-mail'), value: business.email },
    { label: t('Address'), value: business.address },
    { label: t('License'), value: business.licenseNumber },
  ]);
}
