import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { number, object, type ObjectSchema, string } from 'yup';

import { FormChoiceField, FormSelectField, FormTextField } from '../../common/forms/FormFields';
import { FormScreen } from '../../common/forms/FormScreen';
import { createMoneySchema, formatMoneyInput } from '../../common/forms/numberSchemas';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { CURRENCY_OPTIONS, currencySchema } from '../../common/profile/profileFields';
import type { CurrencyCode } from '../../domain/money/currency';
import { PAPER_SIZE_LABELS, type PaperSize } from '../../domain/pdf/paperSize';
import type { Profile } from '../../domain/profile/profile';
import type { TempUnit } from '../../domain/reading/temperature';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/sessionSlice';
import { updateSettings } from '../../store/settingsThunks';
import { listOptions } from '../../ui/ChoiceGroup';
import { useLocale } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';

type Preferences = Pick<Profile, 'currency' | 'defaultRate' | 'tempUnit' | 'paperSize'>;

const TEMP_UNIT_OPTIONS = listOptions({ F: 'Fahrenheit', C: 'Celsius' });
const PAPER_SIZE_OPTIONS = listOptions(PAPER_SIZE_LABELS);

function createPreferencesSchema(locale: string): ObjectSchema<Preferences> {
  return object({
    currency: currencySchema,
    defaultRate: number()
      .nullable()
      .defined()
      .when('currency', ([currency]) => createMoneySchema(currency as CurrencyCode, locale)),
    tempUnit: string<TempUnit>().required(),
    paperSize: string<PaperSize>().required(),
  });
}

export function PreferencesScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const locale = useLocale();
  const form = useSchemaForm(createPreferencesSchema(locale), {
    currency: profile.currency,
    defaultRate: formatMoneyInput(profile.defaultRate, profile.currency, locale),
    tempUnit: profile.tempUnit,
    paperSize: profile.paperSize,
  });
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });

  return (
    <FormScreen
      title="Rate and units"
      form={form}
      onSave={(preferences) =>
        dispatch(updateSettings({ profile: { ...profile, ...preferences } }))
      }
    >
      <FormSelectField
        control={control}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
        onChange={() => form.setValue('defaultRate', '')}
      />
      {currency !== profile.currency && (
        <Notice
          tone="info"
          message={`New jobs will use ${currency}, and existing jobs keep their currency. Enter your hourly rate again in ${currency}.`}
        />
      )}
      <FormTextField
        control={control}
        name="defaultRate"
        label={`Default hourly rate (${currency})`}
        hint="Filled in on each new change order."
        content="decimal"
      />
      <FormChoiceField
        control={control}
        name="tempUnit"
        label="Temperature"
        options={TEMP_UNIT_OPTIONS}
      />
      <FormChoiceField
        control={control}
        name="paperSize"
        label="Paper size"
        options={PAPER_SIZE_OPTIONS}
      />
    </FormScreen>
  );
}
