import { useEffect, useMemo } from 'react';
import type { Control, UseFormReturn } from 'react-hook-form';

import { useSchemaForm } from '../../../common/forms/useSchemaForm';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useLocale } from '../../../ui/LocaleContext';
import type { ChangeOrderFormInput } from './changeOrderFormInput';
import { type ChangeOrderFormOutput, createChangeOrderSchema } from './changeOrderSchema';

export interface ChangeOrderFieldsProps {
  control: Control<ChangeOrderFormInput, unknown, ChangeOrderFormOutput>;
}

export function useChangeOrderForm(
  initialInput: ChangeOrderFormInput,
): UseFormReturn<ChangeOrderFormInput, unknown, ChangeOrderFormOutput> {
  const { currency } = useJobRecord().job;
  const locale = useLocale();
  const schema = useMemo(() => createChangeOrderSchema(currency, locale), [currency, locale]);
  const form = useSchemaForm(schema, initialInput);
  const { subscribe, trigger } = form;

  // react-hook-form revalidates only the changed field, but here one field can resolve the error
  // of another: clearing the hours makes the rate optional.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ isSubmitted, type }) => {
          if (isSubmitted && type === 'change') void trigger();
        },
      }),
    [subscribe, trigger],
  );
  return form;
}
