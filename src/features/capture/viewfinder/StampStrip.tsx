import Compass from 'lucide-react-native/icons/compass';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useClockSelector } from '../../../common/async/useClockSelector';
import { usePosition } from '../../../common/camera/PositionProvider';
import {
  ACCURACY_WARNING_THRESHOLD_M,
  formatAccuracy,
  formatHeading,
} from '../../../domain/photo/stampText';
import { calculateFacingDeg, UNKNOWN_POSE } from '../../../domain/pose/cameraPose';
import { findCurrentFix } from '../../../domain/pose/positionTrack';
import type { PositionFix } from '../../../domain/pose/sensorSamples';
import type { Translator } from '../../../domain/text/translation';
import { formatIsoTime } from '../../../domain/time';
import { Icon } from '../../../ui/Icon';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Row } from '../../../ui/Stacks';
import { colors, spacing } from '../../../ui/theme';
import { CameraText } from './CameraText';
import { usePoseEstimate } from './PoseProvider';

function describeFix(fix: PositionFix | null, t: Translator): { text: string; isWarning: boolean } {
  if (!fix) return { text: t('No GPS'), isWarning: true };
  if (fix.isMocked) return { text: t('Mock location'), isWarning: true };
  const accuracy = formatAccuracy(fix.accuracyM);
  return fix.accuracyM > ACCURACY_WARNING_THRESHOLD_M
    ? { text: t('Weak {accuracy}', { accuracy }), isWarning: true }
    : { text: t('GPS {accuracy}', { accuracy }), isWarning: false };
}

/** Previews the position, heading and time that a shutter press would seal. */
export function StampStrip({ isHeadingShown }: { isHeadingShown: boolean }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { fix } = usePosition();
  const gps = describeFix(
    useClockSelector((timeMs) => findCurrentFix(fix, timeMs)),
    t,
  );
  const gpsColor = gps.isWarning ? 'dangerOnDark' : 'textOnDark';
  const headingDeg = calculateFacingDeg(usePoseEstimate()?.smoothedPose ?? UNKNOWN_POSE);
  const timeText = useClockSelector((timeMs) => `${formatIsoTime(timeMs).slice(11, 19)} UTC`);
  return (
    <Row accessible canWrap isJustified style={styles.strip}>
      <Row gap="xs">
        <Icon icon={gps.isWarning ? TriangleAlert : MapPin} color={gpsColor} size="iconSmall" />
        <CameraText color={gpsColor}>{gps.text}</CameraText>
      </Row>
      {isHeadingShown && (
        <Row gap="xs">
          <Icon icon={Compass} color="textOnDark" size="iconSmall" />
          <CameraText>
            {headingDeg === null ? t('No heading') : formatHeading(headingDeg, locale)}
          </CameraText>
        </Row>
      )}
      <CameraText>{timeText}</CameraText>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    rowGap: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surfaceCamera,
  },
});
