import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { navigateBack } from '../../../common/navigation/routes';
import { MessageScreen } from '../../../ui/MessageScreen';

export function NothingToSignScreen(): ReactNode {
  return (
    <MessageScreen
      headerTitle="Signature"
      icon={FileX}
      title="Nothing to sign here"
      message="A change order is already signed, closed or not in this job. Go back and choose again."
      onBack={navigateBack}
    />
  );
}
