import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { ConfirmActionDialog } from '../../../common/async/ConfirmActionDialog';
import type { AsyncAction } from '../../../common/async/useAsyncAction';
import { useTranslator } from '../../../ui/LocaleContext';
import { CameraButton } from './CameraButton';

interface UndoButtonProps {
  undo: AsyncAction;
  /** False only for a photo that was never reviewed or edited. */
  needsConfirmation: boolean;
  isDisabled: boolean;
}

/** Give it a new `key` for each photo. */
export function UndoButton({ undo, needsConfirmation, isDisabled }: UndoButtonProps): ReactNode {
  const t = useTranslator();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <CameraButton
        icon={Undo2}
        label={t('Undo')}
        accessibilityLabel={t('Undo last photo')}
        isDisabled={isDisabled || undo.isPending}
        onPress={needsConfirmation ? () => setIsConfirming(true) : undo.runAction}
      />
      {isConfirming && (
        <ConfirmActionDialog
          title={t('Delete the last photo?')}
          message={t('Its stamp, caption and markup are deleted with it.')}
          confirmLabel={t('Delete permanently')}
          action={undo}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
