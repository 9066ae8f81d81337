import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { ChoiceGroup, type Option } from '../../ui/ChoiceGroup';
import { Field } from '../../ui/Field';
import { SelectField } from '../../ui/SelectField';
import { TextField, type TextFieldProps } from '../../ui/TextField';

export interface FieldBinding<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

type FormTextFieldProps = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'errorMessage' | 'inputRef'
>;

interface FormOptionsProps {
  label: string;
  hint?: string;
  options: readonly Option<string>[];
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Input, Output> & FormTextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      inputRef={ref}
      value={value}
      onChangeText={onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}

export function FormChoiceField<Input extends FieldValues, Output>({
  control,
  name,
  options,
  ...props
}: FieldBinding<Input, Output> & FormOptionsProps): ReactNode {
  const { field } = useController({ control, name });
  return (
    <Field {...props}>
      <ChoiceGroup
        accessibilityLabel={props.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function FormSelectField<Input extends FieldValues, Output>({
  control,
  name,
  onChange,
  ...props
}: FieldBinding<Input, Output> & FormOptionsProps & { onChange?: () => void }): ReactNode {
  const { field } = useController({ control, name, rules: { onChange } });
  return <SelectField {...props} value={field.value} onChange={field.onChange} />;
}
