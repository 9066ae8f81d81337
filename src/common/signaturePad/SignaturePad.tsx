import { clamp } from 'es-toolkit';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import {
  appendPoint,
  calculateDisplayScale,
  formatStrokesPath,
  MAX_STROKE_COUNT,
  type Point,
  type Stroke,
} from '../../domain/signature/signatureStrokes';
import { Text } from '../../ui/Text';
import { borderWidths, colors, radii, spacing } from '../../ui/theme';
import { useDragHandlers } from '../../ui/useDragHandlers';
import { StrokesPath } from './StrokesPath';

const STROKE_WIDTH = 3;
const MIN_PAD_HEIGHT = 160;
const UNMEASURED_SIZE = { width: Infinity, height: Infinity };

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
  const activeStrokeRef = useRef<Stroke>([]);
  const scale = useMemo(() => calculateDisplayScale(strokes, size), [strokes, size]);
  const pathData = useMemo(() => formatStrokesPath(strokes), [strokes]);

  function extendStroke({ x, y }: Point): void {
    activeStrokeRef.current = appendPoint(activeStrokeRef.current, {
      x: clamp(x, 0, size.width) / scale,
      y: clamp(y, 0, size.height) / scale,
    });
    setActiveStroke(activeStrokeRef.current);
  }

  function beginStroke(point: Point): void {
    Keyboard.dismiss();
    activeStrokeRef.current = [];
    extendStroke(point);
  }

  function endStroke(): void {
    if (strokes.length < MAX_STROKE_COUNT) onChange([...strokes, activeStrokeRef.current]);
    setActiveStroke([]);
  }

  const dragHandlers = useDragHandlers({
    onStart: beginStroke,
    onMove: extendStroke,
    onEnd: endStroke,
  });

  return (
    <View
      accessible
      accessibilityLabel="Signature pad"
      accessibilityHint="Double-tap and hold, then draw your signature."
      style={[styles.pad, isInvalid && styles.invalid]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      {...dragHandlers}
    >
      <View style={styles.content}>
        <View style={styles.baseline}>
          {strokes.length === 0 && (
            <Text variant="caption" color="textSecondary" selectable={false}>
              Sign here with your finger
            </Text>
          )}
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
