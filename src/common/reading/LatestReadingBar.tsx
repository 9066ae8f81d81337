import { router } from 'expo-router';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  findCurrentReading,
  findLatestValidReading,
  hasCondensationRisk,
  type LoggedReading,
} from '../../domain/reading/reading';
import { formatReadingAge, formatReadingSummary } from '../../domain/reading/readingText';
import { Icon } from '../../ui/Icon';
import { useTranslator } from '../../ui/LocaleContext';
import { Column, Row } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import { type ColorName, colors, MAX_BAR_FONT_SCALE, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useClockSelector } from '../async/useClockSelector';
import { useJobRecord } from '../job/JobRecordContext';
import { useDisplayFormat } from '../locale/localeHooks';
import { getJobUrl } from '../navigation/routes';

interface ReadingStatus {
  currentReading: LoggedReading | null;
  lines: string[];
}

function useReadingStatus(readings: readonly LoggedReading[]): ReadingStatus {
  const t = useTranslator();
  const format = useDisplayFormat();
  const latestReading = findLatestValidReading(readings);
  const currentReading = useClockSelector((timeMs) => findCurrentReading(readings, timeMs));
  const age = useClockSelector(
    (timeMs) => latestReading && formatReadingAge(latestReading, timeMs, format.locale),
  );

  if (!latestReading || age === null) {
    return {
      currentReading,
      lines: [readings.length > 0 ? t('No current reading') : t('No reading yet')],
    };
  }
  const ageText = currentReading ? age : t('{age} · not current', { age });
  return { currentReading, lines: [formatReadingSummary(latestReading, format), ageText] };
}

/** The job header's latest reading. It opens the log, and links to a new reading. */
export function LatestReadingBar(): ReactNode {
  const t = useTranslator();
  const { job, readings } = useJobRecord();
  const { currentReading, lines } = useReadingStatus(readings);
  if (job.isReadingPromptDismissed && !currentReading) return null;

  const isUnsafe = currentReading !== null && hasCondensationRisk(currentReading);
  const color: ColorName = isUnsafe ? 'dangerOnDark' : 'textSecondaryOnDark';
  return (
    <Row style={styles.bar}>
      <Touchable
        accessibilityLabel={t('Readings log. {summary}', { summary: lines.join(', ') })}
        onPress={() => router.navigate(getJobUrl(job.id, 'readings'))}
        style={styles.summary}
      >
        <Row>
          <Icon icon={isUnsafe ? TriangleAlert : Thermometer} color={color} size="iconSmall" />
          <Column isFlexible>
            {lines.map((line) => (
              <Text
                key={line}
                variant="caption"
                color={color}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {line}
              </Text>
            ))}
          </Column>
        </Row>
      </Touchable>
      <Touchable
        accessibilityLabel={t('Update reading')}
        onPress={() => router.navigate(getJobUrl(job.id, 'readings/new'))}
      >
        <Text
          variant="captionStrong"
          color="textOnDark"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.linkText}
        >
          {lines.length > 1 ? t('Update\nreading') : t('Update reading')}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, backgroundColor: colors.surfaceDarkRaised },
  summary: { flex: 1, paddingVertical: spacing.xs },
  linkText: { textAlign: 'right', textDecorationLine: 'underline' },
});
