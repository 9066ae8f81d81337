import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useDraftAutosave } from '../../../common/drafts/useDraftAutosave';
import { useDraftGuard } from '../../../common/drafts/useDraftGuard';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getSignUrl } from '../../../common/navigation/changeOrderUrls';
import { navigateBack } from '../../../common/navigation/routes';
import { isNewTax } from '../../../domain/changeOrder/changeOrderDefaults';
import type { ChangeOrderInput } from '../../../domain/changeOrder/changeOrderEdit';
import { useServices } from '../../../services/ServicesContext';
import type { DraftId } from '../../../storage/drafts';
import { createCleanupErrorHandler } from '../../../storage/errorLog';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/sessionSlice';
import { updateSettings } from '../../../store/settingsThunks';
import { Header } from '../../../ui/Header';
import { ErrorNotice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { useAutocomplete } from '../suggestions/useAutocomplete';
import { ChangeOrderFormFooter } from './ChangeOrderFormFooter';
import type { ChangeOrderFormInput } from './changeOrderFormInput';
import { DescriptionField } from './DescriptionField';
import { MaterialFields } from './MaterialFields';
import { hasOptionalFieldError, hasOptionalTerms, OptionalFields } from './OptionalFields';
import { PhotoField } from './PhotoField';
import { PriceFields } from './PriceFields';
import { useChangeOrderForm } from './useChangeOrderForm';
import { type LeaveForm, type Submission, useChangeOrderSubmit } from './useChangeOrderSubmit';
import { useUndoNotice } from './useUndoNotice';

/** Keeps the first suggestion below a text field in view while the keyboard is open. */
const SUGGESTION_CLEARANCE = 136;

interface ChangeOrderFormProps {
  title: string;
  subtitle?: string;
  draftId: DraftId;
  initialInput: ChangeOrderFormInput;
  /** Shown above the fields. */
  notice?: ReactNode;
  onSave: (changeOrderId: string, input: ChangeOrderInput) => Promise<unknown>;
  /** Navigates away after "Save as pending". The default goes back. */
  onSavedAsPending?: LeaveForm;
}

/** The form of a new, duplicated or edited change order. Leaving it keeps the input as a draft. */
export function ChangeOrderForm({
  title,
  subtitle,
  draftId,
  initialInput,
  notice,
  onSave,
  onSavedAsPending = navigateBack,
}: ChangeOrderFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const services = useServices();
  const record = useJobRecord();
  const { defaultTax } = useAppSelector(selectSettings);
  const form = useChangeOrderForm(initialInput);
  const autosave = useDraftAutosave(draftId, form);
  const { discardDialog, allowLeaving } = useDraftGuard(autosave);
  const { undoNotice, offerUndo } = useUndoNotice();
  const autocomplete = useAutocomplete(form, offerUndo);
  const [areOptionsExpanded, setAreOptionsExpanded] = useState(hasOptionalTerms(initialInput));

  async function saveChangeOrder({ id, terms, photoIds, leaveForm }: Submission): Promise<void> {
    await onSave(id, { terms, photoIds });
    // The save has succeeded, and a remaining draft has the change order's id, so it cannot add another.
    const logCleanupError = createCleanupErrorHandler(services);
    await autosave.deleteDraft().catch(logCleanupError);
    // A later, different tax is that of one job, which keeps its own.
    if (!defaultTax && isNewTax(terms.tax, record)) {
      await dispatch(updateSettings({ defaultTax: terms.tax })).catch(logCleanupError);
    }
    allowLeaving();
    leaveForm(id);
  }

  const { submit, warningDialog } = useChangeOrderSubmit(form, saveChangeOrder, (errors) => {
    if (hasOptionalFieldError(errors)) setAreOptionsExpanded(true);
  });

  function openSigning(changeOrderId: string): void {
    router.replace(getSignUrl(draftId.jobId, [changeOrderId]));
  }

  return (
    <Screen
      fieldClearance={SUGGESTION_CLEARANCE}
      header={<Header title={title} subtitle={subtitle} onBack={navigateBack} />}
      footer={
        <>
          <ErrorNotice message={submit.errorMessage ?? autosave.errorMessage} />
          {undoNotice}
          <ChangeOrderFormFooter
            form={form}
            isSaving={submit.isPending}
            onSaveAsPending={() => submit.runAction(onSavedAsPending)}
            onGetSignature={() => submit.runAction(openSigning)}
          />
        </>
      }
    >
      {notice}
      <PhotoField form={form} offerUndo={offerUndo} />
      <DescriptionField form={form} autocomplete={autocomplete} offerUndo={offerUndo} />
      <PriceFields form={form} />
      <MaterialFields form={form} autocomplete={autocomplete} offerUndo={offerUndo} />
      <OptionalFields
        form={form}
        isExpanded={areOptionsExpanded}
        onToggle={setAreOptionsExpanded}
      />
      {warningDialog}
      {discardDialog}
    </Screen>
  );
}
