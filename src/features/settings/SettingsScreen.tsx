import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Ruler from 'lucide-react-native/icons/ruler';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';

import { BackupSection } from '../../common/backup/BackupSection';
import { navigateBack } from '../../common/navigation/routes';
import { SavedSignatureSection } from '../../common/signaturePad/SavedSignatureSection';
import { formatMoney } from '../../domain/money/money';
import { PAPER_SIZE_LABELS } from '../../domain/pdf/paperSize';
import type { Profile } from '../../domain/profile/profile';
import { getTranslator } from '../../domain/text/translation';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/sessionSlice';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { AppSection } from './AppSection';
import { DataSection } from './DataSection';
import { KeyFingerprintSections } from './KeyFingerprintSections';

function describePreferences(
  { currency, defaultRate, tempUnit, paperSize }: Profile,
  locale: string,
): string {
  const t = getTranslator(locale);
  const rate =
    defaultRate === null
      ? t('No default rate')
      : t('{amount} an hour', { amount: formatMoney(defaultRate, currency, locale) });
  return `${rate} · ${currency} · °${tempUnit} · ${t(PAPER_SIZE_LABELS[paperSize])}`;
}

export function SettingsScreen(): ReactNode {
  const t = useTranslator();
  const profile = useAppSelector(selectProfile);
  const locale = useLocale();
  return (
    <Screen
      header={<Header title={t('Settings')} onBack={navigateBack} />}
      footer={
        <Button
          variant="primary"
          icon={Archive}
          label={t('Back up')}
          onPress={() => router.navigate('/settings/backup')}
        />
      }
    >
      <Section title={t('Business')}>
        <NavigationRow
          icon={BriefcaseBusiness}
          label={t('Business details')}
          detail={profile.businessName}
          onPress={() => router.navigate('/settings/business')}
        />
        <NavigationRow
          icon={Ruler}
          label={t('Rate, tax and units')}
          detail={describePreferences(profile, locale)}
          onPress={() => router.navigate('/settings/preferences')}
        />
        <NavigationRow
          icon={ScrollText}
          label={t('Warranty and terms')}
          detail={t('What each new certificate starts with')}
          onPress={() => router.navigate('/settings/saved-texts')}
        />
      </Section>
      <SavedSignatureSection />
      <BackupSection />
      <AppSection />
      <KeyFingerprintSections />
      <DataSection />
    </Screen>
  );
}
