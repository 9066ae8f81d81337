import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../ui/theme';

export const FRAME_ASPECT_RATIO = 3 / 4;

/** The largest 3:4 rectangle that fits the remaining space. iOS crops the photo to this shape. */
export function CaptureFrame({ children }: { children: ReactNode }): ReactNode {
  const [maxWidth, setMaxWidth] = useState<number>();
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setMaxWidth(nativeEvent.layout.height * FRAME_ASPECT_RATIO)}
    >
      {/* Yoga applies aspectRatio before maxWidth, so the two are on separate views. */}
      <View style={[styles.widthLimit, { maxWidth }]}>
        <View style={styles.frame}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  widthLimit: { width: '100%' },
  frame: {
    width: '100%',
    aspectRatio: FRAME_ASPECT_RATIO,
    overflow: 'hidden',
    backgroundColor: colors.surfaceDark,
  },
});
