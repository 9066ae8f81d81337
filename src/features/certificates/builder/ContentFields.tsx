import type { ReactNode } from 'react';
import { DateField } from '../../../common/forms/DateField';
import { hasAmounts } from '../../../domain/certificate/certificateTotals';
import { useTranslator } from '../../../ui/LocaleContext';
import { Section } from '../../../ui/Section';
import { CertificateAmounts } from '../CertificateAmounts';
import { ExcludedChangeOrdersNotice } from '../ExcludedChangeOrdersNotice';
import { BalanceFields } from './BalanceFields';
import { CertificateTextField } from './CertificateTextField';
import { FrontPagePhotoField } from './FrontPagePhotoField';
import { MoreOptions } from './MoreOptions';
import type { CertificateForm } from './useCertificateForm';

const TEXT_NAMES = ['workSummary', 'warranty', 'outstandingItems'] as const;

export function ContentFields(certificateForm: CertificateForm): ReactNode {
  const t = useTranslator();
  const { form, content } = certificateForm;

  return (
    <>
      <Section title={t('Photos on page 1')} gap="md">
        <FrontPagePhotoField {...certificateForm} />
      </Section>
      {hasAmounts(content) && (
        <Section title={t('Price and change orders')} gap="md">
          <CertificateAmounts content={content} />
        </Section>
      )}
      <ExcludedChangeOrdersNotice />
      <BalanceFields {...certificateForm} />
      <Section title={t('Details')} gap="md">
        <DateField
          label={t('Completion date')}
          value={content.completedOn}
          onChange={(date) => form.setValue('completedOn', date)}
        />
        {TEXT_NAMES.map((name) => (
          <CertificateTextField key={name} name={name} {...certificateForm} />
        ))}
      </Section>
      <MoreOptions {...certificateForm} />
    </>
  );
}
