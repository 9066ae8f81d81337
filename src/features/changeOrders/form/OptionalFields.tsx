import type { ReactNode } from 'react';
import { type FieldErrors, useWatch } from 'react-hook-form';

import { FormChoiceField, FormTextField } from '../../../common/forms/FormFields';
import { listOptions } from '../../../ui/ChoiceGroup';
import type { ChangeOrderFormInput, ScheduleDirection, TaxBase } from './changeOrderFormInput';
import type { ChangeOrderFieldsProps } from './useChangeOrderForm';

const KIND_OPTIONS = listOptions<ChangeOrderFormInput['kind']>({
  charge: 'Charge',
  credit: 'Credit',
});
const TAX_OPTIONS = listOptions<TaxBase>({
  none: 'No tax',
  materials: 'On materials',
  all: 'On everything',
});
const SCHEDULE_OPTIONS = listOptions<ScheduleDirection>({
  none: 'No change',
  later: 'Later',
  earlier: 'Earlier',
});

export function hasOptionalFieldError(errors: FieldErrors<ChangeOrderFormInput>): boolean {
  return [errors.taxRatePct, errors.scheduleDays, errors.paymentChange].some(Boolean);
}

export function OptionalFields({ control }: ChangeOrderFieldsProps): ReactNode {
  const [taxBase, scheduleDirection] = useWatch({
    control,
    name: ['taxBase', 'scheduleDirection'],
  });
  return (
    <>
      <FormChoiceField
        control={control}
        name="kind"
        label="Charge or credit"
        hint="A credit lowers the price of the job."
        options={KIND_OPTIONS}
      />
      <FormChoiceField control={control} name="taxBase" label="Tax" options={TAX_OPTIONS} />
      {taxBase !== 'none' && (
        <FormTextField control={control} name="taxRatePct" label="Tax rate (%)" content="decimal" />
      )}
      <FormChoiceField
        control={control}
        name="scheduleDirection"
        label="Completion date"
        options={SCHEDULE_OPTIONS}
      />
      {scheduleDirection !== 'none' && (
        <FormTextField
          control={control}
          name="scheduleDays"
          label={`Days ${scheduleDirection}`}
          content="integer"
        />
      )}
      <FormTextField
        control={control}
        name="paymentChange"
        label="Effect on payments"
        hint="For example, Due with the final payment. Leave it empty for no change."
        content="sentence"
        isLast
      />
    </>
  );
}
