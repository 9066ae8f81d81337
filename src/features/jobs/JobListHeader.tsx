import { router } from 'expo-router';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/sessionSlice';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';

export function JobListHeader(): ReactNode {
  const { businessName } = useAppSelector(selectProfile);
  const actions = (
    <>
      <IconButton
        icon={ScanQrCode}
        color="textOnDark"
        accessibilityLabel="Verify a certificate"
        onPress={() => router.navigate('/verify')}
      />
      <IconButton
        icon={Settings}
        color="textOnDark"
        accessibilityLabel="Settings"
        onPress={() => router.navigate('/settings')}
      />
    </>
  );

  return <Header title="Jobs" subtitle={businessName} actions={actions} />;
}
