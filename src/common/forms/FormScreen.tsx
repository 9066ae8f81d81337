import type { ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { useTranslator } from '../../ui/LocaleContext';
import { ActionScreen } from '../async/ActionScreen';
import { useAsyncAction } from '../async/useAsyncAction';
import { navigateBack } from '../navigation/routes';
import { useDiscardGuard } from '../navigation/useDiscardGuard';

interface FormScreenProps<Input extends FieldValues, Output, Result> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  saveLabel?: string;
  onSave: (values: Output) => Promise<Result>;
  /** Navigates away. The default goes back. */
  onSaved?: (result: Result) => void;
  children: ReactNode;
}

/** A form with one Save button. It keeps its input after a failed save and asks before discarding it. */
export function FormScreen<Input extends FieldValues, Output, Result>({
  title,
  form,
  saveLabel,
  onSave,
  onSaved = navigateBack,
  children,
}: FormScreenProps<Input, Output, Result>): ReactNode {
  const t = useTranslator();
  const { isDirty } = useFormState({ control: form.control });
  const { discardDialog, allowLeaving } = useDiscardGuard(isDirty);
  const save = useAsyncAction(
    form.handleSubmit(async (values) => {
      const result = await onSave(values);
      allowLeaving();
      onSaved(result);
    }),
  );

  return (
    <ActionScreen title={title} actionLabel={saveLabel ?? t('Save')} action={save}>
      {children}
      {discardDialog}
    </ActionScreen>
  );
}
