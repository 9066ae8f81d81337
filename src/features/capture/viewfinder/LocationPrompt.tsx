import { type ReactNode, useState } from 'react';
import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { usePosition } from '../../../common/camera/PositionProvider';
import { useServices } from '../../../services/ServicesContext';
import { useTranslator } from '../../../ui/LocaleContext';
import { CapturePrompt } from './CapturePrompt';

/** Explains a missing location permission, and leads to where it can be granted. */
export function LocationPrompt(): ReactNode {
  const t = useTranslator();
  const { system } = useServices();
  const { status, requestPermission } = usePosition();
  const [isDismissed, setIsDismissed] = useState(false);
  const isBlocked = status === 'blocked';
  const request = useAsyncAction(
    isBlocked ? system.openSettings : requestPermission,
    t("Turn on Location for this app in your phone's settings."),
  );

  if (status === null || status === 'granted' || isDismissed) return null;
  return (
    <CapturePrompt
      message={isBlocked ? t('Location is blocked for this app') : t('Location is off')}
      action={{
        label: isBlocked ? t('Open settings') : t('Allow location'),
        onPress: request.runAction,
      }}
      dismissLabel={t('Continue without location')}
      errorMessage={request.errorMessage}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
