import { clamp } from 'es-toolkit';
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { type ReactNode, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import type { Size } from '../../ui/AspectFitFrame';
import { Icon } from '../../ui/Icon';
import { useTranslator } from '../../ui/LocaleContext';
import { borderWidths, colors, radii, sizes } from '../../ui/theme';
import { useDragHandlers } from '../../ui/useDragHandlers';

const INITIAL_POSITION_PCT = 50;
const ACCESSIBILITY_STEP_PCT = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SplitSliderProps {
  size: Size;
  /** Fills `size`, and is visible to the left of the divider. */
  before: ReactNode;
  after: ReactNode;
}

/** Overlays two images. A drag anywhere on them moves the divider and re-renders neither. */
export function SplitSlider({ size, before, after }: SplitSliderProps): ReactNode {
  const t = useTranslator();
  const [positionPct, setPositionPct] = useState(INITIAL_POSITION_PCT);
  const dragHandlers = useDragHandlers({ onStart: dragDivider, onMove: dragDivider });

  function dragDivider({ x }: { x: number }): void {
    setPositionPct(clamp((x / size.width) * 100, 0, 100));
  }

  function stepDivider({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const stepPct = actionName === 'increment' ? ACCESSIBILITY_STEP_PCT : -ACCESSIBILITY_STEP_PCT;
    setPositionPct(clamp(positionPct + stepPct, 0, 100));
  }

  return (
    <View
      accessible
      // role="slider" does not set the adjustable trait on iOS.
      accessibilityRole="adjustable"
      accessibilityLabel={t('Before and After divider')}
      aria-valuetext={t('{percent}% Before', { percent: Math.round(positionPct) })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepDivider}
      style={size}
      {...dragHandlers}
    >
      <View style={styles.layer}>
        {after}
        <View style={[styles.layer, { width: `${positionPct}%` }]}>
          <View style={size}>{before}</View>
        </View>
        <View style={[styles.divider, { left: `${positionPct}%` }]}>
          <View style={styles.handle}>
            <Icon icon={ChevronsLeftRight} />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.surfaceCamera,
  },
  divider: {
    ...StyleSheet.absoluteFill,
    width: borderWidths.accent,
    marginLeft: -borderWidths.accent / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidths.thick,
    borderColor: colors.text,
    borderRadius: radii.md,
    backgroundColor: colors.primary,
  },
});
