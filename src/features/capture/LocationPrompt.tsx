import { type ReactNode, useState } from 'react';

import { useAsyncAction } from '../async/useAsyncAction';
import { CapturePrompt } from './CapturePrompt';
import { usePosition } from './PositionProvider';

/** Offers to allow location while the system can still prompt for it. */
export function LocationPrompt(): ReactNode {
  const { status, requestPermission } = usePosition();
  const [isDismissed, setIsDismissed] = useState(false);
  const request = useAsyncAction(
    requestPermission,
    "Turn on Location for this app in your phone's settings.",
  );

  const canRequest = status === 'undetermined' || status === 'denied';
  if (!canRequest || isDismissed) return null;
  return (
    <CapturePrompt
      message="Location is off"
      actionLabel="Allow location"
      dismissLabel="Continue without location"
      errorMessage={request.errorMessage}
      onAction={request.runAction}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
