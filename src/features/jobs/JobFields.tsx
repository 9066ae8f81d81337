import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { FormChoiceField, FormSelectField, FormTextField } from '../../common/forms/FormFields';
import { listCurrencyOptions } from '../../common/profile/profileFields';
import { TRADE_LABELS } from '../../domain/profile/trade';
import { getLanguage, LANGUAGE_NAMES, LANGUAGES } from '../../domain/text/language';
import { listOptions } from '../../ui/ChoiceGroup';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { Section } from '../../ui/Section';
import { ClientSuggestions } from './ClientSuggestions';
import type { JobFormInput, JobFormOutput } from './jobSchema';

const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
}));

interface JobFieldsProps {
  form: UseFormReturn<JobFormInput, unknown, JobFormOutput>;
  isNewJob?: boolean;
  isCurrencyEditable?: boolean;
}

function ContractFields({ form: { control }, isCurrencyEditable }: JobFieldsProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const currency = useWatch({ control, name: 'currency' });
  return (
    <Section title={t('Contract (optional)')} gap="lg">
      <FormTextField
        control={control}
        name="originalPrice"
        label={t('Original price ({currency})', { currency })}
        content="decimal"
        hint={t('With a price, the client sees the new total on each change.')}
      />
      {isCurrencyEditable && (
        <FormSelectField
          control={control}
          name="currency"
          label={t('Currency')}
          options={listCurrencyOptions(locale)}
          hint={t('You can correct it until something is signed. Amounts are not converted.')}
        />
      )}
      <FormTextField
        control={control}
        name="reference"
        label={t('Reference')}
        content="code"
        hint={t('Claim, permit or purchase order number.')}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('Private notes')}
        content="paragraph"
        hint={t('Only you see these. They never print.')}
      />
    </Section>
  );
}

export function JobFields({
  form,
  isNewJob = false,
  isCurrencyEditable,
}: JobFieldsProps): ReactNode {
  const t = useTranslator();
  const { control } = form;
  // A crew that works in Spanish often has clients who read English, so it sees this choice first.
  const isAppInEnglish = getLanguage(useLocale()) === 'en';
  const languageField = (
    <FormChoiceField
      control={control}
      name="clientLanguage"
      label={t('Client language')}
      options={LANGUAGE_OPTIONS}
      hint={t('For what the client reads and signs.')}
    />
  );

  return (
    <>
      <FormTextField
        control={control}
        name="clientName"
        label={t('Client name')}
        content="name"
        autoFocus={isNewJob}
        hint={isNewJob ? t('All you need to start. The rest can wait.') : undefined}
      />
      {isNewJob && <ClientSuggestions form={form} />}
      {!isAppInEnglish && languageField}
      <Section title={t('Job (optional)')} gap="lg">
        <FormTextField control={control} name="title" label={t('Job title')} content="sentence" />
        <FormTextField
          control={control}
          name="siteLabel"
          label={t('Site label')}
          content="sentence"
          hint={t('For example, Garage or Unit 4B.')}
        />
        <FormTextField control={control} name="address" label={t('Site address')} content="name" />
        <FormSelectField
          control={control}
          name="trade"
          label={t('Trade')}
          options={listOptions(TRADE_LABELS, t)}
        />
      </Section>
      <Section title={t('Client contact (optional)')} gap="lg">
        <FormTextField
          control={control}
          name="clientPhone"
          label={t('Client phone')}
          content="phone"
        />
        <FormTextField
          control={control}
          name="clientEmail"
          label={t('Client e-mail')}
          content="email"
        />
        {isAppInEnglish && languageField}
      </Section>
      <ContractFields form={form} isCurrencyEditable={isCurrencyEditable} />
    </>
  );
}
