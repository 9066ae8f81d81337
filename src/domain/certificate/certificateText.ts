import type { JobRecord } from '../job/jobRecord';
import { DOCUMENT_KIND_LABELS } from '../pdf/documentSummary';
import { formatFingerprint } from '../seal';
import { replaceLanguage } from '../text/language';
import { defineMessage, getTranslator } from '../text/translation';
import { type Certificate, type CertificateContent, getCertificateKind } from './certificate';
import { isVersionShared } from './certificateVersions';

/** Returns `locale` with the language in which `content` was signed. */
export function getCertificateLocale({ language }: CertificateContent, locale: string): string {
  return replaceLanguage(locale, language ?? 'en');
}

/** "Certificate of Completion" or "Work Sign-off". */
export function formatCertificateTitle(content: CertificateContent, locale: string): string {
  const t = getTranslator(locale);
  return t(DOCUMENT_KIND_LABELS[getCertificateKind(content)]);
}

/** "No. 2027-3F9A0C12, version 2". */
export function formatCertificateReference(
  { certificateNumber, version }: Pick<CertificateContent, 'certificateNumber' | 'version'>,
  locale: string,
): string {
  const t = getTranslator(locale);
  return t('No. {certificateNumber}, version {version}', { certificateNumber, version });
}

/** "Version 2". When two share the version, it adds the first digits of the printed seal. */
export function formatVersionLabel(
  record: JobRecord,
  certificate: Certificate,
  locale: string,
): string {
  const t = getTranslator(locale);
  const { version } = certificate.payload.content;
  if (!isVersionShared(record, certificate)) return t('Version {version}', { version });
  const sealDigits = formatFingerprint(certificate.seal.sealHash.slice(0, 8));
  return t('Version {version}, seal {sealDigits}', { version, sealDigits });
}

export const CERTIFICATE_TEXT_LABELS = {
  workSummary: defineMessage('Work summary'),
  warranty: defineMessage('Warranty'),
  outstandingItems: defineMessage('Outstanding items'),
  terms: defineMessage('Terms'),
  paymentInstructions: defineMessage('How to pay'),
};

export type CertificateTextName = keyof typeof CERTIFICATE_TEXT_LABELS;

/** Returns every typed text of `content`. An omitted one is the empty string. */
export function getCertificateTexts(
  content: CertificateContent,
): Record<CertificateTextName, string> {
  const { workSummary, warranty, outstandingItems, terms = '', balance } = content;
  const paymentInstructions = balance?.paymentInstructions ?? '';
  return { workSummary, warranty, outstandingItems, terms, paymentInstructions };
}
