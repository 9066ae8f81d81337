import type { ReactNode } from 'react';
import { ConfirmActionDialog } from '../../../common/async/ConfirmActionDialog';
import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { discardDraft, saveDraft } from '../../../common/drafts/draftThunks';
import type { DraftAutosave } from '../../../common/drafts/useDraftAutosave';
import { useLeavePrompt } from '../../../common/navigation/useLeavePrompt';
import type { CertificateDraft } from '../../../domain/certificate/certificateChoices';
import type { DraftId } from '../../../storage/drafts';
import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { useTranslator } from '../../../ui/LocaleContext';
import { ErrorNotice } from '../../../ui/Notice';
import { discardSignatureDraft } from './signatureDraft';

interface LeaveOptions {
  hasSignature: boolean;
  draftId: DraftId;
  /** What Discard goes back to. */
  initialDraft: CertificateDraft | null;
  autosave: DraftAutosave;
}

interface LeaveDialogProps extends LeaveOptions {
  onLeave: () => void;
  onStay: () => void;
}

function LeaveDialog({
  hasSignature,
  draftId,
  initialDraft,
  autosave,
  onLeave,
  onStay,
}: LeaveDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const keeping = useAsyncAction(async () => {
    if ((await autosave.flushDraft()) === 'saved') onLeave();
  });
  const discarding = useAsyncAction(async () => {
    // A write that was still scheduled would otherwise bring the edits back.
    await autosave.flushDraft();
    await dispatch(initialDraft ? saveDraft(draftId, initialDraft) : discardDraft(draftId));
    if (hasSignature) await dispatch(discardSignatureDraft(draftId.jobId));
    onLeave();
  }, t('The draft could not be discarded. Try again.'));

  return (
    <ConfirmActionDialog
      title={t('Leave without generating?')}
      message={
        hasSignature
          ? t('You can keep your edits and the signatures for later, or discard both.')
          : t('You can keep your edits for later, or discard them.')
      }
      confirmLabel={t('Discard')}
      cancelLabel={t('Stay here')}
      action={discarding}
      onCancel={onStay}
    >
      <ErrorNotice message={autosave.errorMessage} />
      <Button label={t('Keep edits')} isPending={keeping.isPending} onPress={keeping.runAction} />
    </ConfirmActionDialog>
  );
}

interface LeaveGuard {
  /** Render this anywhere in the contractor's screen. */
  leaveDialog: ReactNode;
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks whether leaving the builder keeps or discards the edits made since it opened. */
export function useLeaveGuard({
  isEnabled,
  ...options
}: LeaveOptions & { isEnabled: boolean }): LeaveGuard {
  const { prompt, allowLeaving } = useLeavePrompt(isEnabled);
  return { leaveDialog: prompt && <LeaveDialog {...options} {...prompt} />, allowLeaving };
}
