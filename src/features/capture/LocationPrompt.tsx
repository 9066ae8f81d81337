import { type ReactNode, useState } from 'react';

import { useAsyncAction } from '../../common/async/useAsyncAction';
import { usePosition } from '../../common/camera/PositionProvider';
import { CapturePrompt } from './CapturePrompt';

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
