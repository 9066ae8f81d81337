import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { JobStatusChip } from '../../common/job/JobStatusChip';
import { getJobUrl } from '../../common/navigation/routes';
import { formatJobSubtitle, JOB_STATUS_LABELS } from '../../domain/job/job';
import type { JobSummary } from '../../domain/job/jobSummary';
import { formatMoney } from '../../domain/money/money';
import { formatCount } from '../../domain/text/countText';
import { Column, Row } from '../../ui/Stacks';
import { StatusChip } from '../../ui/StatusChip';
import { Text } from '../../ui/Text';
import { borderWidths, colors, MAX_BAR_FONT_SCALE, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { JobCover } from './JobCover';

interface JobCardProps {
  summary: JobSummary;
  locale: string;
}

export const JobCard = memo(function JobCard({ summary, locale }: JobCardProps): ReactNode {
  const isStacked = useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;
  const subtitle = formatJobSubtitle(summary);
  const photoCountText = formatCount(summary.photoCount, 'photo');
  const totalText = `Changes ${formatMoney(summary.authorizedTotalMinor, summary.currency, locale)}`;
  const pendingText = summary.pendingCount > 0 ? `${summary.pendingCount} pending` : '';
  const accessibilityLabelParts = [
    summary.clientName,
    subtitle,
    JOB_STATUS_LABELS[summary.status],
    pendingText,
    photoCountText,
    totalText,
  ];

  return (
    <Touchable
      accessibilityLabel={accessibilityLabelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(getJobUrl(summary.id))}
      style={[styles.card, isStacked && styles.stacked]}
    >
      <JobCover filePath={summary.coverFilePath} label={photoCountText} isStacked={isStacked} />
      <Column gap="sm" isFlexible={!isStacked} style={styles.details}>
        <Column>
          <Text variant="heading" numberOfLines={2}>
            {summary.clientName}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        <Row gap="xs" canWrap>
          <JobStatusChip status={summary.status} />
          {!!pendingText && <StatusChip tone="warning" label={pendingText} />}
        </Row>
        <Text variant={summary.authorizedTotalMinor === 0 ? 'caption' : 'bodyStrong'}>
          {totalText}
        </Text>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: borderWidths.thick,
    borderColor: colors.text,
    borderRadius: radii.md,
  },
  stacked: { flexDirection: 'column' },
  details: { padding: spacing.md },
});
