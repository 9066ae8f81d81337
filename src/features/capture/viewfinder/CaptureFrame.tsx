import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AspectFitFrame } from '../../../ui/AspectFitFrame';
import { Column } from '../../../ui/Stacks';
import { colors } from '../../../ui/theme';

export const FRAME_ASPECT_RATIO = 3 / 4;

/** Room for Rotate, the lens, both zoom buttons and Lock. */
const MIN_CONTROLS_WIDTH = 312;

interface CaptureFrameProps {
  /** Covers the picture from its top edge down to `controls`, at the screen's width. */
  hints: ReactNode;
  /** Lies inside the bottom edge of the picture. */
  controls: ReactNode;
  /** The picture. */
  children: ReactNode;
}

/** The largest 3:4 rectangle that fits the remaining space. iOS crops the photo to this shape. */
export function CaptureFrame({ hints, controls, children }: CaptureFrameProps): ReactNode {
  return (
    <AspectFitFrame aspectRatio={FRAME_ASPECT_RATIO}>
      {(size) => (
        <View style={styles.container}>
          <View style={[styles.frame, size]}>{children}</View>
          <View style={StyleSheet.absoluteFill}>
            <Column isFlexible>{hints}</Column>
            <View style={[styles.controls, { width: size.width }]}>{controls}</View>
          </View>
        </View>
      )}
    </AspectFitFrame>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', alignItems: 'center' },
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceDark },
  controls: { alignSelf: 'center', minWidth: MIN_CONTROLS_WIDTH },
});
