import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslator } from '../../ui/LocaleContext';
import { LaunchErrorScreen } from './LaunchErrorScreen';

export function KeyMissingScreen(): ReactNode {
  const t = useTranslator();
  return (
    <LaunchErrorScreen
      title={t('The key to your jobs is missing')}
      message={t(
        'Jobs are stored on this phone, but the key that unlocks them is gone. This can happen after moving to a new phone. Your backup is checked before anything is deleted.',
      )}
      recovery={{ label: t('Restore a backup'), onPress: () => router.navigate('/restore') }}
    />
  );
}
