import { type ReactNode, useState } from 'react';

import type { Option } from './ChoiceGroup';
import { Field, type FieldProps } from './Field';
import { OptionPickerModal } from './OptionPickerModal';
import { PickerButton } from './PickerButton';

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice from a list that opens over the screen. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label ?? value;

  function selectOption(option: Option<Value>): void {
    setIsOpen(false);
    if (option.value !== value) onChange(option.value);
  }

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={valueText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPickerModal
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={selectOption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
