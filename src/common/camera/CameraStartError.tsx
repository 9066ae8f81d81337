import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { CameraMessage } from './CameraMessage';

export function CameraStartError({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <CameraMessage
      title="The camera did not start"
      message="Close any other app that is using the camera, then try again."
    >
      <Button variant="primary" label="Try again" onPress={onRetry} />
    </CameraMessage>
  );
}
