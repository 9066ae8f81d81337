import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useWatch } from 'react-hook-form';
import { defineMessage, type Message } from '../../domain/text/translation';
import { listOptions } from '../../ui/ChoiceGroup';
import { useTranslator } from '../../ui/LocaleContext';
import { FormChoiceField, FormTextField } from '../forms/FormFields';
import type { TaxBase } from './taxInput';

const TAX_BASE_LABELS: Record<TaxBase, Message> = {
  none: defineMessage('No tax'),
  materials: defineMessage('On materials'),
  all: defineMessage('On everything'),
};

interface TaxFieldsProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  baseName: FieldPathByValue<Input, string>;
  rateName: FieldPathByValue<Input, string>;
  label: string;
  /** Shown below the rate. */
  hint: string;
}

export function TaxFields<Input extends FieldValues, Output>({
  control,
  baseName,
  rateName,
  label,
  hint,
}: TaxFieldsProps<Input, Output>): ReactNode {
  const t = useTranslator();
  const hasTax = useWatch({ control, name: baseName }) !== 'none';
  return (
    <>
      <FormChoiceField
        control={control}
        name={baseName}
        label={label}
        options={listOptions(TAX_BASE_LABELS, t)}
      />
      {hasTax && (
        <FormTextField
          control={control}
          name={rateName}
          label={t('Tax rate (%)')}
          hint={hint}
          content="decimal"
        />
      )}
    </>
  );
}
