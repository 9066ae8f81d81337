import { useEffect, useMemo } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useSchemaForm } from '../../../common/forms/useSchemaForm';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useLocaleInfo } from '../../../common/locale/localeHooks';
import type { ChangeOrderFormInput } from './changeOrderFormInput';
import { type ChangeOrderFormOutput, createChangeOrderSchema } from './changeOrderSchema';

export type ChangeOrderFormMethods = UseFormReturn<
  ChangeOrderFormInput,
  unknown,
  ChangeOrderFormOutput
>;

export interface ChangeOrderFieldsProps {
  form: ChangeOrderFormMethods;
}

export function useChangeOrderForm(initialInput: ChangeOrderFormInput): ChangeOrderFormMethods {
  const { currency } = useJobRecord().job;
  const { locale } = useLocaleInfo();
  const schema = useMemo(() => createChangeOrderSchema(currency, locale), [currency, locale]);
  const form = useSchemaForm(schema, initialInput);
  const { subscribe, trigger } = form;

  // react-hook-form revalidates only the changed field, but here one field can resolve the error
  // of another: clearing the hours makes the rate optional.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ isSubmitted }) => {
          if (isSubmitted) void trigger();
        },
      }),
    [subscribe, trigger],
  );
  return form;
}
