import { clamp } from 'es-toolkit';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { type GestureResponderEvent, Keyboard, StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import {
  appendPoint,
  calculateDisplayScale,
  formatStrokesPath,
  MAX_STROKE_COUNT,
  type Point,
  type Stroke,
} from '../../domain/signatureStrokes';
import { Text } from '../../ui/Text';
import { borderWidths, colors, radii, spacing } from '../../ui/theme';
import { StrokesPath } from './StrokesPath';

const STROKE_WIDTH = 3;
const MIN_PAD_HEIGHT = 160;
const UNMEASURED_SIZE = { width: Infinity, height: Infinity };

interface ActiveTouch {
  /** The page position of the pad when the touch began. */
  origin: Point;
  stroke: Stroke;
}

interface SignaturePadProps {
  strokes: readonly Stroke[];
  /** Called at the end of each stroke. */
  onChange: (strokes: Stroke[]) => void;
  isInvalid: boolean;
}

/** The drawing area. It fills its parent, which must not scroll. */
export function SignaturePad({ strokes, onChange, isInvalid }: SignaturePadProps): ReactNode {
  const [size, setSize] = useState(UNMEASURED_SIZE);
  const [activeStroke, setActiveStroke] = useState<Stroke>([]);
  // Several touch events can arrive between two renders.
  const touchRef = useRef<ActiveTouch>({ origin: { x: 0, y: 0 }, stroke: [] });
  const scale = useMemo(() => calculateDisplayScale(strokes, size), [strokes, size]);
  const pathData = useMemo(() => formatStrokesPath(strokes), [strokes]);

  // During a move, Android reports locationX relative to whichever view is under the finger.
  function extendStroke({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const { origin, stroke } = touchRef.current;
    touchRef.current.stroke = appendPoint(stroke, {
      x: clamp(pageX - origin.x, 0, size.width) / scale,
      y: clamp(pageY - origin.y, 0, size.height) / scale,
    });
    setActiveStroke(touchRef.current.stroke);
  }

  function beginStroke(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    touchRef.current = { origin: { x: pageX - locationX, y: pageY - locationY }, stroke: [] };
    extendStroke(event);
    Keyboard.dismiss();
  }

  function endStroke(): void {
    onChange([...strokes, touchRef.current.stroke]);
    setActiveStroke([]);
  }

  return (
    <View
      accessible
      accessibilityLabel="Signature pad"
      accessibilityHint="Double-tap and hold, then draw your signature."
      style={[styles.pad, isInvalid && styles.invalid]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => strokes.length < MAX_STROKE_COUNT}
      onResponderTerminationRequest={() => false}
      onResponderGrant={beginStroke}
      onResponderMove={extendStroke}
      onResponderRelease={endStroke}
      onResponderTerminate={endStroke}
    >
      <View style={styles.content}>
        <View style={styles.baseline}>
          <Text variant="caption" color="textSecondary" selectable={false}>
            Sign here with your finger
          </Text>
        </View>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <G transform={`scale(${scale})`}>
            <StrokesPath pathData={pathData} strokeWidth={STROKE_WIDTH} />
            <StrokesPath pathData={formatStrokesPath([activeStroke])} strokeWidth={STROKE_WIDTH} />
          </G>
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    flexGrow: 1,
    minHeight: MIN_PAD_HEIGHT,
    overflow: 'hidden',
    borderWidth: borderWidths.thick,
    borderColor: colors.text,
    borderRadius: radii.md,
  },
  invalid: { borderColor: colors.danger },
  content: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  baseline: {
    position: 'absolute',
    top: '70%',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    paddingTop: spacing.xs,
    borderTopWidth: borderWidths.thin,
    borderColor: colors.outline,
  },
});
