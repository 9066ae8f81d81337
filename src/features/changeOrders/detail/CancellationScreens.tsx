import type { ReactNode } from 'react';
import { object } from 'yup';
import { FormTextField } from '../../../common/forms/FormFields';
import { FormScreen } from '../../../common/forms/FormScreen';
import { createTextSchema } from '../../../common/forms/textSchemas';
import { useSchemaForm } from '../../../common/forms/useSchemaForm';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../../common/job/useAmountFormatter';
import { sumAuthorizedMinor } from '../../../domain/changeOrder/changeOrderCosts';
import {
  type CancelledStatus,
  VOID_REASON_MESSAGE,
} from '../../../domain/changeOrder/changeOrderTransitions';
import { isKnownToClient } from '../../../domain/changeOrder/sentContent';
import { MAX_TEXT_LENGTHS } from '../../../domain/limits';
import { translateMessage } from '../../../domain/text/appTranslation';
import { defineMessage, type Message } from '../../../domain/text/translation';
import { useAppDispatch } from '../../../store/hooks';
import { useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { cancelChangeOrder } from '../changeOrderThunks';
import { type ChangeOrderProps, withChangeOrder } from '../withChangeOrder';

const reasonSchema = createTextSchema(MAX_TEXT_LENGTHS.reason);

const TITLES: Record<CancelledStatus, Message<'number'>> = {
  declined: defineMessage('Decline change order {number}'),
  voided: defineMessage('Void change order {number}'),
};

const CANCELLATION_FORMS = {
  declined: {
    saveLabel: defineMessage('Decline change order'),
    reasonLabel: defineMessage('Reason (optional)'),
    schema: object({ reason: reasonSchema }),
  },
  voided: {
    saveLabel: defineMessage('Void change order'),
    reasonLabel: defineMessage('Reason'),
    schema: object({ reason: reasonSchema.required(() => translateMessage(VOID_REASON_MESSAGE)) }),
  },
};

interface CancellationFormProps extends ChangeOrderProps {
  status: CancelledStatus;
}

function CancellationForm({ changeOrder, status }: CancellationFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const record = useJobRecord();
  const formatAmount = useAmountFormatter();
  const { saveLabel, reasonLabel, schema } = CANCELLATION_FORMS[status];
  const form = useSchemaForm(schema, { reason: '' });
  const { id, number, terms, totalMinor } = changeOrder;

  return (
    <FormScreen
      title={t(TITLES[status], { number })}
      form={form}
      saveLabel={t(saveLabel)}
      onSave={({ reason }) => dispatch(cancelChangeOrder(record.job.id, id, status, reason))}
    >
      <Text variant="bodyStrong" numberOfLines={3}>
        {terms.description}
      </Text>
      <Notice
        tone="warning"
        title={t('This cannot be undone')}
        message={t('It stays on record, and its {amount} is left out of the total.', {
          amount: formatAmount(totalMinor),
        })}
      />
      {changeOrder.status === 'authorized' && record.job.originalPriceMinor !== null && (
        <Text variant="bodyStrong">
          {t('The job total will be {amount}.', {
            amount: formatAmount(
              record.job.originalPriceMinor + sumAuthorizedMinor(record.changeOrders) - totalMinor,
            ),
          })}
        </Text>
      )}
      <Text>
        {status === 'declined' || !isKnownToClient(record, changeOrder)
          ? t('Anyone who gets the job report or the evidence ZIP can read the reason.')
          : t(
              'Your client will read the reason. It prints on the void notice, and on the copy of anything signed together with it. It is also in the job report and the evidence ZIP.',
            )}
      </Text>
      <FormTextField
        control={form.control}
        name="reason"
        label={t(reasonLabel)}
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
