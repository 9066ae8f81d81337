import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { object, string } from 'yup';

import { FormSelectField, FormTextField } from '../../common/forms/FormFields';
import { FormScreen } from '../../common/forms/FormScreen';
import { createTextSchema, emailSchema, phoneSchema } from '../../common/forms/textSchemas';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { businessNameSchema, tradeSchema } from '../../common/profile/profileFields';
import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import { ACCENT_NAMES } from '../../domain/profile/branding';
import { createBusinessSnapshot } from '../../domain/profile/profile';
import { TRADE_LABELS } from '../../domain/profile/trade';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/sessionSlice';
import { updateSettings } from '../../store/settingsThunks';
import { listOptions } from '../../ui/ChoiceGroup';
import { useTranslator } from '../../ui/LocaleContext';
import { Text } from '../../ui/Text';
import { AccentField } from './branding/AccentField';
import { LogoField } from './branding/LogoField';

const businessSchema = object({
  businessName: businessNameSchema,
  trade: tradeSchema,
  phone: phoneSchema,
  email: emailSchema,
  address: createTextSchema(MAX_TEXT_LENGTHS.address),
  licenseNumber: createTextSchema(MAX_TEXT_LENGTHS.reference),
  accentName: string().oneOf(ACCENT_NAMES).required(),
  logoPngBase64: string().defined().nullable(),
});

export function BusinessDetailsScreen(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { profile, branding } = useAppSelector(selectSettings);
  const form = useSchemaForm(businessSchema, { ...createBusinessSnapshot(profile), ...branding });
  const { control } = form;
  return (
    <FormScreen
      title={t('Business details')}
      form={form}
      onSave={({ accentName, logoPngBase64, ...business }) =>
        dispatch(
          updateSettings({
            profile: { ...profile, ...business },
            branding: { accentName, logoPngBase64 },
          }),
        )
      }
    >
      <Text color="textSecondary">
        {t('These head every new document. Signed documents keep the details they had.')}
      </Text>
      <FormTextField
        control={control}
        name="businessName"
        label={t('Business name')}
        content="name"
      />
      <FormSelectField
        control={control}
        name="trade"
        label={t('Trade')}
        options={listOptions(TRADE_LABELS, t)}
      />
      <FormTextField control={control} name="phone" label={t('Phone (optional)')} content="phone" />
      <FormTextField
        control={control}
        name="email"
        label={t('E-mail (optional)')}
        content="email"
      />
      <FormTextField
        control={control}
        name="address"
        label={t('Address (optional)')}
        content="name"
      />
      <FormTextField
        control={control}
        name="licenseNumber"
        label={t('License number (optional)')}
        content="code"
        isLast
      />
      <Controller
        control={control}
        name="logoPngBase64"
        render={({ field }) => <LogoField logoPngBase64={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="accentName"
        render={({ field }) => <AccentField accentName={field.value} onChange={field.onChange} />}
      />
    </FormScreen>
  );
}
