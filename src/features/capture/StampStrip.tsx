import Compass from 'lucide-react-native/icons/compass';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePosition } from '../../common/camera/PositionProvider';
import { findCurrentFix } from '../../domain/photo/shutterValues';
import {
  formatAccuracy,
  formatHeading,
  ACCURACY_WARNING_THRESHOLD_M,
} from '../../domain/photo/stampText';
import type { PositionFix } from '../../domain/pose/sensorSamples';
import { formatIsoTime } from '../../domain/time';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stacks';
import { colors, spacing } from '../../ui/theme';
import { CameraText } from './CameraText';
import { usePoseEstimate } from './PoseProvider';
import { useClockSelector } from './useClockSelector';

function describeFix(fix: PositionFix | null): { text: string; isWarning: boolean } {
  if (!fix) return { text: 'No GPS', isWarning: true };
  if (fix.isMocked) return { text: 'Mock location', isWarning: true };
  const isWarning = fix.accuracyM > ACCURACY_WARNING_THRESHOLD_M;
  return { text: `${isWarning ? 'Weak' : 'GPS'} ${formatAccuracy(fix.accuracyM)}`, isWarning };
}

/** Previews the position, heading and time that a shutter press would seal. */
export function StampStrip(): ReactNode {
  const { fix } = usePosition();
  const gps = describeFix(useClockSelector((timeMs) => findCurrentFix(fix, timeMs)));
  const gpsColor = gps.isWarning ? 'dangerOnDark' : 'textOnDark';
  const headingDeg = usePoseEstimate()?.smoothedPose.headingDeg ?? null;
  const timeText = useClockSelector((timeMs) => `${formatIsoTime(timeMs).slice(11, 19)} UTC`);
  return (
    <Row accessible canWrap isJustified style={styles.strip}>
      <Row gap="xs">
        <Icon icon={gps.isWarning ? TriangleAlert : MapPin} color={gpsColor} size="iconSmall" />
        <CameraText color={gpsColor}>{gps.text}</CameraText>
      </Row>
      <Row gap="xs">
        <Icon icon={Compass} color="textOnDark" size="iconSmall" />
        <CameraText>
          {headingDeg === null ? 'No heading' : formatHeading(headingDeg, 'en-US')}
        </CameraText>
      </Row>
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
