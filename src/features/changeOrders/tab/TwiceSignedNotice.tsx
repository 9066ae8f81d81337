import type { ReactNode } from 'react';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getNumberValues } from '../../../documents/changeOrderWording';
import { listTwiceSignedChangeOrders } from '../../../domain/changeOrder/twiceSignedChangeOrders';
import { useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';
export function TwiceSignedNotice(): ReactNode {
  const t = useTranslator();
  const numbers = listTwiceSignedChangeOrders(useJobRecord()).map(({ number }) => number);
  if (numbers.length === 0) return null;
  return (
    <Notice
      tone="info"
      message={t(
        '{count, plural, one {Change order {numbers} was} other {Change orders {numbers} were}} signed twice. Only one signature counts in the total, and both stay on record.',
        getNumberValues(numbers),
      )}
    />
  );
}
