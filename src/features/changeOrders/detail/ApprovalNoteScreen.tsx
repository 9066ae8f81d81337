import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { object, type ObjectSchema, string } from 'yup';

import { DateField } from '../../../common/forms/DateField';
import { FormChoiceField, FormTextField } from '../../../common/forms/FormFields';
import { FormScreen } from '../../../common/forms/FormScreen';
import { createTextSchema } from '../../../common/forms/textSchemas';
import { useSchemaForm } from '../../../common/forms/useSchemaForm';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import {
  APPROVAL_METHOD_LABELS,
  type ApprovalMethod,
  type ApprovalNote,
} from '../../../domain/changeOrder/changeOrder';
import { MAX_TEXT_LENGTHS } from '../../../domain/limits';
import { useServices } from '../../../services/ServicesContext';
import { getToday } from '../../../services/systemClock';
import { useAppDispatch } from '../../../store/hooks';
import { listOptions } from '../../../ui/ChoiceGroup';
import { Notice } from '../../../ui/Notice';
import { saveApprovalNote } from '../changeOrderThunks';
import { type ChangeOrderProps, withChangeOrder } from '../withChangeOrder';

const METHOD_OPTIONS = listOptions(APPROVAL_METHOD_LABELS);

const approvalNoteSchema: ObjectSchema<ApprovalNote> = object({
  approverName: createTextSchema(MAX_TEXT_LENGTHS.name).required('Enter who approved it.'),
  method: string<ApprovalMethod>().required(),
  approvedOn: string().required(),
});

function ApprovalNoteForm({ changeOrder }: ChangeOrderProps): ReactNode {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { job } = useJobRecord();
  const initialNote: ApprovalNote = changeOrder.approvalNote ?? {
    approverName: job.clientName,
    method: 'text',
    approvedOn: getToday(clock),
  };
  const form = useSchemaForm(approvalNoteSchema, initialNote);
  const { field: dateField } = useController({ control: form.control, name: 'approvedOn' });

  return (
    <FormScreen
      title="Note an approval"
      form={form}
      saveLabel="Save note"
      onSave={(note) => dispatch(saveApprovalNote(job.id, changeOrder.id, note))}
    >
      <FormTextField
        control={form.control}
        name="approverName"
        label="Who approved"
        content="name"
        isLast
      />
      <FormChoiceField control={form.control} name="method" label="How" options={METHOD_OPTIONS} />
      <DateField label="When" value={dateField.value} onChange={dateField.onChange} />
      <Notice tone="neutral" message="The change order stays pending until the client signs it." />
    </FormScreen>
  );
}

export const ApprovalNoteScreen = withChangeOrder(ApprovalNoteForm);
