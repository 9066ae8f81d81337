import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePosition } from '../../../common/camera/PositionProvider';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import type { Lens, ShutterValues } from '../../../domain/photo/photo';
import { createShutterValues } from '../../../domain/photo/shutterValues';
import { useServices } from '../../../services/ServicesContext';
import { useTranslator } from '../../../ui/LocaleContext';
import { borderWidths, colors, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { usePoseEstimate } from './PoseProvider';

const SHUTTER_DIAMETER = 80;

interface ShutterButtonProps {
  zoom: number;
  lens: Lens;
  /** Accepts presses in quick succession. */
  isRepeatable: boolean;
  /** The camera is starting or capturing. */
  isBusy: boolean;
  isDisabled: boolean;
  onPress: (shutterValues: ShutterValues) => void;
}

/** Reads the clock and sensors at the press, because the camera may take seconds to respond. */
export function ShutterButton({
  zoom,
  lens,
  isRepeatable,
  isBusy,
  isDisabled,
  onPress,
}: ShutterButtonProps): ReactNode {
  const t = useTranslator();
  const { clock } = useServices();
  const { readings } = useJobRecord();
  const { fix } = usePosition();
  const poseEstimate = usePoseEstimate();
  return (
    <Touchable
      accessibilityLabel={t('Take photo')}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      isRepeatable={isRepeatable}
      onPress={() =>
        onPress(
          createShutterValues({
            ...clock.getCurrentTime(),
            fix,
            poseEstimate,
            zoom,
            lens,
            readings,
          }),
        )
      }
      style={styles.ring}
    >
      <View style={[styles.disc, (isBusy || isDisabled) && styles.inactive]}>
        {isBusy && <ActivityIndicator color={colors.textOnDark} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_DIAMETER,
    height: SHUTTER_DIAMETER,
    padding: spacing.xs,
    borderWidth: borderWidths.accent,
    borderColor: colors.textOnDark,
    borderRadius: SHUTTER_DIAMETER / 2,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: SHUTTER_DIAMETER / 2,
    backgroundColor: colors.primary,
  },
  inactive: { backgroundColor: colors.surfaceDarkRaised },
});
