import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { getPhotoUrl } from '../../../common/navigation/photoUrls';
import { navigateBack } from '../../../common/navigation/routes';
import { PhotoViewer } from '../../../common/photo/PhotoViewer';
import { IconButton } from '../../../ui/IconButton';
import { NavigationRow } from '../../../ui/NavigationRow';
import { PhotoNotFoundScreen } from '../PhotoNotFoundScreen';
import { useRoutePhoto } from '../routeParamHooks';
import { DeletePhotoDialog } from './DeletePhotoDialog';

export function PhotoScreen(): ReactNode {
  const photo = useRoutePhoto();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  if (!photo) return <PhotoNotFoundScreen />;
  return (
    <>
      <PhotoViewer
        photo={photo}
        onBack={navigateBack}
        action={
          <IconButton
            icon={Trash}
            color="textOnDark"
            accessibilityLabel="Delete photo"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        }
      >
        <NavigationRow
          icon={Pencil}
          label={photo.caption ? 'Edit caption' : 'Add caption'}
          detail={photo.caption}
          onPress={() => router.navigate(getPhotoUrl(photo, 'caption'))}
        />
      </PhotoViewer>
      {isConfirmingDeletion && (
        <DeletePhotoDialog photo={photo} onCancel={() => setIsConfirmingDeletion(false)} />
      )}
    </>
  );
}
