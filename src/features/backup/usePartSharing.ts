import { useState } from 'react';
import { type AsyncAction, useAsyncAction } from '../../common/async/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import type { Attachment } from '../../services/sharing';
import { CancelledError } from '../../services/TaskMonitor';
import { useTranslator } from '../../ui/LocaleContext';
import type { PartSharer } from './backupThunks';

/** A part that waits in the cache for the user to say that it was saved. */
export interface SharedPart {
  file: Attachment;
  /** Opens the share sheet again. */
  share: AsyncAction;
  confirmPart: () => void;
}

interface PartSharing {
  sharedPart: SharedPart | null;
  /** The sharer rejects with `CancelledError` once `signal` is aborted. */
  createSharer: (signal: AbortSignal) => PartSharer;
}

export function usePartSharing(): PartSharing {
  const t = useTranslator();
  const { sharing } = useServices();
  const [pendingPart, setPendingPart] = useState<Omit<SharedPart, 'share'> | null>(null);
  const share = useAsyncAction(
    (file: Attachment) => sharing.openShareSheet(file),
    t('The file could not be shared. Try again.'),
  );

  function createSharer(signal: AbortSignal): PartSharer {
    return (file) =>
      new Promise<void>((confirmPart, reject) => {
        const cancelPart = (): void =>
          reject(new CancelledError(`Sharing ${file.fileName} was cancelled`));
        if (signal.aborted) {
          cancelPart();
          return;
        }
        signal.addEventListener('abort', cancelPart);
        setPendingPart({ file, confirmPart });
        share.runAction(file);
      }).finally(() => setPendingPart(null));
  }

  const sharedPart = pendingPart && {
    ...pendingPart,
    share: { ...share, runAction: () => share.runAction(pendingPart.file) },
  };
  return { sharedPart, createSharer };
}
