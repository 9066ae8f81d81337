import { type ReactNode, useState } from 'react';

import type { Option } from './ChoiceGroup';
import { Field, type FieldProps } from './Field';
import { FullScreenModal } from './FullScreenModal';
import { Header } from './Header';
import { List } from './List';
import { PickerButton } from './PickerButton';
import { Screen } from './Screen';
import { SearchField } from './SearchField';
import { SelectionRow } from './SelectionRow';
import { Text } from './Text';

const MIN_SEARCHABLE_OPTION_COUNT = 20;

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
  const [query, setQuery] = useState('');
  const valueText = options.find((option) => option.value === value)?.label ?? value;
  const matchingOptions = options.filter(({ label }) =>
    label.toLowerCase().includes(query.trim().toLowerCase()),
  );

  function closeList(): void {
    setIsOpen(false);
    setQuery('');
  }

  function selectOption(option: Option<Value>): void {
    closeList();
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
        <FullScreenModal onClose={closeList}>
          <Screen
            header={<Header title={fieldProps.label} onBack={closeList} />}
            isScrollable={false}
          >
            <List
              items={matchingOptions}
              getKey={(option) => option.value}
              gap="xs"
              header={
                options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
                  <SearchField label="Search" value={query} onChangeText={setQuery} />
                )
              }
              emptyState={<Text>Nothing matches. Try fewer letters.</Text>}
              renderItem={(option) => (
                <SelectionRow
                  role="radio"
                  label={option.label}
                  isSelected={option.value === value}
                  onPress={() => selectOption(option)}
                />
              )}
            />
          </Screen>
        </FullScreenModal>
      )}
    </Field>
  );
}
