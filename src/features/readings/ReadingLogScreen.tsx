import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../common/job/JobRecordContext';
import { useDisplayFormat } from '../../common/locale/localeHooks';
import { getJobUrl, navigateBack } from '../../common/navigation/routes';
import type { LoggedReading } from '../../domain/reading/reading';
import { listReadingRows } from '../../domain/reading/readingText';
import { formatLocalTime, formatUtcTime } from '../../domain/time';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DetailList } from '../../ui/DetailList';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stacks';
import { Text } from '../../ui/Text';

function ReadingCard({ reading }: { reading: LoggedReading }): ReactNode {
  const { locale, tempUnit } = useDisplayFormat();
  return (
    <Card>
      <Column accessible>
        {!!reading.label && <Text variant="heading">{reading.label}</Text>}
        <Text variant="bodyStrong">
          {formatLocalTime(reading.takenAtUtc, reading.utcOffsetMinutes, locale)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatUtcTime(reading.takenAtUtc)}
        </Text>
      </Column>
      <DetailList details={listReadingRows(reading, { locale, tempUnit })} />
    </Card>
  );
}

export function ReadingLogScreen(): ReactNode {
  const { job, readings } = useJobRecord();
  return (
    <Screen
      isScrollable={false}
      header={<Header title="Readings log" subtitle={job.clientName} onBack={navigateBack} />}
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label="New reading"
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
            title="No readings yet"
            message="Log the temperature and humidity, and each photo in the next hour is stamped with them."
          />
        }
      />
    </Screen>
  );
}
