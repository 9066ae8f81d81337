import type { ChangeOrderSummaryContent } from '../domain/changeOrder/changeOrderContent';
import { defineMessage, getTranslator, type MessageValues } from '../domain/text/translation';
import type { ChangeOrderGroup } from './documentInputs';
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
  if (!clientSignature) return 'approval';
  return entries.every(({ changeOrder }) => changeOrder.status === 'voided')
    ? 'voidNotice'
    : 'copy';
}
