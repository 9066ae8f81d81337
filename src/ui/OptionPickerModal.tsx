import { deburr } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import type { Option } from './ChoiceGroup';
import { FullScreenModal } from './FullScreenModal';
import { Header } from './Header';
import { List } from './List';
import { useTranslator } from './LocaleContext';
import { Screen } from './Screen';
import { SearchField } from './SearchField';
import { SelectionRow } from './SelectionRow';
import { Text } from './Text';

const MIN_SEARCHABLE_OPTION_COUNT = 20;

interface OptionPickerModalProps<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (option: Option<Value>) => void;
  onClose: () => void;
}

/** Lists `options` over the current screen, with a search field when the list is long. */
export function OptionPickerModal<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionPickerModalProps<Value>): ReactNode {
  const t = useTranslator();
  const [query, setQuery] = useState('');
  // People name money in the plural: "pesos", "quetzales".
  const searchText = deburr(query)
    .trim()
    .toLowerCase()
    .replace(/(?<=...)e?s$/, '');
  const matchingOptions = options.filter(({ label }) =>
    deburr(label).toLowerCase().includes(searchText),
  );

  return (
    <FullScreenModal onClose={onClose}>
      <Screen header={<Header title={title} onBack={onClose} />} isScrollable={false}>
        <List
          items={matchingOptions}
          getKey={(option) => option.value}
          gap="xs"
          header={
            options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
              <SearchField label={t('Search')} value={query} onChangeText={setQuery} />
            )
          }
          emptyState={<Text>{t('Nothing matches. Try fewer letters.')}</Text>}
          renderItem={(option) => (
            <SelectionRow
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onSelect(option)}
            />
          )}
        />
      </Screen>
    </FullScreenModal>
  );
}
