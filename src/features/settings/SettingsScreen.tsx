import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Ruler from 'lucide-react-native/icons/ruler';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { BackupSection } from '../../common/backup/BackupSection';
import { navigateBack } from '../../common/navigation/routes';
import { DeleteAllDataDialog } from '../../common/profile/DeleteAllDataDialog';
import { SavedSignatureSection } from '../../common/signaturePad/SavedSignatureSection';
import { formatMoney } from '../../domain/money/money';
import { PAPER_SIZE_LABELS } from '../../domain/pdf/paperSize';
import type { Profile } from '../../domain/profile/profile';
import { formatFingerprintLines } from '../../domain/seal';
import { getTranslator } from '../../domain/text/translation';
import { useAppSelector } from '../../store/hooks';
import { selectKeyFingerprint, selectProfile, selectSettings } from '../../store/sessionSlice';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { AppSection } from './AppSection';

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
  const keyFingerprint = useAppSelector(selectKeyFingerprint);
  const { earlierKeyFingerprints } = useAppSelector(selectSettings);
  const locale = useLocale();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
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
          label={t('Rate and units')}
          detail={describePreferences(profile, locale)}
          onPress={() => router.navigate('/settings/preferences')}
        />
        <NavigationRow
          icon={ScrollText}
          label={t('Warranty and terms')}
          detail={t('What each new certificate starts with')}
          onPress={() => router.navigate('/settings/saved-texts')}
        />
        <NavigationRow
          icon={FileSpreadsheet}
          label={t('Export for a bookkeeper')}
          onPress={() => router.navigate('/settings/bookkeeping')}
        />
      </Section>
      <SavedSignatureSection />
      <BackupSection />
      <AppSection />
      <Section title={t('Your key fingerprint')} gap="sm">
        <Text selectable variant="code">
          {formatFingerprintLines(keyFingerprint)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(
            'It is printed on every document. Give it to anyone who needs to check that a certificate is yours.',
          )}
        </Text>
      </Section>
      {earlierKeyFingerprints.length > 0 && (
        <Section title={t('Earlier fingerprints')} gap="sm">
          {earlierKeyFingerprints.map((fingerprint) => (
            <Text key={fingerprint} selectable variant="code">
              {formatFingerprintLines(fingerprint)}
            </Text>
          ))}
          <Text variant="caption" color="textSecondary">
            {t('Work that was sealed with an earlier key keeps that fingerprint.')}
          </Text>
        </Section>
      )}
      <Section title={t('This phone')}>
        <NavigationRow
          icon={Trash}
          color="danger"
          label={t('Delete all data')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </Section>
      {isConfirmingDeletion && (
        <DeleteAllDataDialog onCancel={() => setIsConfirmingDeletion(false)} />
      )}
    </Screen>
  );
}
