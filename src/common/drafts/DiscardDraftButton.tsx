import { type ReactNode, useState } from 'react';

import type { DraftId } from '../../storage/drafts';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { useTranslator } from '../../ui/LocaleContext';
import { ConfirmActionDialog } from '../async/ConfirmActionDialog';
import { useAsyncAction } from '../async/useAsyncAction';
import { discardDraft } from './draftThunks';

interface DiscardDraftButtonProps {
  draftId: DraftId;
  onDiscarded: () => void;
}

/** Deletes the draft of a closed form, after a confirmation. */
export function DiscardDraftButton({ draftId, onDiscarded }: DiscardDraftButtonProps): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(async () => {
    await dispatch(discardDraft(draftId));
    setIsConfirming(false);
    onDiscarded();
  }, t('The draft could not be discarded. Try again.'));

  return (
    <>
      <Button
        variant="tertiary"
        label={t('Discard')}
        canGrow
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmActionDialog
          title={t('Discard this draft?')}
          message={t('What you typed is deleted. Photos that you took stay in the job.')}
          confirmLabel={t('Discard draft')}
          cancelLabel={t('Keep draft')}
          action={deletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
