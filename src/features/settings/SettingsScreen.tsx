import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { BackupSection } from '../../common/backup/BackupSection';
import { navigateBack } from '../../common/navigation/routes';
import { DeleteAllDataDialog } from '../../common/profile/DeleteAllDataDialog';
import { formatMoney } from '../../domain/money/money';
import { PAPER_SIZE_LABELS } from '../../domain/pdf/paperSize';
import type { Profile } from '../../domain/profile/profile';
import { formatFingerprintLines } from '../../domain/seal';
import { useAppSelector } from '../../store/hooks';
import { selectKeyFingerprint, selectProfile } from '../../store/sessionSlice';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { useLocale } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

function describePreferences(
  { currency, defaultRate, tempUnit, paperSize }: Profile,
  locale: string,
): string {
  const rate =
    defaultRate === null
      ? 'No default rate'
      : `${formatMoney(defaultRate, currency, locale)} an hour`;
  return `${rate} · ${currency} · °${tempUnit} · ${PAPER_SIZE_LABELS[paperSize]}`;
}

export function SettingsScreen(): ReactNode {
  const profile = useAppSelector(selectProfile);
  const keyFingerprint = useAppSelector(selectKeyFingerprint);
  const locale = useLocale();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <Screen
      header={<Header title="Settings" onBack={navigateBack} />}
      footer={
        <Button
          variant="primary"
          icon={Archive}
          label="Back up"
          onPress={() => router.navigate('/settings/backup')}
        />
      }
    >
      <Section title="Business">
        <NavigationRow
          icon={BriefcaseBusiness}
          label="Business details"
          detail={profile.businessName}
          onPress={() => router.navigate('/settings/business')}
        />
        <NavigationRow
          icon={Ruler}
          label="Rate and units"
          detail={describePreferences(profile, locale)}
          onPress={() => router.navigate('/settings/preferences')}
        />
      </Section>
      <BackupSection />
      <Section title="Your key fingerprint" gap="sm">
        <Text selectable variant="code">
          {formatFingerprintLines(keyFingerprint)}
        </Text>
        <Text variant="caption" color="textSecondary">
          It is printed on every document. Give it to anyone who needs to check that a certificate
          is yours.
        </Text>
      </Section>
      <Section title="This phone">
        <NavigationRow
          icon={Trash}
          color="danger"
          label="Delete all data"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </Section>
      {isConfirmingDeletion && (
        <DeleteAllDataDialog onCancel={() => setIsConfirmingDeletion(false)} />
      )}
    </Screen>
  );
}
