import { sumBy } from 'es-toolkit';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { number, object, type ObjectSchema, string } from 'yup';
import { AttachmentField } from '../../../common/attachment/AttachmentField';
import { useAttachmentFiles } from '../../../common/attachment/useAttachmentFiles';
import { DateField } from '../../../common/forms/DateField';
import { FormChoiceField, FormTextField } from '../../../common/forms/FormFields';
import { FormScreen } from '../../../common/forms/FormScreen';
import { createTextSchema } from '../../../common/forms/textSchemas';
import { useSchemaForm } from '../../../common/forms/useSchemaForm';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../../common/job/useAmountFormatter';
import { navigateBack } from '../../../common/navigation/routes';
import { getNumberValues } from '../../../documents/changeOrderWording';
import {
  type ApprovalDetails,
  type ApprovalScope,
  isNoteOutdated,
  listApprovalScopes,
} from '../../../domain/changeOrder/approvalNotes';
import {
  APPROVAL_METHOD_LABELS,
  type ApprovalMethod,
  type ApprovalNote,
  type ChangeOrder,
  filterPendingByIds,
} from '../../../domain/changeOrder/changeOrder';
import type { JobRecord } from '../../../domain/job/jobRecord';
import { MAX_TEXT_LENGTHS } from '../../../domain/limits';
import { translateMessage } from '../../../domain/text/appTranslation';
import { useServices } from '../../../services/ServicesContext';
import { getToday } from '../../../services/systemClock';
import { useAppDispatch } from '../../../store/hooks';
import { listOptions } from '../../../ui/ChoiceGroup';
import { useTranslator } from '../../../ui/LocaleContext';
import { MessageScreen } from '../../../ui/MessageScreen';
import { Notice } from '../../../ui/Notice';
import { useChangeOrderIds } from '../useChangeOrderIds';
import { saveApprovalNotes } from './remoteApprovalThunks';
import { SentVersionField } from './SentVersionField';

interface FormValues extends ApprovalDetails {
  screenshotCount: number;
}

const formSchema: ObjectSchema<FormValues> = object({
  approverName: createTextSchema(MAX_TEXT_LENGTHS.name).required(() =>
    translateMessage('Enter who approved it.'),
  ),
  method: string<ApprovalMethod>().required(),
  approvedOn: string().required(),
  screenshotCount: number().defined(),
});

function ScopeNotices({ scopes }: { scopes: readonly ApprovalScope[] }): ReactNode {
  const t = useTranslator();
  const formatAmount = useAmountFormatter();
  const repricedScopes = scopes.filter(
    ({ changeOrder, totalMinor }) => changeOrder.totalMinor !== totalMinor,
  );
  return (
    <>
      <Notice
        tone="info"
        title={t('This yes covers {amount}', {
          amount: formatAmount(sumBy(scopes, ({ totalMinor }) => totalMinor)),
        })}
        message={t(
          '{count, plural, one {Change order {numbers} stays} other {Change orders {numbers} stay}} pending until the client signs.',
          getNumberValues(scopes.map(({ changeOrder }) => changeOrder.number)),
        )}
      />
      {repricedScopes.map(({ changeOrder, totalMinor }) => (
        <Notice
          key={changeOrder.id}
          tone="warning"
          message={t(
            'Change order {number} was sent at {sentAmount}. To get a yes for {amount}, send it again.',
            {
              number: changeOrder.number,
              sentAmount: formatAmount(totalMinor),
              amount: formatAmount(changeOrder.totalMinor),
            },
          )}
        />
      ))}
    </>
  );
}

/** The note of a single change order is corrected in place, unless it covers an earlier version. */
function findNoteToCorrect(
  record: JobRecord,
  [changeOrder, ...otherChangeOrders]: readonly ChangeOrder[],
): ApprovalNote | null {
  if (!changeOrder || otherChangeOrders.length > 0) return null;
  return isNoteOutdated(record, changeOrder) ? null : changeOrder.approvalNote;
}

function ApprovalNoteForm({ changeOrders }: { changeOrders: readonly ChangeOrder[] }): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const { clock } = useServices();
  const record = useJobRecord();
  const note = findNoteToCorrect(record, changeOrders);
  const defaultValues: FormValues = {
    approverName: note?.approverName ?? record.job.clientName,
    method: note?.method ?? 'text',
    approvedOn: note?.approvedOn ?? getToday(clock),
    screenshotCount: 0,
  };
  const form = useSchemaForm(formSchema, defaultValues);
  const { control } = form;
  const { field: dateField } = useController({ control, name: 'approvedOn' });
  const { field: countField } = useController({ control, name: 'screenshotCount' });
  const screenshots = useAttachmentFiles(countField.onChange);
  const [chosenHashes, setChosenHashes] = useState<Record<string, string>>({});
  const scopes = listApprovalScopes(record, changeOrders, {
    approvedOn: dateField.value,
    chosenHashes,
  });

  function saveNotes({ approverName, method, approvedOn }: FormValues): Promise<void> {
    const ids = changeOrders.map(({ id }) => id);
    return dispatch(
      saveApprovalNotes(
        record.job.id,
        ids,
        { approverName, method, approvedOn, chosenHashes },
        screenshots.files,
      ),
    );
  }

  return (
    <FormScreen
      title={t('Note an approval')}
      form={form}
      saveLabel={t('Save note')}
      onSave={saveNotes}
    >
      {scopes.map((scope) => (
        <SentVersionField
          key={scope.changeOrder.id}
          scope={scope}
          onChange={(hash) => setChosenHashes({ ...chosenHashes, [scope.changeOrder.id]: hash })}
        />
      ))}
      <ScopeNotices scopes={scopes} />
      <FormTextField
        control={control}
        name="approverName"
        label={t('Who approved')}
        content="name"
        isLast
      />
      <FormChoiceField
        control={control}
        name="method"
        label={t('How')}
        options={listOptions(APPROVAL_METHOD_LABELS, t)}
      />
      <DateField label={t('When')} value={dateField.value} onChange={dateField.onChange} />
      <AttachmentField
        {...screenshots}
        label={t('Screenshot (optional)')}
        hint={t('Once saved, it is sealed and cannot be removed. It prints in the job report.')}
      />
    </FormScreen>
  );
}

/** Notes one yes, given by text, e-mail or phone, for the change orders that the URL names. */
export function ApprovalNoteScreen(): ReactNode {
  const t = useTranslator();
  const changeOrders = filterPendingByIds(useJobRecord().changeOrders, useChangeOrderIds());
  if (changeOrders.length > 0) return <ApprovalNoteForm changeOrders={changeOrders} />;
  return (
    <MessageScreen
      headerTitle={t('Note an approval')}
      icon={FileX}
      title={t('Nothing to approve')}
      message={t('Go back and choose a pending change order.')}
      onBack={navigateBack}
    />
  );
}
