import type { ReactNode } from 'react';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../../common/job/useAmountFormatter';
import { getNumberValues } from '../../../documents/changeOrderWording';
import { formatSentAmount } from '../../../domain/changeOrder/approvalText';
import { filterByIds } from '../../../domain/changeOrder/changeOrder';
import type { ChangeOrderReview } from '../../../domain/changeOrder/changeOrderContent';
import {
  listChangeOrdersWithLaterPhotos,
  listLaterEdits,
} from '../../../domain/changeOrder/paperAuthorization';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';
import { SelectionRow } from '../../../ui/SelectionRow';
interface LaterChangeNoticesProps {
  review: ChangeOrderReview;
  shouldKeepEdits: boolean;
  onKeepEditsChange: (shouldKeepEdits: boolean) => void;
}

/** Says what becomes of each change order that was edited or closed after `review` was sent. */
export function LaterChangeNotices({
  review,
  shouldKeepEdits,
  onKeepEditsChange,
}: LaterChangeNoticesProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const record = useJobRecord();
  const formatAmount = useAmountFormatter();
  const sentIds = review.changeOrderContents.map(({ changeOrderId }) => changeOrderId);
  const closedNumbers = filterByIds(record.changeOrders, sentIds)
    .filter(({ status }) => status !== 'pending')
    .map(({ number }) => number);
  const laterPhotoNumbers = listChangeOrdersWithLaterPhotos(record, review).map(
    ({ number }) => number,
  );
  const editTexts = listLaterEdits(record, review).map(({ changeOrder, sentContent }) =>
    t(
      'Change order {number} is authorized as it was sent, at {sentAmount}. That replaces your later version, at {amount}.',
      {
        number: changeOrder.number,
        sentAmount: formatSentAmount(sentContent, locale),
        amount: formatAmount(changeOrder.totalMinor),
      },
    ),
  );

  return (
    <>
      {editTexts.length > 0 && (
        <Notice tone="warning" title={t('Edited after sending')} message={editTexts.join('\n')}>
          <SelectionRow
            role="checkbox"
            label={t('Keep the difference as a new pending change order')}
            isSelected={shouldKeepEdits}
            onPress={() => onKeepEditsChange(!shouldKeepEdits)}
          />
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
