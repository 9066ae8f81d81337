import { compact } from 'es-toolkit';
import { isNoteOutdated } from '../../domain/changeOrder/approvalNotes';
import type { ChangeOrder } from '../../domain/changeOrder/changeOrder';
import { findLastSentVersion, isEditedSince } from '../../domain/changeOrder/sentContent';
import { listExtraSignatures } from '../../domain/changeOrder/signedChangeOrder';
import type { JobRecord } from '../../domain/job/jobRecord';
import { formatSignatureMethod } from '../../domain/signature/signatureText';
import { getTranslator, type Translator } from '../../domain/text/translation';

/** Names how far a pending change order has come. */
function formatProgressTag(
  record: JobRecord,
  changeOrder: ChangeOrder,
  t: Translator,
): string | null {
  const sentContent = findLastSentVersion(record, changeOrder.id)?.content;
  if (sentContent && isEditedSince(changeOrder, sentContent)) return t('Edited since sent');
  if (changeOrder.approvalNote && !isNoteOutdated(record, changeOrder)) {
    return t('Approved, not signed');
  }
  return sentContent ? t('Sent') : null;
}

/** Lists the short labels that follow a change order's status. */
export function listChangeOrderTags(
  record: JobRecord,
  changeOrder: ChangeOrder,
  locale: string,
): string[] {
  const t = getTranslator(locale);
  const { status, terms, signatureId } = changeOrder;
  const signature = record.signatures.find(({ id }) => id === signatureId);
  // Two phones can each give out the same number before their copies are merged.
  const sameNumberIds = record.changeOrders
    .filter(({ number }) => number === changeOrder.number)
    .map(({ id }) => id);
  return compact([
    terms.kind === 'credit' && t('Credit'),
    status === 'pending' && formatProgressTag(record, changeOrder, t),
    signature && formatSignatureMethod(signature.payload, locale),
    listExtraSignatures(record, changeOrder).length > 0 && t('Signed twice'),
    sameNumberIds.length > 1 &&
      t('Same number: {position} of {count}', {
        position: sameNumberIds.indexOf(changeOrder.id) + 1,
        count: sameNumberIds.length,
      }),
  ]);
}
