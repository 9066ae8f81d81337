import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { navigateBack } from '../../../common/navigation/routes';
import { useTranslator } from '../../../ui/LocaleContext';
import { MessageScreen } from '../../../ui/MessageScreen';

export function NothingToSignScreen(): ReactNode {
  const t = useTranslator();
  return (
    <MessageScreen
      headerTitle={t('Signature')}
      icon={FileX}
      title={t('Nothing to sign here')}
      message={t(
        'A change order is already signed, closed or not in this job. Go back and choose again.',
      )}
      onBack={navigateBack}
    />
  );
}
