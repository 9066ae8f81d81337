import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { JobStatusChip } from '../../common/job/JobStatusChip';
import { getJobUrl } from '../../common/navigation/routes';
import { JOB_STATUS_LABELS } from '../../domain/job/job';
import type { JobSummary } from '../../domain/job/jobSummary';
import { formatMoney } from '../../domain/money/money';
import { getTranslator } from '../../domain/text/translation';
import { formatDate, getLocalDate } from '../../domain/time';
import { useServices } from '../../services/ServicesContext';
import { Icon } from '../../ui/Icon';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { Column, Row } from '../../ui/Stacks';
import { StatusChip } from '../../ui/StatusChip';
import { Text } from '../../ui/Text';
import { borderWidths, colors, MAX_BAR_FONT_SCALE, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { JobCover } from './JobCover';

function listAttentionTexts(summary: JobSummary, locale: string): string[] {
  const t = getTranslator(locale);
  const { missingAfterCount, pendingCount, balanceDueMinor, currency } = summary;
  return compact([
    missingAfterCount > 0 &&
      t('{count, plural, one {# After missing} other {# Afters missing}}', {
        count: missingAfterCount,
      }),
    pendingCount > 0 &&
      t('{count, plural, one {# signature pending} other {# signatures pending}}', {
        count: pendingCount,
      }),
    balanceDueMinor > 0 &&
      t('{amount} due', { amount: formatMoney(balanceDueMinor, currency, locale) }),
  ]);
}

export const JobCard = memo(function JobCard({ summary }: { summary: JobSummary }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { clock } = useServices();
  const isStacked = useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;
  const { clientName, address, status, createdAt, isArchived } = summary;
  const subtitle = compact([summary.title, summary.siteLabel]).join(' · ');
  const dateText = formatDate(
    getLocalDate(createdAt, clock.getUtcOffsetMinutes(Date.parse(createdAt))),
    locale,
  );
  const photoCountText = t('{count, plural, one {# photo} other {# photos}}', {
    count: summary.photoCount,
  });
  const totalText = t('Changes {amount}', {
    amount: formatMoney(summary.authorizedTotalMinor, summary.currency, locale),
  });
  const attentionTexts = listAttentionTexts(summary, locale);
  const statusTexts = [
    t(JOB_STATUS_LABELS[status]),
    isArchived && t('Archived'),
    ...attentionTexts,
  ];

  return (
    <Touchable
      accessibilityLabel={compact([
        clientName,
        subtitle,
        address,
        ...statusTexts,
        photoCountText,
        totalText,
        dateText,
      ]).join(', ')}
      onPress={() => router.navigate(getJobUrl(summary.id))}
      style={[styles.card, isStacked && styles.stacked]}
    >
      <JobCover
        filePath={summary.coverFilePath}
        isImported={summary.isCoverImported}
        label={photoCountText}
        isStacked={isStacked}
      />
      <Column gap="sm" isFlexible={!isStacked} style={styles.details}>
        <Column>
          <Text variant="heading" numberOfLines={2}>
            {clientName}
          </Text>
          {!!subtitle && (
            <Text variant="caption" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
          {!!address && (
            <Text variant="caption" color="textSecondary">
              {address}
            </Text>
          )}
        </Column>
        <Row gap="xs" canWrap isJustified>
          <JobStatusChip status={status} />
          {isArchived && <StatusChip tone="neutral" label={t('Archived')} />}
          <Text variant="caption" color="textSecondary">
            {dateText}
          </Text>
        </Row>
        {attentionTexts.length > 0 && (
          <Column>
            {attentionTexts.map((text) => (
              <Row key={text} gap="xs">
                <Icon icon={CircleAlert} color="warning" size="iconSmall" />
                <Text variant="captionStrong" color="warning">
                  {text}
                </Text>
              </Row>
            ))}
          </Column>
        )}
        <Text variant={summary.authorizedTotalMinor === 0 ? 'caption' : 'captionStrong'}>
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
