import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { useDraftAutosave } from '../../../common/drafts/useDraftAutosave';
import { useDraftGuard } from '../../../common/drafts/useDraftGuard';
import { getSignUrl } from '../../../common/navigation/changeOrderUrls';
import { navigateBack } from '../../../common/navigation/routes';
import type { DraftId } from '../../../storage/drafts';
import { CollapsibleSection } from '../../../ui/CollapsibleSection';
import { Header } from '../../../ui/Header';
import { ErrorNotice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import type { ChangeOrderInput } from '../changeOrderThunks';
import { ChangeOrderFormFooter } from './ChangeOrderFormFooter';
import { hasOptionalTerms, type ChangeOrderFormInput } from './changeOrderFormInput';
import { convertOutputToTerms, type ChangeOrderFormOutput } from './changeOrderSchema';
import { MaterialFields } from './MaterialFields';
import { hasOptionalFieldError, OptionalFields } from './OptionalFields';
import { PhotoField } from './PhotoField';
import { useChangeOrderForm } from './useChangeOrderForm';
import { WorkFields } from './WorkFields';

type LeaveForm = (changeOrderId: string) => void;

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
  const form = useChangeOrderForm(initialInput);
  const autosave = useDraftAutosave(draftId, form);
  const { discardDialog, allowLeaving } = useDraftGuard(autosave);
  const [areOptionsExpanded, setAreOptionsExpanded] = useState(hasOptionalTerms(initialInput));

  async function saveChangeOrder(
    output: ChangeOrderFormOutput,
    leaveForm: LeaveForm,
  ): Promise<void> {
    await onSave(output.id, { terms: convertOutputToTerms(output), photoIds: output.photoIds });
    // The save has succeeded, and a remaining draft has the change order's id, so it cannot add another.
    await autosave.deleteDraft().catch(noop);
    allowLeaving();
    leaveForm(output.id);
  }

  const save = useAsyncAction((leaveForm: LeaveForm) =>
    form.handleSubmit(
      (output) => saveChangeOrder(output, leaveForm),
      (errors) => {
        if (hasOptionalFieldError(errors)) setAreOptionsExpanded(true);
      },
    )(),
  );

  function openSigning(changeOrderId: string): void {
    router.replace(getSignUrl(draftId.jobId, [changeOrderId]));
  }

  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} onBack={navigateBack} />}
      footer={
        <>
          <ErrorNotice message={save.errorMessage ?? autosave.errorMessage} />
          <ChangeOrderFormFooter
            control={form.control}
            isSaving={save.isPending}
            onSaveAsPending={() => save.runAction(onSavedAsPending)}
            onGetSignature={() => save.runAction(openSigning)}
          />
        </>
      }
    >
      {notice}
      <PhotoField control={form.control} />
      <WorkFields control={form.control} />
      <MaterialFields control={form.control} />
      <CollapsibleSection
        title="More options"
        summary="Credit, tax, schedule and payments"
        isExpanded={areOptionsExpanded}
        onToggle={setAreOptionsExpanded}
      >
        <OptionalFields control={form.control} />
      </CollapsibleSection>
      {discardDialog}
    </Screen>
  );
}
