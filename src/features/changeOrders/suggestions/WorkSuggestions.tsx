import { cloneDeep, pick } from 'es-toolkit';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../../common/job/useAmountFormatter';
import { useLocaleInfo } from '../../../common/locale/localeHooks';
import { calculateCosts } from '../../../domain/changeOrder/changeOrderCosts';
import { listStoredPhotos } from '../../../domain/changeOrder/changeOrderPhotos';
import {
  listMatchingSuggestions,
  type WorkSuggestion,
  type WorkTerms,
} from '../../../domain/suggestion/suggestion';
import { IconButton } from '../../../ui/IconButton';
import { useTranslator } from '../../../ui/LocaleContext';
import { ErrorNotice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { convertWorkToInput, hasPriceInput, type WorkInput } from '../form/changeOrderFormInput';
import { useCameraLauncher } from '../form/useCameraLauncher';
import type { ChangeOrderFieldsProps } from '../form/useChangeOrderForm';
import type { OfferUndo } from '../form/useUndoNotice';
import { SuggestionRow } from './SuggestionRow';
import type { Autocomplete } from './useAutocomplete';

interface WorkSuggestionsProps extends ChangeOrderFieldsProps {
  autocomplete: Autocomplete;
  offerUndo: OfferUndo;
}

/** Earlier change orders that match the description. Each fills in its description and price. */
export function WorkSuggestions({
  form,
  autocomplete,
  offerUndo,
}: WorkSuggestionsProps): ReactNode {
  const t = useTranslator();
  const { locale } = useLocaleInfo();
  const record = useJobRecord();
  const formatAmount = useAmountFormatter();
  const openCamera = useCameraLauncher(form);
  const [description, photoIds] = useWatch({
    control: form.control,
    name: ['description', 'photoIds'],
  });
  const { currency } = record.job;
  const hasPhoto = listStoredPhotos(record, photoIds).length > 0;
  const matches = listMatchingSuggestions(
    autocomplete.suggestions.filter((suggestion) => suggestion.type === 'work'),
    description,
  );

  function setWorkInput(workInput: WorkInput): void {
    form.reset({ ...form.getValues(), ...workInput });
  }

  function applyTerms(terms: WorkTerms): void {
    const previousInput = cloneDeep(form.getValues());
    const workInput = convertWorkToInput(terms, currency, locale);
    const { hourlyRate } = terms.laborHours > 0 ? workInput : previousInput;
    setWorkInput({ ...workInput, hourlyRate });
    autocomplete.closeSuggestions();
    Keyboard.dismiss();
    if (hasPriceInput(previousInput)) {
      const fieldNames = Object.keys(workInput) as (keyof WorkInput)[];
      offerUndo(t('Price replaced'), () => setWorkInput(pick(previousInput, fieldNames)));
    }
  }

  function applyTermsWithPhoto(terms: WorkTerms): void {
    applyTerms(terms);
    openCamera();
  }

  function renderSuggestion(suggestion: WorkSuggestion): ReactNode {
    const { searchText, terms } = suggestion;
    return (
      <SuggestionRow
        key={searchText}
        name={terms.description}
        priceText={formatAmount(calculateCosts({ ...terms, tax: null }, currency).totalMinor)}
        accessory={
          !hasPhoto && (
            <IconButton
              icon={Camera}
              accessibilityLabel={t('Use {name} with a new photo', { name: terms.description })}
              onPress={() => applyTermsWithPhoto(terms)}
            />
          )
        }
        onPress={() => applyTerms(terms)}
        onRemove={() => autocomplete.removeSuggestion(suggestion)}
      />
    );
  }

  return (
    <>
      <ErrorNotice message={autocomplete.errorMessage} />
      {description === '' && matches.length > 0 && (
        <Text variant="captionStrong">{t('Or repeat earlier work')}</Text>
      )}
      {matches.map(renderSuggestion)}
    </>
  );
}
