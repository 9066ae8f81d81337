import { compact, orderBy, sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useCallback, useMemo } from 'react';
import { useAsyncValue } from '../../common/async/useAsyncValue';
import { useTaskMonitor } from '../../common/async/useTaskMonitor';
import { useBackupStatus } from '../../common/backup/useBackupStatus';
import { getJobUrl, navigateBack } from '../../common/navigation/routes';
import type { JobSummary } from '../../domain/job/jobSummary';
import { indexById } from '../../domain/job/recordEntries';
import { formatByteCount } from '../../domain/text/byteCountText';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectJobSummaries } from '../../store/jobListSlice';
import { Button } from '../../ui/Button';
import { TouchableCard } from '../../ui/Card';
import { DetailList } from '../../ui/DetailList';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { List } from '../../ui/List';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stacks';
import { StatusChip, type StatusChipProps } from '../../ui/StatusChip';
import { Text } from '../../ui/Text';
import { measureAllJobFiles } from './jobSizes';

interface StorageUsage {
  byteCountsByJobId: ReadonlyMap<string, number>;
  freeByteCount: number;
}

interface JobSize {
  summary: JobSummary;
  byteCount: number;
  /** Null while the backup status is not known. */
  isBackedUp: boolean | null;
}

function JobSizeCard({ summary, byteCount, isBackedUp }: JobSize): ReactNode {
  const t = useTranslator();
  const { id, clientName, title } = summary;
  const chip: StatusChipProps = isBackedUp
    ? { label: t('Backed up'), tone: 'success', icon: Check }
    : { label: t('Not backed up'), tone: 'warning', icon: TriangleAlert };
  const sizeText = formatByteCount(byteCount);
  return (
    <TouchableCard
      accessibilityLabel={compact([
        clientName,
        title,
        sizeText,
        isBackedUp !== null && chip.label,
      ]).join(', ')}
      onPress={() => router.navigate(getJobUrl(id, 'details'))}
    >
      <Row isJustified>
        <Column isFlexible>
          <Text variant="bodyStrong">{clientName}</Text>
          {title !== '' && <Text color="textSecondary">{title}</Text>}
        </Column>
        <Text variant="bodyStrong">{sizeText}</Text>
      </Row>
      {isBackedUp !== null && <StatusChip {...chip} />}
    </TouchableCard>
  );
}

function JobSizeList({ byteCountsByJobId, freeByteCount }: StorageUsage): ReactNode {
  const t = useTranslator();
  const summaries = useAppSelector(selectJobSummaries);
  const { status } = useBackupStatus();
  const jobSizes = useMemo(() => {
    const pendingJobs = status && indexById(status.pendingJobs);
    const unsortedSizes = summaries.map((summary): JobSize => ({
      summary,
      byteCount: byteCountsByJobId.get(summary.id) ?? 0,
      isBackedUp: pendingJobs && !pendingJobs.has(summary.id),
    }));
    return orderBy(unsortedSizes, ['byteCount'], ['desc']);
  }, [summaries, byteCountsByJobId, status]);
  const header = (
    <>
      <DetailList
        details={[
          {
            label: t('Photos and PDFs'),
            value: formatByteCount(sumBy(jobSizes, ({ byteCount }) => byteCount)),
          },
          { label: t('Free on this phone'), value: formatByteCount(freeByteCount) },
        ]}
      />
      <Text color="textSecondary">
        {t('To free space, open a job that is backed up and delete it.')}
      </Text>
    </>
  );
  return (
    <List
      header={jobSizes.length > 0 && header}
      items={jobSizes}
      getKey={({ summary }) => summary.id}
      renderItem={(jobSize) => <JobSizeCard {...jobSize} />}
      emptyState={
        <EmptyState
          icon={HardDrive}
          title={t('No jobs yet')}
          message={t('Add a job, and its size shows here.')}
        />
      }
    />
  );
}

export function StorageScreen(): ReactNode {
  const t = useTranslator();
  const { fileSystem } = useServices();
  const { fraction, createMonitor } = useTaskMonitor();
  const usage = useAsyncValue(
    useCallback(
      async (): Promise<StorageUsage> => ({
        byteCountsByJobId: await measureAllJobFiles(fileSystem, createMonitor()),
        freeByteCount: await fileSystem.getFreeByteCount(),
      }),
      [fileSystem, createMonitor],
    ),
  );
  return (
    <Screen
      isScrollable={usage.status !== 'loaded'}
      header={<Header title={t('Storage')} onBack={navigateBack} />}
    >
      {usage.status === 'loaded' && <JobSizeList {...usage.value} />}
      {usage.status === 'loading' && (
        <ProgressBar label={t('Measuring your jobs')} fraction={fraction} />
      )}
      {usage.status === 'failed' && (
        <Notice tone="danger" message={t('The sizes could not be measured.')}>
          <Button label={t('Try again')} onPress={usage.retryLoad} />
        </Notice>
      )}
    </Screen>
  );
}
