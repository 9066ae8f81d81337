import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { DiagnosticsRow } from '../../common/diagnostics/DiagnosticsRow';
import { useAppSelector } from '../../store/hooks';
import { selectIsLockOn } from '../../store/sessionSlice';
import { useTranslator } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { Section } from '../../ui/Section';
import { LanguageRow } from './LanguageRow';

export function AppSection(): ReactNode {
  const t = useTranslator();
  const isLockOn = useAppSelector(selectIsLockOn);
  return (
    <Section title={t('App')}>
      <LanguageRow />
      <NavigationRow
        icon={LockKeyhole}
        label={t('App lock')}
        detail={isLockOn ? t('[lock] On') : t('[lock] Off')}
        onPress={() => router.navigate('/settings/lock')}
      />
      <DiagnosticsRow />
    </Section>
  );
}
