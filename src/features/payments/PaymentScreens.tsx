import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { getJobUrl } from '../../common/navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { useTranslator } from '../../ui/LocaleContext';
import { PaymentForm } from './PaymentForm';
import { recordPayment, savePayment } from './paymentThunks';

export function NewPaymentScreen(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { job } = useJobRecord();
  return (
    <PaymentForm
      title={t('Record payment')}
      onSave={(details) => dispatch(recordPayment(job.id, details))}
    />
  );
}

export function EditPaymentScreen(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { job, payments } = useJobRecord();
  const { paymentId } = useLocalSearchParams<{ paymentId: string }>();
  const payment = payments.find(({ id }) => id === paymentId);

  if (!payment) return <Redirect href={getJobUrl(job.id, 'payments')} />;
  return (
    <PaymentForm
      title={t('Correct payment')}
      payment={payment}
      onSave={(details) => dispatch(savePayment(job.id, { ...details, id: payment.id }))}
    />
  );
}
