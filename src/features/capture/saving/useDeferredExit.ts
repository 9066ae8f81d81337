import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { navigateBack } from '../../../common/navigation/routes';
import { useActionRetry } from '../../../common/navigation/useActionRetry';
import type { CaptureSession } from '../useCaptureSession';

export interface DeferredExit {
  /** The user is leaving, and the route closes once no photo is unsaved. */
  isRequested: boolean;
  requestExit: () => void;
  cancelExit: () => void;
}

interface ExitRequest {
  navigateAway: () => void;
  captureFailureCount: number;
}

/** Holds back every way out of the camera until each photo is saved or explicitly discarded. */
export function useDeferredExit(session: CaptureSession): DeferredExit {
  const { reviewedPhoto, saveQueue, isRapid, capture, captureFailureCount } = session;
  const retryAction = useActionRetry();
  const [lastRequest, setLastRequest] = useState<ExitRequest | null>(null);
  // A capture that fails after the request cancels it, so that the user sees the failure.
  const request = lastRequest?.captureFailureCount === captureFailureCount ? lastRequest : null;
  const hasUnsavedPhoto =
    reviewedPhoto !== null || saveQueue.unsavedCount > 0 || (isRapid && capture.isPending);

  usePreventRemove(hasUnsavedPhoto, ({ data }) =>
    setLastRequest({ navigateAway: () => retryAction(data.action), captureFailureCount }),
  );

  useEffect(() => {
    if (!hasUnsavedPhoto) request?.navigateAway();
  }, [hasUnsavedPhoto, request]);

  return {
    isRequested: request !== null,
    requestExit: () => setLastRequest({ navigateAway: navigateBack, captureFailureCount }),
    cancelExit: () => setLastRequest(null),
  };
}
