import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '../../../common/forms/FormFields';
import { formatMoneyInput } from '../../../common/forms/numberSchemas';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../../common/job/useAmountFormatter';
import { useLocaleInfo } from '../../../common/locale/localeHooks';
import { Button } from '../../../ui/Button';
import { useTranslator } from '../../../ui/LocaleContext';
import { Column } from '../../../ui/Stacks';
import type { Autocomplete } from '../suggestions/useAutocomplete';
import { WorkSuggestions } from '../suggestions/WorkSuggestions';
import { hasPriceInput } from './changeOrderFormInput';
import { type PricedDescription, splitTrailingPrice } from './trailingPrice';
import type { ChangeOrderFieldsProps } from './useChangeOrderForm';
import type { OfferUndo } from './useUndoNotice';

interface DescriptionFieldProps extends ChangeOrderFieldsProps {
  autocomplete: Autocomplete;
  offerUndo: OfferUndo;
}

/** Offers to move the amount of "Anti-slip, $350" to the flat price. */
function TrailingPriceButton({ form }: ChangeOrderFieldsProps): ReactNode {
  const t = useTranslator();
  const { locale } = useLocaleInfo();
  const { currency } = useJobRecord().job;
  const formatAmount = useAmountFormatter();
  const pricedDescription = useWatch({
    control: form.control,
    compute: (input) =>
      hasPriceInput(input) ? null : splitTrailingPrice(input.description, currency, locale),
  });

  function movePrice({ description, priceMinor }: PricedDescription): void {
    form.setValue('description', description);
    form.setValue('flatPrice', formatMoneyInput(priceMinor, currency, locale));
  }

  return (
    pricedDescription && (
      <Button
        label={t('Use {amount} as the flat price', {
          amount: formatAmount(pricedDescription.priceMinor),
        })}
        onPress={() => movePrice(pricedDescription)}
      />
    )
  );
}

export function DescriptionField({
  form,
  autocomplete,
  offerUndo,
}: DescriptionFieldProps): ReactNode {
  const t = useTranslator();
  const isFormEmpty = useWatch({
    control: form.control,
    compute: (input) => input.description === '' && !hasPriceInput(input),
  });
  return (
    <Column gap="sm">
      <FormTextField
        control={form.control}
        name="description"
        label={t('Description')}
        placeholder={t('What you found, and what you will do')}
        content="paragraph"
      />
      <TrailingPriceButton form={form} />
      {(isFormEmpty || autocomplete.fieldName === 'description') && (
        <WorkSuggestions form={form} autocomplete={autocomplete} offerUndo={offerUndo} />
      )}
    </Column>
  );
}
