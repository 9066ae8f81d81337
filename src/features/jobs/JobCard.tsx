import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/countText';
import { formatJobSubtitle, JOB_STATUS_LABELS } from '../../domain/job';
import type { JobSummary } from '../../domain/jobSummary';
import { formatMoney } from '../../domain/money';
import { TouchableCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stacks';
import { StatusChip } from '../../ui/StatusChip';
import { Text } from '../../ui/Text';
import { colors, radii, sizes } from '../../ui/theme';
import { getJobUrl } from '../navigation/routes';
import { StoredImage } from '../photos/StoredImage';
import { JobStatusChip } from './JobStatusChip';

interface JobCardProps {
  summary: JobSummary;
  locale: string;
}

export const JobCard = memo(function JobCard({ summary, locale }: JobCardProps): ReactNode {
  const subtitle = formatJobSubtitle(summary);
  const photoCountText = formatCount(summary.photoCount, 'photo');
  const totalText = `Changes ${formatMoney(summary.authorizedTotalMinor, summary.currency, locale)}`;
  const pendingText = summary.pendingCount > 0 ? `${summary.pendingCount} pending` : '';
  const spokenParts = [
    summary.clientName,
    subtitle,
    JOB_STATUS_LABELS[summary.status],
    pendingText,
    photoCountText,
    totalText,
  ];

  return (
    <TouchableCard
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(getJobUrl(summary.id))}
    >
      <Row gap="md">
        <View style={styles.cover}>
          {summary.coverFilePath ? (
            <StoredImage
              path={summary.coverFilePath}
              accessibilityLabel="Latest photo"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon icon={Camera} color="outline" />
          )}
        </View>
        <Column gap="xs" isFlexible>
          <Text variant="heading" numberOfLines={2}>
            {summary.clientName}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
          <Row gap="xs" canWrap>
            <JobStatusChip status={summary.status} />
            {!!pendingText && <StatusChip tone="warning" label={pendingText} />}
          </Row>
        </Column>
      </Row>
      <Row canWrap isJustified>
        <Text color="textSecondary">{photoCountText}</Text>
        <Text variant="bodyStrong">{totalText}</Text>
      </Row>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  cover: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
});
