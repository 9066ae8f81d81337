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
import { ItemFormFooter } from './ItemFormFooter';
import { hasOptionalTerms, type ItemFormInput } from './itemFormInput';
import { convertOutputToTerms, type ItemFormOutput } from './itemSchema';
import { MaterialFields } from './MaterialFields';
import { hasOptionalFieldError, OptionalFields } from './OptionalFields';
import { PhotoField } from './PhotoField';
import { useItemForm } from './useItemForm';
import { WorkFields } from './WorkFields';

type LeaveForm = (changeOrderId: string) => void;

interface ItemFormProps {
  title: string;
  subtitle?: string;
  draftId: DraftId;
  initialInput: ItemFormInput;
  /** Shown above the fields. */
  notice?: ReactNode;
  onSave: (changeOrderId: string, input: ChangeOrderInput) => Promise<unknown>;
  /** Navigates away after "Save as pending". The default goes back. */
  onSavedAsPending?: LeaveForm;
}

/** The form of a new, duplicated or edited item. Leaving it keeps the input as a draft. */
export function ItemForm({
  title,
  subtitle,
  draftId,
  initialInput,
  notice,
  onSave,
  onSavedAsPending = navigateBack,
}: ItemFormProps): ReactNode {
  const form = useItemForm(initialInput);
  const autosave = useDraftAutosave(draftId, form);
  const { discardDialog, allowLeaving } = useDraftGuard(autosave);
  const [areOptionsExpanded, setAreOptionsExpanded] = useState(hasOptionalTerms(initialInput));

  async function saveItem(output: ItemFormOutput, leaveForm: LeaveForm): Promise<void> {
    await onSave(output.id, { terms: convertOutputToTerms(output), photoIds: output.photoIds });
    // The save has succeeded, and a remaining draft has the item's id, so it cannot add another.
    await autosave.deleteDraft().catch(noop);
    allowLeaving();
    leaveForm(output.id);
  }

  const save = useAsyncAction((leaveForm: LeaveForm) =>
    form.handleSubmit(
      (output) => saveItem(output, leaveForm),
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
          <ItemFormFooter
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
