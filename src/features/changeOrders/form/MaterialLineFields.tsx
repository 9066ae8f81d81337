import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormTextField } from '../../../common/forms/FormFields';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { useTranslator } from '../../../ui/LocaleContext';
import { SelectionRow } from '../../../ui/SelectionRow';
import { Row } from '../../../ui/Stacks';
import { FieldCell } from './FieldCell';
import { DEFAULT_QUANTITY } from './materialLineSchema';
import type { ChangeOrderFieldsProps } from './useChangeOrderForm';

const MIN_SHORT_FIELD_WIDTH = 72;
const MIN_COST_FIELD_WIDTH = 124;

interface MaterialLineProps extends ChangeOrderFieldsProps {
  index: number;
}

interface MaterialLineFieldsProps extends MaterialLineProps {
  /** Shown below the name. */
  suggestions: ReactNode;
  onRemove: () => void;
}

function UntaxedCheckbox({ form: { control }, index }: MaterialLineProps): ReactNode {
  const t = useTranslator();
  const hasTax = useWatch({ control, name: 'taxBase' }) !== 'none';
  const { field } = useController({ control, name: `materials.${index}.isUntaxed` });
  return (
    hasTax && (
      <SelectionRow
        role="checkbox"
        label={t('No tax on this line')}
        isSelected={field.value}
        onPress={() => field.onChange(!field.value)}
      />
    )
  );
}

export function MaterialLineFields({
  form,
  index,
  suggestions,
  onRemove,
}: MaterialLineFieldsProps): ReactNode {
  const t = useTranslator();
  const { currency } = useJobRecord().job;
  const { control } = form;
  const number = index + 1;
  return (
    <Card>
      <FormTextField
        control={control}
        name={`materials.${index}.name`}
        label={t('Material {number}', { number })}
        content="sentence"
        accessory={
          <IconButton
            icon={Trash}
            accessibilityLabel={t('Remove material {number}', { number })}
            onPress={onRemove}
          />
        }
      />
      {suggestions}
      <Row canWrap>
        <FieldCell minWidth={MIN_SHORT_FIELD_WIDTH}>
          <FormTextField
            control={control}
            name={`materials.${index}.qty`}
            label={t('Quantity')}
            placeholder={String(DEFAULT_QUANTITY)}
            content="fraction"
          />
        </FieldCell>
        <FieldCell minWidth={MIN_COST_FIELD_WIDTH}>
          <FormTextField
            control={control}
            name={`materials.${index}.unitCost`}
            label={t('Unit cost ({currency})', { currency })}
            content="decimal"
          />
        </FieldCell>
        <FieldCell minWidth={MIN_SHORT_FIELD_WIDTH}>
          <FormTextField
            control={control}
            name={`materials.${index}.unit`}
            label={t('Unit')}
            placeholder={t('each')}
            content="unit"
          />
        </FieldCell>
      </Row>
      <UntaxedCheckbox form={form} index={index} />
    </Card>
  );
}
