import { useEffect, useState } from 'react';
import type { CameraCapabilities } from '../../../services/camera';

/** On Android, a camera that another app holds may report neither readiness nor an error. */
const START_TIMEOUT_MS = 10_000;

type CameraStatus = 'starting' | 'ready' | 'failed';

interface CameraStatusControl {
  status: CameraStatus;
  /** Empty until the camera is ready. */
  capabilities: CameraCapabilities;
  reportReady: (capabilities: CameraCapabilities) => void;
  reportFailure: () => void;
  restartCamera: () => void;
}

export function useCameraStatus(): CameraStatusControl {
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [capabilities, setCapabilities] = useState<CameraCapabilities>({
    lenses: [],
    zoomSteps: [],
  });

  useEffect(() => {
    if (status !== 'starting') return;
    const timeoutId = setTimeout(() => setStatus('failed'), START_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  return {
    status,
    capabilities,
    reportReady(reportedCapabilities) {
      setCapabilities(reportedCapabilities);
      // iOS also reports readiness after a failed start.
      setStatus((previous) => (previous === 'failed' ? previous : 'ready'));
    },
    reportFailure: () => setStatus('failed'),
    restartCamera: () => setStatus('starting'),
  };
}
