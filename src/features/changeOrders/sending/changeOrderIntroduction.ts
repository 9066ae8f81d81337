import { compact } from 'es-toolkit';

import { getNumberValues, listReplacementSentences } from '../../../documents/changeOrderWording';
import type { ChangeOrderDocument, CurrentTotals } from '../../../documents/documentInputs';
import { formatPriceChange } from '../../../domain/changeOrder/approvalText';
import { type ChangeOrderStatus, filterByStatus } from '../../../domain/changeOrder/changeOrder';
import { sumTotalsMinor } from '../../../domain/changeOrder/changeOrderCosts';
import type { CurrencyCode } from '../../../domain/money/currency';
import { formatMoney } from '../../../domain/money/money';
import { defineMessage, getTranslator, type Message } from '../../../domain/text/translation';

const SENTENCES: { status: ChangeOrderStatus; message: Message<'count' | 'numbers' | 'amount'> }[] =
  [
    {
      status: 'pending',
      message: defineMessage(
        'Please review {count, plural, one {change order} other {change orders}} {numbers} ({amount}), attached for your approval. You can sign it and send back a photo of the signed page.',
      ),
    },
    {
      status: 'authorized',
      message: defineMessage(
        'Your signed copy of {count, plural, one {change order} other {change orders}} {numbers} ({amount}) is attached.',
      ),
    },
    {
      status: 'voided',
      message: defineMessage(
        '{count, plural, one {Change order {numbers} ({amount}) has} other {Change orders {numbers} ({amount}) have}} been voided.',
      ),
    },
  ];

function formatCurrentTotal({ job, authorizedMinor }: CurrentTotals, locale: string): string {
  const t = getTranslator(locale);
  const amount = formatMoney((job.originalPriceMinor ?? 0) + authorizedMinor, job.currency, locale);
  return job.originalPriceMinor === null
    ? t('Authorized changes now total {amount}.', { amount })
    : t('The job total is now {amount}.', { amount });
}

/** Formats the sentences of a message that say what is attached, and for how much. */
export function formatIntroduction(
  { groups, currentTotals }: ChangeOrderDocument,
  currency: CurrencyCode,
  locale: string,
): string {
  const t = getTranslator(locale);
  const entries = groups.flatMap((group) => group.entries);
  const shownChangeOrders = entries.map(({ changeOrder }) => changeOrder);
  const sentences = SENTENCES.map(({ status, message }) => {
    const changeOrders =
      status === 'voided'
        ? (currentTotals?.voidedChangeOrders ?? [])
        : filterByStatus(shownChangeOrders, status);
    if (changeOrders.length === 0) return null;
    return t(message, {
      ...getNumberValues(changeOrders.map(({ number }) => number)),
      amount: formatPriceChange(sumTotalsMinor(changeOrders), currency, locale),
    });
  });
  return compact([
    ...sentences,
    ...listReplacementSentences(entries, locale),
    currentTotals && formatCurrentTotal(currentTotals, locale),
  ]).join(' ');
}
