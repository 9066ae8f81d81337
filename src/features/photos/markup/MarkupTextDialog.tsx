import type { ReactNode } from 'react';
import { object } from 'yup';
import { FormTextField } from '../../../common/forms/FormFields';
import { createTextSchema } from '../../../common/forms/textSchemas';
import { useSchemaForm } from '../../../common/forms/useSchemaForm';
import { MAX_MARKUP_TEXT_LENGTH } from '../../../domain/photo/markupEditing';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { useTranslator } from '../../../ui/LocaleContext';

const textSchema = object({ text: createTextSchema(MAX_MARKUP_TEXT_LENGTH) });

interface MarkupTextDialogProps {
  /** Receives the trimmed text, which is empty on cancel. */
  onClose: (text: string) => void;
}

export function MarkupTextDialog({ onClose }: MarkupTextDialogProps): ReactNode {
  const t = useTranslator();
  const form = useSchemaForm(textSchema, { text: '' });
  const submitText = form.handleSubmit(({ text }) => onClose(text));
  return (
    // Android's Back button keeps what was typed. Undo removes it.
    <Dialog title={t('Add text')} onClose={() => void submitText()}>
      <FormTextField
        control={form.control}
        name="text"
        label={t('Text on the photo')}
        content="sentence"
        autoFocus
        isLast
      />
      <Button variant="primary" label={t('Add')} onPress={() => void submitText()} />
      <Button variant="tertiary" label={t('Cancel')} onPress={() => onClose('')} />
    </Dialog>
  );
}
