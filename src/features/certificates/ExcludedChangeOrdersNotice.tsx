import type { ReactNode } from 'react';

import { useJobRecord } from '../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../common/job/useAmountFormatter';
import { filterByStatus } from '../../domain/changeOrder/changeOrder';
import { sumTotalsMinor } from '../../domain/changeOrder/changeOrderCosts';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';

/** Warns of the change orders that a certificate would leave out. Renders nothing when there are none. */
export function ExcludedChangeOrdersNotice({ children }: { children?: ReactNode }): ReactNode {
  const t = useTranslator();
  const { changeOrders } = useJobRecord();
  const formatAmount = useAmountFormatter();
  const pendingChangeOrders = filterByStatus(changeOrders, 'pending');
  if (pendingChangeOrders.length === 0) return null;
  const amount = formatAmount(sumTotalsMinor(pendingChangeOrders));
  return (
    <Notice
      tone="warning"
      title={t(
        '{count, plural, one {# pending change order} other {# pending change orders}} not included',
        { count: pendingChangeOrders.length },
      )}
      message={t('{amount} stays off the certificate until the client signs.', { amount })}
    >
      {children}
    </Notice>
  );
}
