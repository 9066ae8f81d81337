import { yupResolver } from '@hookform/resolvers/yup';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { ObjectSchema } from 'yup';

/** A form that holds `Input`, the text as typed, and submits the `Output` that `schema` parses. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: ObjectSchema<Output>,
  defaultValues: Input,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    // yup types only a schema's output, so the resolver's input type has to be asserted.
    resolver: yupResolver(schema) as unknown as Resolver<Input, unknown, Output>,
    defaultValues: defaultValues as DefaultValues<Input>,
  });
}
