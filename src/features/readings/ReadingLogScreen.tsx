import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';

import { useAsyncAction } from '../../common/async/useAsyncAction';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { useDisplayFormat } from '../../common/locale/localeHooks';
import { getJobUrl, navigateBack } from '../../common/navigation/routes';
import type { LoggedReading } from '../../domain/reading/reading';
import { listReadingRows } from '../../domain/reading/readingText';
import { formatLocalTime, formatUtcTime } from '../../domain/time';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DetailList } from '../../ui/DetailList';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { List } from '../../ui/List';
import { useTranslator } from '../../ui/LocaleContext';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stacks';
import { StatusChip } from '../../ui/StatusChip';
import { Text } from '../../ui/Text';
import { saveReadingValidity } from './readingThunks';

function ReadingCard({ reading }: { reading: LoggedReading }): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { job } = useJobRecord();
  const { locale, tempUnit } = useDisplayFormat();
  const toggle = useAsyncAction(() =>
    dispatch(saveReadingValidity(job.id, reading.id, !reading.isInvalid)),
  );
  return (
    <Card>
      <Column accessible>
        {reading.isInvalid && (
          <StatusChip tone="neutral" icon={Ban} label={t('Entered in error')} />
        )}
        {!!reading.label && <Text variant="heading">{reading.label}</Text>}
        <Text variant="bodyStrong">
          {formatLocalTime(reading.takenAtUtc, reading.utcOffsetMinutes, locale)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatUtcTime(reading.takenAtUtc)}
        </Text>
      </Column>
      <DetailList details={listReadingRows(reading, { locale, tempUnit })} />
      {reading.isInvalid && (
        <Text variant="caption" color="textSecondary">
          {t('It stays on record, but raises no warning and is not stamped on new photos.')}
        </Text>
      )}
      <ErrorNotice message={toggle.errorMessage} />
      <Button
        variant="tertiary"
        label={reading.isInvalid ? t('Mark as correct') : t('Mark as entered in error')}
        isPending={toggle.isPending}
        onPress={toggle.runAction}
      />
    </Card>
  );
}

export function ReadingLogScreen(): ReactNode {
  const t = useTranslator();
  const { job, readings } = useJobRecord();
  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('Readings log')} subtitle={job.clientName} onBack={navigateBack} />}
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={t('New reading')}
          onPress={() => router.navigate(getJobUrl(job.id, 'readings/new'))}
        />
      }
    >
      <List
        items={readings.toReversed()}
        getKey={({ id }) => id}
        renderItem={(reading) => <ReadingCard reading={reading} />}
        emptyState={
          <EmptyState
            icon={Thermometer}
            title={t('No readings yet')}
            message={t(
              'Log the temperature and humidity, and each photo in the next hour is stamped with them.',
            )}
          />
        }
      />
    </Screen>
  );
}
