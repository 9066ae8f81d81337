import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField } from '../../common/forms/DateField';
import { FormTextField } from '../../common/forms/FormFields';
import { FormScreen } from '../../common/forms/FormScreen';
import { formatMoneyInput } from '../../common/forms/numberSchemas';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../common/job/useAmountFormatter';
import { useLocaleInfo } from '../../common/locale/localeHooks';
import { calculateBalance } from '../../domain/payment/balance';
import type { Payment, PaymentDetails } from '../../domain/payment/payment';
import { useServices } from '../../services/ServicesContext';
import { getToday } from '../../services/systemClock';
import { Button } from '../../ui/Button';
import { useTranslator } from '../../ui/LocaleContext';
import { Column } from '../../ui/Stacks';
import { createPaymentSchema } from './paymentSchema';

interface PaymentFormProps {
  title: string;
  /** The payment to correct. Omitted for a new one. */
  payment?: Payment;
  onSave: (details: PaymentDetails) => Promise<unknown>;
}

export function PaymentForm({ title, payment, onSave }: PaymentFormProps): ReactNode {
  const t = useTranslator();
  const { clock } = useServices();
  const { locale } = useLocaleInfo();
  const record = useJobRecord();
  const formatAmount = useAmountFormatter();
  const { currency } = record.job;
  const form = useSchemaForm(createPaymentSchema(currency, locale), {
    amount: formatMoneyInput(payment?.amountMinor ?? null, currency, locale),
    paidOn: payment?.paidOn ?? getToday(clock),
    note: payment?.note ?? '',
  });
  const { control } = form;
  const paidOn = useWatch({ control, name: 'paidOn' });
  const balanceMinor = calculateBalance(record).balanceMinor ?? 0;

  function setField(name: 'amount' | 'paidOn', text: string): void {
    form.setValue(name, text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      saveLabel={t('Save payment')}
      onSave={({ amount, ...details }) => onSave({ ...details, amountMinor: amount })}
    >
      <Column gap="sm">
        <FormTextField
          control={control}
          name="amount"
          label={t('Amount ({currency})', { currency })}
          content="decimal"
          autoFocus={!payment}
        />
        {!payment && balanceMinor > 0 && (
          <Button
            variant="tertiary"
            label={t('Full balance: {amount}', { amount: formatAmount(balanceMinor) })}
            onPress={() => setField('amount', formatMoneyInput(balanceMinor, currency, locale))}
          />
        )}
      </Column>
      <DateField
        label={t('Date received')}
        value={paidOn}
        onChange={(date) => setField('paidOn', date)}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('Note')}
        placeholder={t('Deposit, check 1042')}
        hint={t('Optional. The client does not see it.')}
        content="sentence"
        isLast
      />
    </FormScreen>
  );
}
