import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { calculateBalance } from '../../domain/payment/balance';
import { createBalanceTotalRow } from '../../domain/payment/balanceText';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { useJobRecord } from '../job/JobRecordContext';
import { getJobUrl } from '../navigation/routes';

/** A menu row that states the open job's balance and leads to its payments. */
export function BalanceRow(): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const record = useJobRecord();
  const balance = calculateBalance(record);
  const { label, amount } = createBalanceTotalRow(balance, record.job.currency, locale);
  const hasAmounts = balance.balanceMinor !== null || balance.paidMinor > 0;
  return (
    <NavigationRow
      icon={Wallet}
      label={t('Balance and payments')}
      detail={hasAmounts ? `${label}: ${amount}` : t('Record a deposit or a payment')}
      onPress={() => router.navigate(getJobUrl(record.job.id, 'payments'))}
    />
  );
}
