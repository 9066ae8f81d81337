import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getNumberValues } from '../../../documents/changeOrderWording';
import { formatSentAmount } from '../../../domain/changeOrder/approvalText';
import { filterByIds } from '../../../domain/changeOrder/changeOrder';
import type { ChangeOrderReview } from '../../../domain/changeOrder/changeOrderContent';
import {
  listChangeOrdersWithLaterPhotos,
  listLaterEdits,
} from '../../../domain/changeOrder/paperAuthorization';
import { needsRevision, type SentChangeOrder } from '../../../domain/changeOrder/revision';
import { findLastSentVersion, isEditedSince } from '../../../domain/changeOrder/sentContent';
import type { JobRecord } from '../../../domain/job/jobRecord';
import { formatMoney } from '../../../domain/money/money';
import { getTranslator } from '../../../domain/text/translation';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';
import { SelectionRow } from '../../../ui/SelectionRow';
interface LaterChangeNoticesProps {
  reviews: readonly ChangeOrderReview[];
  shouldKeepEdits: boolean;
  onKeepEditsChange: (shouldKeepEdits: boolean) => void;
}

function describeLaterEdit(
  record: JobRecord,
  { changeOrder, sentContent }: SentChangeOrder,
  locale: string,
): string {
  const t = getTranslator(locale);
  const lastSentContent = findLastSentVersion(record, changeOrder.id)?.content ?? sentContent;
  return compact([
    t(
      'Change order {number} is authorized as it was sent, at {sentAmount}. That replaces your later version, at {amount}.',
      {
        number: changeOrder.number,
        sentAmount: formatSentAmount(sentContent, locale),
        amount: formatMoney(changeOrder.totalMinor, record.job.currency, locale),
      },
    ),
    !needsRevision({ changeOrder, sentContent }) &&
      t('Your later wording is discarded. If it changed the work, add a new change order.'),
    !isEditedSince(changeOrder, lastSentContent) &&
      t('You sent that one too. If the client will sign it, wait for that page instead.'),
  ]).join(' ');
}

/** Says what becomes of each change order that was edited or closed after `reviews` were sent. */
export function LaterChangeNotices({
  reviews,
  shouldKeepEdits,
  onKeepEditsChange,
}: LaterChangeNoticesProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const record = useJobRecord();
  const sentIds = reviews
    .flatMap((review) => review.changeOrderContents)
    .map(({ changeOrderId }) => changeOrderId);
  const closedNumbers = filterByIds(record.changeOrders, sentIds)
    .filter(({ status }) => status !== 'pending')
    .map(({ number }) => number);
  const laterPhotoNumbers = reviews
    .flatMap((review) => listChangeOrdersWithLaterPhotos(record, review))
    .map(({ number }) => number);
  const laterEdits = reviews.flatMap((review) => listLaterEdits(record, review));
  const editTexts = laterEdits.map((laterEdit) => describeLaterEdit(record, laterEdit, locale));

  return (
    <>
      {editTexts.length > 0 && (
        <Notice tone="warning" title={t('Edited after sending')} message={editTexts.join('\n')}>
          {laterEdits.some(needsRevision) && (
            <SelectionRow
              role="checkbox"
              label={t('Keep the difference as a new pending change order')}
              isSelected={shouldKeepEdits}
              onPress={() => onKeepEditsChange(!shouldKeepEdits)}
            />
          )}
        </Notice>
      )}
      {laterPhotoNumbers.length > 0 && (
        <Notice
          tone="neutral"
          message={t(
            'Photos added to {count, plural, one {change order} other {change orders}} {numbers} after sending are not part of what was signed. They stay on the Photos tab.',
            getNumberValues(laterPhotoNumbers),
          )}
        />
      )}
      {closedNumbers.length > 0 && (
        <Notice
          tone="neutral"
          message={t(
            '{count, plural, one {Change order {numbers} is no longer pending, and keeps its status.} other {Change orders {numbers} are no longer pending, and keep their status.}}',
            getNumberValues(closedNumbers),
          )}
        />
      )}
    </>
  );
}
