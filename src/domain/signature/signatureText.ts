import { getTranslator } from '../text/translation';
import { formatDate, formatLocalTime } from '../time';
import type { SignatureInput } from './signature';

/** "Signed on paper" or "Saved signature". Null for a signature that was drawn on the phone. */
export function formatSignatureMethod(
  { method }: Pick<SignatureInput, 'method'>,
  locale: string,
): string | null {
  const t = getTranslator(locale);
  if (method === 'paper') return t('Signed on paper');
  return method === 'saved' ? t('Saved signature') : null;
}

/** The local date and time, or only the date for a signature on paper. */
export function formatSigningTime(
  { paper, signedAtUtc, utcOffsetMinutes }: SignatureInput,
  locale: string,
): string {
  return paper
    ? formatDate(paper.signedOn, locale)
    : formatLocalTime(signedAtUtc, utcOffsetMinutes, locale);
}
