import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { useTranslator } from '../../ui/LocaleContext';
import { ErrorNotice } from '../../ui/Notice';
import { useAsyncAction } from '../async/useAsyncAction';
import { CameraMessage } from './CameraMessage';
import { useForegroundPermission } from './useForegroundPermission';

interface CameraGateProps {
  /** A sentence that says what the camera is needed for. */
  reason: string;
  children: ReactNode;
}

/**
 * Mounts `children` only while camera permission is granted, the route is focused and the app is
 * in the foreground. Without permission, it fills its parent with the way to grant it.
 */
export function CameraGate({ reason, children }: CameraGateProps): ReactNode {
  const t = useTranslator();
  const settingsInstruction = t("Turn on Camera for this app in your phone's settings.");
  const { camera, system } = useServices();
  const isFocused = useIsFocused();
  const { status, requestPermission } = useForegroundPermission(camera);
  const request = useAsyncAction(requestPermission, settingsInstruction);
  const settings = useAsyncAction(system.openSettings, settingsInstruction);

  if (status === null) return null;
  if (status === 'granted') return isFocused && children;

  const isBlocked = status === 'blocked';
  return (
    <CameraMessage
      title={t('Camera access is off')}
      message={isBlocked ? `${reason} ${settingsInstruction}` : reason}
    >
      <ErrorNotice message={request.errorMessage ?? settings.errorMessage} />
      {!isBlocked && (
        <Button
          variant="primary"
          label={t('Continue')}
          isPending={request.isPending}
          onPress={request.runAction}
        />
      )}
      {status !== 'undetermined' && (
        <Button
          variant={isBlocked ? 'primary' : 'secondaryOnDark'}
          label={t('Open settings')}
          onPress={settings.runAction}
        />
      )}
    </CameraMessage>
  );
}
