import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

interface AspectFitFrameProps {
  /** Width divided by height. */
  aspectRatio: number;
  /** Receives the largest size of `aspectRatio` that fits, which is zero before the first layout. */
  children: (size: Size) => ReactNode;
}

/** Fills its parent and centers one child of a fixed shape. */
export function AspectFitFrame({ aspectRatio, children }: AspectFitFrameProps): ReactNode {
  const [frameSize, setFrameSize] = useState<Size>({ width: 0, height: 0 });
  const width = Math.min(frameSize.width, frameSize.height * aspectRatio);
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}>
      {children({ width, height: width / aspectRatio })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
