import { useEffect, useState } from 'react';

/** On Android, a camera that another app holds may report neither readiness nor an error. */
const START_TIMEOUT_MS = 10_000;

type CameraStatus = 'starting' | 'ready' | 'failed';

interface CameraStatusControl {
  status: CameraStatus;
  reportReady: () => void;
  reportFailure: () => void;
  restartCamera: () => void;
}

export function useCameraStatus(): CameraStatusControl {
  const [status, setStatus] = useState<CameraStatus>('starting');

  useEffect(() => {
    if (status !== 'starting') return;
    const timeoutId = setTimeout(() => setStatus('failed'), START_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  return {
    status,
    // iOS also reports readiness after a failed start.
    reportReady: () => setStatus((previous) => (previous === 'failed' ? previous : 'ready')),
    reportFailure: () => setStatus('failed'),
    restartCamera: () => setStatus('starting'),
  };
}
