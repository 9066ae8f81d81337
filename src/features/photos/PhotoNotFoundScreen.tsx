import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';

import { navigateBack } from '../../common/navigation/routes';
import { useTranslator } from '../../ui/LocaleContext';
import { MessageScreen } from '../../ui/MessageScreen';

export function PhotoNotFoundScreen(): ReactNode {
  const t = useTranslator();
  return (
    <MessageScreen
      headerTitle={t('Photo')}
      icon={ImageOff}
      title={t('This photo is no longer in the job')}
      message={t("The Photos tab has all of the job's photos.")}
      onBack={navigateBack}
    />
  );
}
