import type { ReactNode } from 'react';

import { FormTextField } from '../../../common/forms/FormFields';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { FieldPair } from './FieldPair';
import type { ChangeOrderFieldsProps } from './useChangeOrderForm';

export function WorkFields({ control }: ChangeOrderFieldsProps): ReactNode {
  const { job } = useJobRecord();
  return (
    <>
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What you found, and what you will do"
        content="paragraph"
      />
      <FieldPair>
        <FormTextField control={control} name="laborHours" label="Labor hours" content="decimal" />
        <FormTextField
          control={control}
          name="rateMinor"
          label={`Hourly rate (${job.currency})`}
          content="decimal"
        />
      </FieldPair>
    </>
  );
}
