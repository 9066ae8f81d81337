import { router } from 'expo-router';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/sessionSlice';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { useTranslator } from '../../ui/LocaleContext';

export function JobListHeader(): ReactNode {
  const t = useTranslator();
  const { businessName } = useAppSelector(selectProfile);
  const actions = (
    <>
      <IconButton
        icon={ScanQrCode}
        color="textOnDark"
        accessibilityLabel={t('Verify a certificate')}
        onPress={() => router.navigate('/verify')}
      />
      <IconButton
        icon={Settings}
        color="textOnDark"
        accessibilityLabel={t('Settings')}
        onPress={() => router.navigate('/settings')}
      />
    </>
  );

  return <Header title={t('Jobs')} subtitle={businessName} actions={actions} />;
}
