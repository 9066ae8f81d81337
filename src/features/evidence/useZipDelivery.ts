import { useState } from 'react';

import { useAsyncAction } from '../../common/async/useAsyncAction';
import { defineMessage } from '../../domain/text/translation';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { useTranslator } from '../../ui/LocaleContext';
import { type EvidenceZip, renewEvidenceZip } from './evidenceThunks';

const FAILURE_MESSAGES = {
  share: defineMessage('The ZIP could not be shared. Try again, or save it to a folder.'),
  save: defineMessage(
    'The ZIP was not saved. That folder may be full or already have this file. Choose another one.',
  ),
};

type DeliveryMethod = keyof typeof FAILURE_MESSAGES;

interface ZipDelivery {
  /** Null once the file is known to have expired. */
  zip: EvidenceZip | null;
  deliverZip: (method: DeliveryMethod) => void;
  pendingMethod: DeliveryMethod | null;
  /** A copy was confirmed. The share sheet reports nothing, so sharing never sets this. */
  isSaved: boolean;
  errorMessage: string | null;
}

/** Shares or saves a ZIP, one at a time, because each may move the file. */
export function useZipDelivery(initialZip: EvidenceZip): ZipDelivery {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const { sharing, filePicker } = useServices();
  const [zip, setZip] = useState<EvidenceZip | null>(initialZip);
  const [lastMethod, setLastMethod] = useState<DeliveryMethod>('share');
  const [isSaved, setIsSaved] = useState(false);

  const { runAction, isPending, errorMessage } = useAsyncAction(async (method: DeliveryMethod) => {
    setLastMethod(method);
    setIsSaved(false);
    const renewedZip = zip && (await dispatch(renewEvidenceZip(zip)));
    setZip(renewedZip);
    if (!renewedZip) return;
    if (method === 'share') await sharing.openShareSheet(renewedZip);
    else setIsSaved((await filePicker.copyToPickedDirectory(renewedZip)) === 'copied');
  });

  return {
    zip,
    deliverZip: runAction,
    pendingMethod: isPending ? lastMethod : null,
    isSaved,
    errorMessage: errorMessage === null ? null : t(FAILURE_MESSAGES[lastMethod]),
  };
}
