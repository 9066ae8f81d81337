import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FRAME_ASPECT_RATIO } from './CaptureFrame';

interface RotatedLayerProps {
  /** Clockwise, a multiple of 90. */
  rotationDeg: number;
  opacity?: number;
  testID?: string;
  children: ReactNode;
}

/** Covers its `CaptureFrame` exactly at any quarter turn, by swapping its width and height. */
export function RotatedLayer({ rotationDeg, opacity, ...props }: RotatedLayerProps): ReactNode {
  const sizeStyle = rotationDeg % 180 === 0 ? styles.portrait : styles.landscape;
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View
        style={[sizeStyle, { opacity, transform: [{ rotate: `${rotationDeg}deg` }] }]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  portrait: { width: '100%', height: '100%' },
  landscape: { width: `${100 / FRAME_ASPECT_RATIO}%`, height: `${100 * FRAME_ASPECT_RATIO}%` },
});
