import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { number, object, type ObjectSchema, string } from 'yup';

import { FormChoiceField, FormSelectField, FormTextField } from '../../common/forms/FormFields';
import { FormScreen } from '../../common/forms/FormScreen';
import { createHourlyRateSchema, formatMoneyInput } from '../../common/forms/numberSchemas';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { useLocaleInfo } from '../../common/locale/localeHooks';
import { currencySchema, listCurrencyOptions } from '../../common/profile/profileFields';
import { TaxFields } from '../../common/tax/TaxFields';
import {
  convertOutputToTax,
  convertTaxToInput,
  createTaxFieldSchemas,
  type TaxOutput,
} from '../../common/tax/taxInput';
import type { CurrencyCode } from '../../domain/money/currency';
import { PAPER_SIZE_LABELS, type PaperSize } from '../../domain/pdf/paperSize';
import type { Profile } from '../../domain/profile/profile';
import type { TempUnit } from '../../domain/reading/temperature';
import { defineMessage } from '../../domain/text/translation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/sessionSlice';
import { updateSettings } from '../../store/settingsThunks';
import { listOptions } from '../../ui/ChoiceGroup';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';

type Preferences = TaxOutput & Pick<Profile, 'currency' | 'defaultRate' | 'tempUnit' | 'paperSize'>;

const TEMP_UNIT_LABELS = { F: defineMessage('Fahrenheit'), C: defineMessage('Celsius') };

function createPreferencesSchema(locale: string): ObjectSchema<Preferences> {
  return object({
    currency: currencySchema,
    defaultRate: number()
      .nullable()
      .defined()
      .when('currency', ([currency]) => createHourlyRateSchema(currency as CurrencyCode, locale)),
    ...createTaxFieldSchemas(locale),
    tempUnit: string<TempUnit>().required(),
    paperSize: string<PaperSize>().required(),
  });
}

export function PreferencesScreen(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { profile, defaultTax } = useAppSelector(selectSettings);
  const currencyOptions = listCurrencyOptions(useLocale());
  const { locale } = useLocaleInfo();
  const form = useSchemaForm(createPreferencesSchema(locale), {
    currency: profile.currency,
    defaultRate: formatMoneyInput(profile.defaultRate, profile.currency, locale),
    ...convertTaxToInput(defaultTax, locale),
    tempUnit: profile.tempUnit,
    paperSize: profile.paperSize,
  });
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });

  function savePreferences({ taxBase, taxRatePct, ...profileFields }: Preferences): Promise<void> {
    const tax = convertOutputToTax({ taxBase, taxRatePct });
    return dispatch(updateSettings({ profile: { ...profile, ...profileFields }, defaultTax: tax }));
  }

  return (
    <FormScreen title={t('Rate, tax and units')} form={form} onSave={savePreferences}>
      <FormSelectField
        control={control}
        name="currency"
        label={t('Currency')}
        options={currencyOptions}
        onChange={() => form.setValue('defaultRate', '')}
      />
      {currency !== profile.currency && (
        <Notice
          tone="info"
          message={t(
            'New jobs will use {currency}, and existing jobs keep their currency. Enter your hourly rate again in {currency}.',
            { currency },
          )}
        />
      )}
      <FormTextField
        control={control}
        name="defaultRate"
        label={t('Default hourly rate ({currency})', { currency })}
        hint={t('A job that already charged labor keeps its own rate.')}
        content="decimal"
      />
      <TaxFields
        control={control}
        baseName="taxBase"
        rateName="taxRatePct"
        label={t('Default tax')}
        hint={t('A job that already charged tax keeps its own.')}
      />
      <FormChoiceField
        control={control}
        name="tempUnit"
        label={t('Temperature')}
        options={listOptions(TEMP_UNIT_LABELS, t)}
      />
      <FormChoiceField
        control={control}
        name="paperSize"
        label={t('Paper size')}
        options={listOptions(PAPER_SIZE_LABELS, t)}
      />
    </FormScreen>
  );
}
