import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';

import { FormTextField } from '../../../common/forms/FormFields';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { MAX_MATERIAL_LINE_COUNT } from '../../../domain/limits';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Notice } from '../../../ui/Notice';
import { Column } from '../../../ui/Stacks';
import { BLANK_MATERIAL_LINE } from './changeOrderFormInput';
import { MATERIAL_LIMIT_MESSAGE } from './changeOrderSchema';
import { FieldPair } from './FieldPair';
import type { ChangeOrderFieldsProps } from './useChangeOrderForm';

interface MaterialLineFieldsProps extends ChangeOrderFieldsProps {
  index: number;
  onRemove: () => void;
}

function MaterialLineFields({ control, index, onRemove }: MaterialLineFieldsProps): ReactNode {
  const { job } = useJobRecord();
  return (
    <Card>
      <FormTextField
        control={control}
        name={`materials.${index}.name`}
        label={`Material ${index + 1}`}
        content="sentence"
        accessory={
          <IconButton
            icon={Trash}
            accessibilityLabel={`Remove material ${index + 1}`}
            onPress={onRemove}
          />
        }
      />
      <FieldPair>
        <FormTextField
          control={control}
          name={`materials.${index}.qty`}
          label="Quantity"
          content="decimal"
        />
        <FormTextField
          control={control}
          name={`materials.${index}.unitCostMinor`}
          label={`Unit cost (${job.currency})`}
          content="decimal"
        />
      </FieldPair>
    </Card>
  );
}

export function MaterialFields({ control }: ChangeOrderFieldsProps): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'materials' });
  return (
    <Column gap="sm">
      {fields.map(({ id }, index) => (
        <MaterialLineFields
          key={id}
          control={control}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_MATERIAL_LINE_COUNT ? (
        <Button
          variant="tertiary"
          icon={Plus}
          label="Add material"
          onPress={() => append(BLANK_MATERIAL_LINE)}
        />
      ) : (
        <Notice tone="neutral" message={MATERIAL_LIMIT_MESSAGE} />
      )}
    </Column>
  );
}
