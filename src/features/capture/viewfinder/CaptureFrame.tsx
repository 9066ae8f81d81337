import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AspectFitFrame } from '../../../ui/AspectFitFrame';
import { colors } from '../../../ui/theme';

export const FRAME_ASPECT_RATIO = 3 / 4;

/** The largest 3:4 rectangle that fits the remaining space. iOS crops the photo to this shape. */
export function CaptureFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <AspectFitFrame aspectRatio={FRAME_ASPECT_RATIO}>
      {(size) => <View style={[styles.frame, size]}>{children}</View>}
    </AspectFitFrame>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceDark },
});
