import { sortBy } from 'es-toolkit';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { useAsyncAction } from '../../common/async/useAsyncAction';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../common/job/useAmountFormatter';
import { getJobUrl, navigateBack } from '../../common/navigation/routes';
import type { Payment } from '../../domain/payment/payment';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { List } from '../../ui/List';
import { useTranslator } from '../../ui/LocaleContext';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { UndoNotice } from '../../ui/UndoNotice';
import { BalanceSummary } from './BalanceSummary';
import { PaymentRow } from './PaymentRow';
import { deletePayment, recordPayment } from './paymentThunks';

export function BalanceScreen(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { job, payments } = useJobRecord();
  const formatAmount = useAmountFormatter();
  const [removedPayment, setRemovedPayment] = useState<Payment | null>(null);
  const removal = useAsyncAction(async (payment: Payment) => {
    await dispatch(deletePayment(job.id, payment.id));
    setRemovedPayment(payment);
  });
  const undo = useAsyncAction(async (payment: Payment) => {
    await dispatch(recordPayment(job.id, payment));
    setRemovedPayment(null);
  });

  const footer = (
    <>
      <ErrorNotice message={removal.errorMessage ?? undo.errorMessage} />
      {removedPayment && (
        <UndoNotice
          message={t('Payment of {amount} removed', {
            amount: formatAmount(removedPayment.amountMinor),
          })}
          onUndo={() => undo.runAction(removedPayment)}
          onDismiss={() => setRemovedPayment(null)}
        />
      )}
      <Button
        variant="primary"
        icon={Plus}
        label={t('Record payment')}
        onPress={() => router.navigate(getJobUrl(job.id, 'payments/new'))}
      />
    </>
  );
  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('Balance')} subtitle={job.clientName} onBack={navigateBack} />}
      footer={footer}
    >
      <List
        items={sortBy(payments, ['paidOn']).reverse()}
        getKey={({ id }) => id}
        renderItem={(payment) => (
          <PaymentRow payment={payment} onRemove={() => removal.runAction(payment)} />
        )}
        header={
          <>
            <BalanceSummary />
            <Section title={t('Payments')} />
          </>
        }
        emptyState={
          <Text color="textSecondary">
            {t('No payments yet. Record a deposit or a payment when you receive it.')}
          </Text>
        }
      />
    </Screen>
  );
}
