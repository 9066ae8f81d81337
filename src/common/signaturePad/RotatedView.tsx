import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface RotatedViewProps {
  /** Clockwise. */
  angleDeg: -90 | 0 | 90;
  children: ReactNode;
}

/** Fills its parent. For a quarter turn, `children` are laid out with width and height swapped. */
export function RotatedView({ angleDeg, children }: RotatedViewProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const rotatedStyle = {
    position: 'absolute',
    left: (width - height) / 2,
    top: (height - width) / 2,
    width: height,
    height: width,
    transform: [{ rotate: `${angleDeg}deg` }],
  } as const;
  return (
    <View style={styles.flexible} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <View style={angleDeg === 0 ? styles.flexible : rotatedStyle}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
