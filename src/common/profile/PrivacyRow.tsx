import { router } from 'expo-router';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslator } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';

export function PrivacyRow(): ReactNode {
  const t = useTranslator();
  return (
    <NavigationRow
      icon={Shield}
      label={t('Privacy')}
      detail={t('Your data stays on this phone')}
      onPress={() => router.navigate('/privacy')}
    />
  );
}
