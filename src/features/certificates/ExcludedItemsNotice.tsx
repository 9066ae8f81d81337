import type { ReactNode } from 'react';

import { useJobRecord } from '../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../common/job/useAmountFormatter';
import { filterByStatus } from '../../domain/changeOrder/changeOrder';
import { sumTotalsMinor } from '../../domain/changeOrder/changeOrderCosts';
import { formatCount } from '../../domain/text/countText';
import { Notice } from '../../ui/Notice';

/** Warns of the items that a certificate would leave out. Renders nothing when there are none. */
export function ExcludedItemsNotice({ children }: { children?: ReactNode }): ReactNode {
  const { changeOrders } = useJobRecord();
  const formatAmount = useAmountFormatter();
  const pendingItems = filterByStatus(changeOrders, 'pending');
  if (pendingItems.length === 0) return null;
  const amount = formatAmount(sumTotalsMinor(pendingItems));
  return (
    <Notice
      tone="warning"
      title={`${formatCount(pendingItems.length, 'pending change order')} not included`}
      message={`${amount} stays off the certificate until the client signs.`}
    >
      {children}
    </Notice>
  );
}
