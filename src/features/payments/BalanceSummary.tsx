import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AmountTable } from '../../common/job/AmountTable';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../common/job/useAmountFormatter';
import { getJobUrl } from '../../common/navigation/routes';
import { calculatePendingTotals } from '../../domain/changeOrder/approvalNotes';
import { formatApprovedTotal } from '../../domain/changeOrder/approvalText';
import { calculateBalance } from '../../domain/payment/balance';
import { listBalanceRows } from '../../domain/payment/balanceText';
import { Button } from '../../ui/Button';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

/** Price + changes − payments, and what that sum lacks. */
export function BalanceSummary(): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const record = useJobRecord();
  const formatAmount = useAmountFormatter();
  const balance = calculateBalance(record);
  const { pendingCount, pendingMinor } = calculatePendingTotals(record.changeOrders);
  const approvedText = formatApprovedTotal(record, locale);

  return (
    <>
      <AmountTable rows={listBalanceRows(balance, record.job.currency, locale)} />
      {pendingCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {t(
            'Not included: {count, plural, one {# pending change order} other {# pending change orders}}, {amount}.',
            {
              count: pendingCount,
              amount: formatAmount(pendingMinor),
            },
          )}
        </Text>
      )}
      {approvedText !== null && (
        <Text variant="caption" color="textSecondary">
          {approvedText}
        </Text>
      )}
      {balance.balanceMinor === null && (
        <Notice
          tone="info"
          message={t('Enter the original price of this job to see the balance due.')}
        >
          <Button
            label={t('Edit job')}
            onPress={() => router.navigate(getJobUrl(record.job.id, 'edit'))}
          />
        </Notice>
      )}
    </>
  );
}
