import type { ReactNode } from 'react';
import { object } from 'yup';

import { FormTextField } from '../../../common/forms/FormFields';
import { FormScreen } from '../../../common/forms/FormScreen';
import { createTextSchema } from '../../../common/forms/textSchemas';
import { useSchemaForm } from '../../../common/forms/useSchemaForm';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../../common/job/useAmountFormatter';
import {
  type CancelledStatus,
  VOID_REASON_MESSAGE,
} from '../../../domain/changeOrder/changeOrderTransitions';
import { MAX_TEXT_LENGTHS } from '../../../domain/limits';
import { useAppDispatch } from '../../../store/hooks';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { cancelChangeOrder } from '../changeOrderThunks';
import { type ChangeOrderProps, withChangeOrder } from '../withChangeOrder';

const reasonSchema = createTextSchema(MAX_TEXT_LENGTHS.reason);

const CLOSURE_FORMS = {
  declined: {
    verb: 'Decline',
    reasonLabel: 'Reason (optional)',
    schema: object({ reason: reasonSchema }),
  },
  voided: {
    verb: 'Void',
    reasonLabel: 'Reason',
    schema: object({ reason: reasonSchema.required(VOID_REASON_MESSAGE) }),
  },
};

interface CancellationFormProps extends ChangeOrderProps {
  status: CancelledStatus;
}

function CancellationForm({ changeOrder, status }: CancellationFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const { job } = useJobRecord();
  const formatAmount = useAmountFormatter();
  const { verb, reasonLabel, schema } = CLOSURE_FORMS[status];
  const form = useSchemaForm(schema, { reason: '' });

  return (
    <FormScreen
      title={`${verb} change order ${changeOrder.number}`}
      form={form}
      saveLabel={`${verb} change order`}
      onSave={({ reason }) => dispatch(cancelChangeOrder(job.id, changeOrder.id, status, reason))}
    >
      <Text variant="bodyStrong" numberOfLines={3}>
        {changeOrder.terms.description}
      </Text>
      <Notice
        tone="warning"
        title="This cannot be undone"
        message={`It stays on record, and its ${formatAmount(changeOrder.totalMinor)} is left out of the total.`}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={reasonLabel}
        hint="It prints on the job report."
        content="paragraph"
      />
    </FormScreen>
  );
}

export const DeclineChangeOrderScreen = withChangeOrder((props) => (
  <CancellationForm {...props} status="declined" />
));

export const VoidChangeOrderScreen = withChangeOrder((props) => (
  <CancellationForm {...props} status="voided" />
));
