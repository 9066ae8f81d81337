import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { type ReactNode, useCallback } from 'react';

import { formatByteCount } from '../../domain/text/byteCountText';
import { formatDate } from '../../domain/time';
import { useServices } from '../../services/ServicesContext';
import { measureStoredByteCount } from '../../storage/backup/storedByteCount';
import { useAppSelector } from '../../store/hooks';
import { selectJobSummaries } from '../../store/jobListSlice';
import { DetailList } from '../../ui/DetailList';
import { useLocale } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { Section } from '../../ui/Section';
import { useAsyncValue } from '../async/useAsyncValue';
import { useLastBackupDate } from './useLastBackupDate';

const UNMEASURED_TEXTS = { loading: 'Measuring…', failed: 'Not available' };

function BackupDetails(): ReactNode {
  const services = useServices();
  const locale = useLocale();
  const lastBackupDate = useLastBackupDate();
  const size = useAsyncValue(useCallback(() => measureStoredByteCount(services), [services]));
  const dateText = lastBackupDate === null ? 'None yet' : formatDate(lastBackupDate, locale);
  const sizeText =
    size.status === 'loaded' ? formatByteCount(size.value) : UNMEASURED_TEXTS[size.status];
  return (
    <DetailList
      details={[
        { label: 'Last backup', value: dateText },
        { label: 'Storage used', value: sizeText },
      ]}
    />
  );
}

export function BackupSection(): ReactNode {
  // A restore changes `jobCount`, which remounts `BackupDetails` to measure the storage again.
  const jobCount = useAppSelector(selectJobSummaries).length;
  return (
    <Section title="Backup">
      <BackupDetails key={jobCount} />
      <NavigationRow
        icon={ArchiveRestore}
        label="Restore a backup"
        detail="Add missing jobs, repair damage"
        onPress={() => router.navigate('/restore')}
      />
    </Section>
  );
}
