import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { useTranslator } from '../../ui/LocaleContext';
import { CameraMessage } from './CameraMessage';

export function CameraStartError({ onRetry }: { onRetry: () => void }): ReactNode {
  const t = useTranslator();
  return (
    <CameraMessage
      title={t('The camera did not start')}
      message={t('Close any other app that is using the camera, then try again.')}
    >
      <Button variant="primary" label={t('Try again')} onPress={onRetry} />
    </CameraMessage>
  );
}
