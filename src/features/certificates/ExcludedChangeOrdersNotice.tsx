import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../common/job/useAmountFormatter';
import { calculatePendingTotals } from '../../domain/changeOrder/approvalNotes';
import { formatApprovedTotal } from '../../domain/changeOrder/approvalText';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';

/** Warns of the change orders that a certificate would leave out. Renders nothing when there are none. */
export function ExcludedChangeOrdersNotice({ children }: { children?: ReactNode }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const record = useJobRecord();
  const formatAmount = useAmountFormatter();
  const { pendingCount, pendingMinor } = calculatePendingTotals(record.changeOrders);
  if (pendingCount === 0) return null;
  const lines = [
    t('{amount} stays off the certificate until the client signs.', {
      amount: formatAmount(pendingMinor),
    }),
    formatApprovedTotal(record, locale),
  ];
  return (
    <Notice
      tone="warning"
      title={t(
        '{count, plural, one {# pending change order} other {# pending change orders}} not included',
        { count: pendingCount },
      )}
      message={compact(lines).join('\n')}
    >
      {children}
    </Notice>
  );
}
