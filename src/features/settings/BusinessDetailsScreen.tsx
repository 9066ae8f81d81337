import type { ReactNode } from 'react';
import { object } from 'yup';

import { FormSelectField, FormTextField } from '../../common/forms/FormFields';
import { FormScreen } from '../../common/forms/FormScreen';
import { createTextSchema, emailSchema, phoneSchema } from '../../common/forms/textSchemas';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { businessNameSchema, tradeSchema } from '../../common/profile/profileFields';
import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import { createBusinessSnapshot } from '../../domain/profile/profile';
import { TRADE_LABELS } from '../../domain/profile/trade';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/sessionSlice';
import { updateSettings } from '../../store/settingsThunks';
import { listOptions } from '../../ui/ChoiceGroup';
import { useTranslator } from '../../ui/LocaleContext';
import { Text } from '../../ui/Text';

const businessSchema = object({
  businessName: businessNameSchema,
  trade: tradeSchema,
  phone: phoneSchema,
  email: emailSchema,
  address: createTextSchema(MAX_TEXT_LENGTHS.address),
  licenseNumber: createTextSchema(MAX_TEXT_LENGTHS.reference),
});

export function BusinessDetailsScreen(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const form = useSchemaForm(businessSchema, createBusinessSnapshot(profile));
  const { control } = form;
  return (
    <FormScreen
      title={t('Business details')}
      form={form}
      onSave={(business) => dispatch(updateSettings({ profile: { ...profile, ...business } }))}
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
    </FormScreen>
  );
}
