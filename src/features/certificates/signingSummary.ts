import type { CertificateContent } from '../../domain/certificate/certificate';
import { getHeadlineTotal } from '../../domain/certificate/certificateTotals';
import { formatMoney } from '../../domain/money/money';
import type { SignerRole } from '../../domain/signature/signature';
import { getTranslator } from '../../domain/text/translation';

/** Says on the signature pad what `role` signs: "Accept the work, $5,357.50". */
export function formatSigningSummary(
  content: CertificateContent,
  role: SignerRole,
  locale: string,
): string {
  const t = getTranslator(locale);
  const { name, amountMinor } = getHeadlineTotal(content);
  const values = { role, amount: formatMoney(amountMinor, content.job.currency, locale) };
  if (name === 'finalPrice') {
    return t(
      '{role, select, client {Accept the work, {amount}} other {Work complete, {amount}}}',
      values,
    );
  }
  return content.items.length > 0
    ? t(
        '{role, select, client {Accept the work, with changes of {amount}} other {Work complete, with changes of {amount}}}',
        values,
      )
    : t('{role, select, client {Accept the work} other {Work complete}}', values);
}
