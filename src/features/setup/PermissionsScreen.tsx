import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { ActionScreen } from '../../common/async/ActionScreen';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { permissionsReviewed } from '../../store/sessionSlice';
import { Button } from '../../ui/Button';
import { type Step, StepList } from '../../ui/StepList';
import { Text } from '../../ui/Text';

const PERMISSION_STEPS: Step[] = [
  {
    icon: Camera,
    title: 'Camera',
    detail: 'To take your Before and After photos, and to scan the QR code on a certificate.',
  },
  {
    icon: MapPin,
    title: 'Location',
    detail:
      'To stamp each photo with where it was taken. It is used only while a job is open, and photos still work without it.',
  },
];

export function PermissionsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { camera, location } = useServices();
  const request = useAsyncAction(async () => {
    await camera.requestPermission();
    await location.requestPermission();
    dispatch(permissionsReviewed());
  }, 'The phone did not show its permission prompt. You can allow access when you take a photo.');

  return (
    <ActionScreen
      title="Two permissions"
      actionLabel="Choose permissions"
      action={request}
      canGoBack={false}
      secondaryAction={
        <Button
          variant="tertiary"
          label="Not now"
          onPress={() => dispatch(permissionsReviewed())}
        />
      }
    >
      <Text>Your phone will ask about each of these next.</Text>
      <StepList steps={PERMISSION_STEPS} />
    </ActionScreen>
  );
}
