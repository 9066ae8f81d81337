import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';

import { navigateBack } from '../../common/navigation/routes';
import { MessageScreen } from '../../ui/MessageScreen';

export function PhotoNotFoundScreen(): ReactNode {
  return (
    <MessageScreen
      headerTitle="Photo"
      icon={ImageOff}
      title="This photo is no longer in the job"
      message="The Photos tab has all of the job's photos."
      onBack={navigateBack}
    />
  );
}
