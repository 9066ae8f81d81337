import type { ReactNode } from 'react';

import { filterByStatus } from '../../domain/changeOrder';
import { sumTotalsMinor } from '../../domain/changeOrderCosts';
import { formatCount } from '../../domain/countText';
import { formatMoney } from '../../domain/money';
import { Notice } from '../../ui/Notice';
import { useJobRecord } from '../jobs/JobRecordContext';
import { useLocale } from '../locale/localeHooks';

/** Warns of the items that a certificate would leave out. Renders nothing when there are none. */
export function PendingItemsNotice({ children }: { children?: ReactNode }): ReactNode {
  const { job, changeOrders } = useJobRecord();
  const locale = useLocale();
  const pendingItems = filterByStatus(changeOrders, 'pending');
  if (pendingItems.length === 0) return null;
  const amount = formatMoney(sumTotalsMinor(pendingItems), job.currency, locale);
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
