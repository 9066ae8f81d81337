import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useTranslator } from '../../../ui/LocaleContext';
import { SelectionRow } from '../../../ui/SelectionRow';
import { Text } from '../../../ui/Text';
import { CertificateTextField } from './CertificateTextField';
import type { CertificateForm } from './useCertificateForm';

/** Whether the certificate states the balance, and how to pay it. */
export function BalanceFields(certificateForm: CertificateForm): ReactNode {
  const t = useTranslator();
  const { payments } = useJobRecord();
  const { form, choices, content } = certificateForm;
  const { errors } = useFormState({ control: form.control });
  const isPaymentDue = (content.balance?.dueMinor ?? 0) > 0;

  if (content.job.originalPriceMinor === null) {
    return (
      payments.length > 0 && (
        <Text color="textSecondary">
          {t("To show a balance, add the original price to the job's details.")}
        </Text>
      )
    );
  }
  return (
    <>
      <SelectionRow
        role="checkbox"
        label={t('Show the balance')}
        detail={t('What is paid and due today, and how to pay.')}
        isSelected={choices.hasBalance}
        onPress={() => form.setValue('hasBalance', !choices.hasBalance)}
      />
      {(isPaymentDue || errors.paymentInstructions) && (
        <CertificateTextField name="paymentInstructions" {...certificateForm} />
      )}
    </>
  );
}
