import { router } from 'expo-router';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DisplayFormat } from '../../domain/photo/stampText';
import { type EnvReading, isMarginUnsafe } from '../../domain/reading/reading';
import { formatMargin, formatTemperature } from '../../domain/reading/temperature';
import { formatLocalTime } from '../../domain/time';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import { type ColorName, colors, MAX_BAR_FONT_SCALE, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useJobRecord } from '../job/JobRecordContext';
import { useDisplayFormat } from '../locale/localeHooks';
import { getJobUrl } from '../navigation/routes';

function listReadingLines(
  reading: EnvReading | undefined,
  { locale, tempUnit }: DisplayFormat,
): string[] {
  if (!reading) return ['No reading yet'];
  const marginLabel = isMarginUnsafe(reading.marginC) ? 'low margin' : 'margin';
  return [
    `${formatTemperature(reading.ambientC, tempUnit)} · ${reading.rhPct}% · ${marginLabel} ${formatMargin(reading.marginC, tempUnit)}`,
    formatLocalTime(reading.takenAtUtc, reading.utcOffsetMinutes, locale),
  ];
}

/** The job header's latest reading. It opens the log, and links to a new reading. */
export function LatestReadingBar(): ReactNode {
  const { job, readings } = useJobRecord();
  const reading = readings.at(-1);
  const lines = listReadingLines(reading, useDisplayFormat());
  const isUnsafe = reading !== undefined && isMarginUnsafe(reading.marginC);
  const color: ColorName = isUnsafe ? 'dangerOnDark' : 'textSecondaryOnDark';
  return (
    <Row style={styles.bar}>
      <Touchable
        accessibilityLabel={`Readings log. ${lines.join(', ')}`}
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
        accessibilityLabel="Update reading"
        onPress={() => router.navigate(getJobUrl(job.id, 'readings/new'))}
      >
        <Text
          variant="captionStrong"
          color="textOnDark"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.link}
        >
          {reading ? 'Update\nreading' : 'Update reading'}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, backgroundColor: colors.surfaceDarkRaised },
  summary: { flex: 1 },
  link: { textAlign: 'right', textDecorationLine: 'underline' },
});
