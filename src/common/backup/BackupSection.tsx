import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import type { BackupStatus } from '../../domain/backup/backupStatus';
import { DetailList } from '../../ui/DetailList';
import { useTranslator } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useBackupDetails } from './useBackupDetails';
import { useBackupStatus } from './useBackupStatus';

function BackupDetails({ status }: { status: BackupStatus }): ReactNode {
  return <DetailList details={useBackupDetails(status)} />;
}

export function BackupSection(): ReactNode {
  const t = useTranslator();
  const { status, retryLoad } = useBackupStatus();
  return (
    <Section title={t('Backup')}>
      {status && <BackupDetails status={status} />}
      {retryLoad && <Text color="textSecondary">{t('The backup status could not be read.')}</Text>}
      <NavigationRow
        icon={ArchiveRestore}
        label={t('Restore a backup')}
        detail={t('Or receive a job from another phone')}
        onPress={() => router.navigate('/restore')}
      />
      <NavigationRow
        icon={HardDrive}
        label={t('Storage')}
        detail={t('Jobs by size and backup state')}
        onPress={() => router.navigate('/settings/storage')}
      />
    </Section>
  );
}
