import { createDocumentMessage } from '../../common/sharing/documentMessage';
import type { DocumentMessage } from '../../common/sharing/sendDocument';
import {
  type CertificateContent,
  type CertificatePayload,
  getCertificateKind,
  getIssueDate,
} from '../../domain/certificate/certificate';
import {
  formatCertificateReference,
  formatCertificateTitle,
  getCertificateLocale,
} from '../../domain/certificate/certificateText';
import {
  getHeadlineTotal,
  hasAmounts,
  listBalanceTotals,
} from '../../domain/certificate/certificateTotals';
import { formatTotalRows } from '../../domain/pdf/documentSummary';
import { getTranslator, type MessageValues, type Translator } from '../../domain/text/translation';

function getMessageValues(
  content: CertificateContent,
  locale: string,
): MessageValues<'title' | 'reference'> {
  return {
    title: formatCertificateTitle(content, locale),
    reference: formatCertificateReference(content, locale),
  };
}

function formatDocumentName(content: CertificateContent, t: Translator): string {
  const { version } = content;
  const name =
    getCertificateKind(content) === 'workSignOff' ? t('Work sign-off') : t('Certificate');
  return version === 1 ? name : t('{name} version {version}', { name, version });
}

/** Adds lines with the total of page 1 and any balance, unless `content` states no amount. */
function appendTotals(introduction: string, content: CertificateContent, locale: string): string {
  if (!hasAmounts(content)) return introduction;
  const totals = [getHeadlineTotal(content), ...listBalanceTotals(content).slice(-1)];
  const rows = formatTotalRows(totals, content.job.currency, locale);
  return [introduction, ...rows.map(({ label, amount }) => `${label}: ${amount}`)].join('\n');
}

/** The message is in the language of the certificate, with the formats of `phoneLocale`. */
export function createCertificateMessage(
  payload: CertificatePayload,
  phoneLocale: string,
): DocumentMessage {
  const { content } = payload;
  const locale = getCertificateLocale(content, phoneLocale);
  const t = getTranslator(locale);
  const introduction = t(
    'Your {title} ({reference}) is attached. Please keep it for your records.',
    getMessageValues(content, locale),
  );
  return createDocumentMessage({
    locale,
    documentName: formatDocumentName(content, t),
    documentNumber: content.certificateNumber,
    introduction: appendTotals(introduction, content, locale),
    business: content.business,
    job: content.job,
    date: getIssueDate(payload),
  });
}

/** Asks the client to sign on paper. */
export function createSigningCopyMessage(
  content: CertificateContent,
  phoneLocale: string,
): DocumentMessage {
  const locale = getCertificateLocale(content, phoneLocale);
  const t = getTranslator(locale);
  const introduction = t(
    'Please review the attached {title} ({reference}). If you accept the work, sign page 1 and send back a photo or scan of it.',
    getMessageValues(content, locale),
  );
  return createDocumentMessage({
    locale,
    documentName: t('{name} to sign', { name: formatDocumentName(content, t) }),
    documentNumber: content.certificateNumber,
    introduction: appendTotals(introduction, content, locale),
    business: content.business,
    job: content.job,
    date: content.completedOn,
  });
}
