import type { ReactNode } from 'react';
import { object, type ObjectSchema } from 'yup';
import { FormTextField } from '../../common/forms/FormFields';
import { FormScreen } from '../../common/forms/FormScreen';
import { createTextSchema } from '../../common/forms/textSchemas';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import {
  SAVED_TEXT_SETTINGS,
  type SavedTextName,
  type SavedTexts,
} from '../../domain/certificate/certificateChoices';
import { CERTIFICATE_TEXT_LABELS } from '../../domain/certificate/certificateText';
import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/sessionSlice';
import { updateSettings } from '../../store/settingsThunks';
import { useTranslator } from '../../ui/LocaleContext';
import { Text } from '../../ui/Text';

const TEXT_NAMES = Object.keys(SAVED_TEXT_SETTINGS) as SavedTextName[];

const savedTextsSchema: ObjectSchema<SavedTexts> = object({
  defaultWarranty: createTextSchema(MAX_TEXT_LENGTHS.warranty),
  defaultTerms: createTextSchema(MAX_TEXT_LENGTHS.terms),
  paymentInstructions: createTextSchema(MAX_TEXT_LENGTHS.paymentInstructions),
});

export function SavedTextsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const { defaultWarranty, defaultTerms, paymentInstructions } = useAppSelector(selectSettings);
  const form = useSchemaForm(savedTextsSchema, {
    defaultWarranty,
    defaultTerms,
    paymentInstructions,
  });

  return (
    <FormScreen
      title={t('Warranty and terms')}
      form={form}
      onSave={(savedTexts) => dispatch(updateSettings(savedTexts))}
    >
      <Text color="textSecondary">
        {t(
          'Each new certificate starts with these, and you can edit them there. "How to pay" prints only with a balance due.',
        )}
      </Text>
      {TEXT_NAMES.map((name) => (
        <FormTextField
          key={name}
          control={form.control}
          name={SAVED_TEXT_SETTINGS[name]}
          label={t(CERTIFICATE_TEXT_LABELS[name])}
          hint={t('Optional. Up to {maxLength} characters.', { maxLength: MAX_TEXT_LENGTHS[name] })}
          content="paragraph"
        />
      ))}
    </FormScreen>
  );
}
