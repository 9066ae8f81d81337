import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FRAME_ASPECT_RATIO } from './CaptureFrame';

interface RotatedLayerProps {
  /** Clockwise, a multiple of 90. */
  rotationDeg: number;
  opacity?: number;
  testID?: string;
  children: ReactNode;
}

/** Covers its parent exactly at any quarter turn, by swapping its width and height. */
export function RotatedLayer({ rotationDeg, opacity, ...props }: RotatedLayerProps): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(FRAME_ASPECT_RATIO);
  const scale = rotationDeg % 180 === 0 ? 1 : aspectRatio;
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) setAspectRatio(layout.width / layout.height);
      }}
    >
      <View
        style={{
          width: `${100 / scale}%`,
          height: `${100 * scale}%`,
          opacity,
          transform: [{ rotate: `${rotationDeg}deg` }],
        }}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
