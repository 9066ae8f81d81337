import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../../common/job/useAmountFormatter';
import { useLocaleInfo } from '../../../common/locale/localeHooks';
import type { MaterialLine } from '../../../domain/changeOrder/changeOrderTerms';
import { listMatchingSuggestions } from '../../../domain/suggestion/suggestion';
import { ErrorNotice } from '../../../ui/Notice';
import { convertMaterialToInput } from '../form/changeOrderFormInput';
import type { ChangeOrderFieldsProps } from '../form/useChangeOrderForm';
import { SuggestionRow } from './SuggestionRow';
import type { Autocomplete } from './useAutocomplete';

interface MaterialSuggestionsProps extends ChangeOrderFieldsProps {
  index: number;
  autocomplete: Autocomplete;
}

/** Earlier materials that match the name of one line. Each fills in the line, except its quantity. */
export function MaterialSuggestions({
  form,
  index,
  autocomplete,
}: MaterialSuggestionsProps): ReactNode {
  const { locale } = useLocaleInfo();
  const { currency } = useJobRecord().job;
  const formatAmount = useAmountFormatter();
  const { name, qty } = useWatch({ control: form.control, name: `materials.${index}` });
  const matches = listMatchingSuggestions(
    autocomplete.suggestions.filter((suggestion) => suggestion.type === 'material'),
    name,
  );

  function formatUnitCost({ unitCostMinor, unit }: MaterialLine): string {
    const amount = formatAmount(unitCostMinor);
    return unit ? `${amount} / ${unit}` : amount;
  }

  function applyLine(line: MaterialLine): void {
    const lineInput = { ...convertMaterialToInput(line, currency, locale), qty };
    form.setValue(`materials.${index}`, lineInput, { shouldValidate: true });
    autocomplete.closeSuggestions();
    form.setFocus(`materials.${index}.qty`);
  }

  return (
    <>
      <ErrorNotice message={autocomplete.errorMessage} />
      {matches.map((suggestion) => (
        <SuggestionRow
          key={suggestion.searchText}
          name={suggestion.line.name}
          priceText={formatUnitCost(suggestion.line)}
          onPress={() => applyLine(suggestion.line)}
          onRemove={() => autocomplete.removeSuggestion(suggestion)}
        />
      ))}
    </>
  );
}
