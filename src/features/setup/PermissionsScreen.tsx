import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { ActionScreen } from '../../common/async/ActionScreen';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import type { Translator } from '../../domain/text/translation';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { permissionsReviewed } from '../../store/sessionSlice';
import { useTranslator } from '../../ui/LocaleContext';
import { type Step, StepList } from '../../ui/StepList';
import { Text } from '../../ui/Text';

function listPermissionSteps(t: Translator): Step[] {
  return [
    {
      icon: Camera,
      title: t('Camera'),
      detail: t('To take your Before and After photos, and to scan the QR code on a certificate.'),
    },
    {
      icon: MapPin,
      title: t('Location'),
      detail: t(
        'To stamp each photo with where it was taken. It is used only while a job is open, and photos still work without it.',
      ),
    },
  ];
}

/** App Review requires that such a screen has one neutral button, which leads to the prompts. */
export function PermissionsScreen(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { camera, location } = useServices();
  const request = useAsyncAction(async () => {
    await camera.requestPermission();
    await location.requestPermission();
    dispatch(permissionsReviewed());
  }, t('The phone did not show its permission prompt. You can allow access when you take a photo.'));

  return (
    <ActionScreen
      title={t('Two permissions')}
      actionLabel={t('Continue')}
      action={request}
      canGoBack={false}
    >
      <Text>{t('Your phone will ask about each of these next.')}</Text>
      <StepList steps={listPermissionSteps(t)} />
    </ActionScreen>
  );
}
