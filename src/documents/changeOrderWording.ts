import { getSentDate } from '../domain/approval/delivery';
import { formatSentAmount } from '../domain/changeOrder/approvalText';
import type { ChangeOrderSummaryContent } from '../domain/changeOrder/changeOrderContent';
import { defineMessage, getTranslator, type MessageValues } from '../domain/text/translation';
import { formatDate } from '../domain/time';
import type { ChangeOrderGroup, ChangeOrderGroupEntry } from './documentInputs';
import { formatNumberRanges } from './referenceText';

/** The values of a message with "{count, plural, one {change order} other {change orders}} {numbers}". */
export function getNumberValues(numbers: readonly number[]): MessageValues<'count' | 'numbers'> {
  return { count: numbers.length, numbers: formatNumberRanges(numbers) };
}

/** The sentence above the blank signature line, in the language of `summary`. */
export function formatPaperConsent({
  language = 'en',
  changeOrderNumbers,
}: ChangeOrderSummaryContent): string {
  const t = getTranslator(language);
  return t(
    'By signing, I authorize {count, plural, one {change order} other {change orders}} {numbers} as described above, including the amounts and the effects on the completion date and on payments.',
    getNumberValues(changeOrderNumbers),
  );
}

export const GROUP_PURPOSE_LABELS = {
  approval: defineMessage('For approval'),
  copy: defineMessage("Client's copy"),
  voidNotice: defineMessage('Void notice'),
};

export function getGroupPurpose({
  clientSignature,
  entries,
}: ChangeOrderGroup): keyof typeof GROUP_PURPOSE_LABELS {
  if (entries.every(({ changeOrder }) => changeOrder.status === 'voided')) return 'voidNotice';
  return clientSignature ? 'copy' : 'approval';
}

/** Lists one sentence for each of `entries` that replaces a version sent earlier. */
export function listReplacementSentences(
  entries: readonly ChangeOrderGroupEntry[],
  locale: string,
): string[] {
  const t = getTranslator(locale);
  return entries
    .flatMap(({ replacedVersion }) => replacedVersion ?? [])
    .map(({ content, delivery }) =>
      t('Change order {number} replaces the version of {date} ({amount}).', {
        number: content.number,
        date: formatDate(getSentDate(delivery), locale),
        amount: formatSentAmount(content, locale),
      }),
    );
}
