import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { FormTextField } from '../../common/forms/FormFields';
import { useDisplayFormat } from '../../common/locale/localeHooks';
import { Button } from '../../ui/Button';
import { useTranslator } from '../../ui/LocaleContext';
import type { ReadingFormInput, ReadingFormOutput } from './readingSchema';

const MINUS_SIGN_PATTERN = /^[-−–]/;

interface TemperatureFieldProps {
  form: UseFormReturn<ReadingFormInput, unknown, ReadingFormOutput>;
  name: 'ambientC' | 'surfaceC';
  label: string;
}

/** Has a sign button, because the iOS decimal keypad has no minus key. */
export function TemperatureField({ form, name, label }: TemperatureFieldProps): ReactNode {
  const t = useTranslator();
  const { tempUnit } = useDisplayFormat();

  function toggleSign(): void {
    const text = form.getValues(name).trim();
    const toggledText = MINUS_SIGN_PATTERN.test(text) ? text.slice(1) : `-${text}`;
    form.setValue(name, toggledText, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  }

  return (
    <FormTextField
      control={form.control}
      name={name}
      label={`${label} (°${tempUnit})`}
      content="decimal"
      accessory={
        <Button
          variant="tertiary"
          label="+ / −"
          accessibilityLabel={t('{label}: change sign', { label })}
          onPress={toggleSign}
        />
      }
    />
  );
}
