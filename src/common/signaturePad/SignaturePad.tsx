import { clamp } from 'es-toolkit';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import {
  appendPoint,
  calculateDisplayScale,
  formatStrokesPath,
  MAX_STROKE_COUNT,
  type Point,
  type Stroke,
} from '../../domain/signature/signatureStrokes';
import { FieldError } from '../../ui/Field';
import { useTranslator } from '../../ui/LocaleContext';
import { Text } from '../../ui/Text';
import { borderWidths, colors, radii, spacing } from '../../ui/theme';
import { useDragHandlers } from '../../ui/useDragHandlers';
import { RotatedView } from './RotatedView';
import { StrokesPath } from './StrokesPath';

const STROKE_WIDTH = 3;
const MIN_PAD_HEIGHT = 120;
/** A typical phone's, until the first layout. */
const INITIAL_SURFACE_SIZE = { width: 220, height: 600 };

interface SignaturePadProps {
  strokes: readonly Stroke[];
  /** Called at the end of each stroke. */
  onChange: (strokes: Stroke[]) => void;
  /** Whether an ancestor turns the pad 90° clockwise. */
  isRotated: boolean;
  errorMessage?: string;
}

/** The drawing area. It fills its parent, which must not scroll. */
export function SignaturePad({
  strokes,
  onChange,
  isRotated,
  errorMessage,
}: SignaturePadProps): ReactNode {
  const t = useTranslator();
  const [{ width, height }, setSurfaceSize] = useState(INITIAL_SURFACE_SIZE);
  const size = useMemo(
    () => (isRotated ? { width: height, height: width } : { width, height }),
    [isRotated, width, height],
  );
  const [activeStroke, setActiveStroke] = useState<Stroke>([]);
  // Several touch events can arrive between two renders.
  const activeStrokeRef = useRef<Stroke>([]);
  const scale = useMemo(() => calculateDisplayScale(strokes, size), [strokes, size]);
  const pathData = useMemo(() => formatStrokesPath(strokes), [strokes]);

  function extendStroke(touch: Point): void {
    const { x, y } = isRotated ? { x: touch.y, y: size.height - touch.x } : touch;
    activeStrokeRef.current = appendPoint(activeStrokeRef.current, {
      x: clamp(x, 0, size.width) / scale,
      y: clamp(y, 0, size.height) / scale,
    });
    setActiveStroke(activeStrokeRef.current);
  }

  function beginStroke(point: Point): void {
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
    <View style={[styles.pad, !!errorMessage && styles.invalid]}>
      <View style={styles.content}>
        <View style={styles.baseline}>
          {!!errorMessage && <FieldError message={errorMessage} />}
          {!errorMessage && strokes.length === 0 && (
            <Text variant="caption" color="textSecondary" selectable={false}>
              {t('Sign here with your finger')}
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
      {/* Drags are tracked along the screen's axes, so the touch surface undoes the rotation. */}
      <RotatedView angleDeg={isRotated ? -90 : 0}>
        <View
          accessible
          accessibilityLabel={t('Signature pad')}
          accessibilityHint={t('Double-tap and hold, then draw your signature.')}
          style={styles.touchSurface}
          onLayout={({ nativeEvent }) => setSurfaceSize(nativeEvent.layout)}
          {...dragHandlers}
        />
      </RotatedView>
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
  touchSurface: { flex: 1 },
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
