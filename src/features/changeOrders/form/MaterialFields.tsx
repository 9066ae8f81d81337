import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { MAX_MATERIAL_LINE_COUNT } from '../../../domain/limits';
import { Button } from '../../../ui/Button';
import { useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';
import { Column } from '../../../ui/Stacks';
import { MaterialSuggestions } from '../suggestions/MaterialSuggestions';
import type { Autocomplete } from '../suggestions/useAutocomplete';
import { BLANK_MATERIAL_LINE } from './changeOrderFormInput';
import { formatMaterialLimitMessage } from './changeOrderSchema';
import { MaterialLineFields } from './MaterialLineFields';
import type { ChangeOrderFieldsProps } from './useChangeOrderForm';
import type { OfferUndo } from './useUndoNotice';

interface MaterialFieldsProps extends ChangeOrderFieldsProps {
  autocomplete: Autocomplete;
  offerUndo: OfferUndo;
}

export function MaterialFields({ form, autocomplete, offerUndo }: MaterialFieldsProps): ReactNode {
  const t = useTranslator();
  const { fields, append, insert, remove } = useFieldArray({
    control: form.control,
    name: 'materials',
  });

  function removeLine(index: number): void {
    const line = { ...form.getValues(`materials.${index}`) };
    remove(index);
    offerUndo(t('Material {number} removed', { number: index + 1 }), () =>
      insert(index, line, { shouldFocus: false }),
    );
  }

  return (
    <Column gap="sm">
      {fields.map(({ id }, index) => (
        <MaterialLineFields
          key={id}
          form={form}
          index={index}
          suggestions={
            autocomplete.fieldName === `materials.${index}.name` && (
              <MaterialSuggestions form={form} index={index} autocomplete={autocomplete} />
            )
          }
          onRemove={() => removeLine(index)}
        />
      ))}
      {fields.length < MAX_MATERIAL_LINE_COUNT ? (
        <Button
          variant="tertiary"
          icon={Plus}
          label={t('Add material')}
          onPress={() => append(BLANK_MATERIAL_LINE)}
        />
      ) : (
        <Notice
          tone={fields.length > MAX_MATERIAL_LINE_COUNT ? 'danger' : 'neutral'}
          message={formatMaterialLimitMessage()}
        />
      )}
    </Column>
  );
}
