import Slider from '@react-native-community/slider';
import { clamp } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../../ui/LocaleContext';
import { Row } from '../../../ui/Stacks';
import { colors, sizes, spacing } from '../../../ui/theme';
import { CameraButton } from './CameraButton';
import { CameraText } from './CameraText';
import type { CameraSettingsProps } from './useCameraSettings';

const MAX_OPACITY_PCT = 80;
const BUTTON_STEP_PCT = 10;
const SLIDER_STEP_PCT = 5;

function OpacityControl({
  settings: { overlayOpacityPct, isLocked },
  onChangeSettings,
}: CameraSettingsProps): ReactNode {
  const t = useTranslator();
  const sliderColor = isLocked ? colors.outline : colors.textOnDark;

  function changeOpacity(opacityPct: number): void {
    onChangeSettings({ overlayOpacityPct: clamp(opacityPct, 0, MAX_OPACITY_PCT) });
  }

  return (
    <Row gap="xs" isFlexible>
      <CameraButton
        icon={Minus}
        accessibilityLabel={t('Fainter overlay')}
        isRepeatable
        isDisabled={isLocked || overlayOpacityPct === 0}
        onPress={() => changeOpacity(overlayOpacityPct - BUTTON_STEP_PCT)}
      />
      <CameraText>{`${overlayOpacityPct}%`}</CameraText>
      <Slider
        accessibilityLabel={t('Overlay opacity')}
        value={overlayOpacityPct}
        minimumValue={0}
        maximumValue={MAX_OPACITY_PCT}
        step={SLIDER_STEP_PCT}
        disabled={isLocked}
        tapToSeek
        minimumTrackTintColor={sliderColor}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={sliderColor}
        onValueChange={changeOpacity}
        style={styles.slider}
      />
      <CameraButton
        icon={Plus}
        accessibilityLabel={t('Stronger overlay')}
        isRepeatable
        isDisabled={isLocked || overlayOpacityPct === MAX_OPACITY_PCT}
        onPress={() => changeOpacity(overlayOpacityPct + BUTTON_STEP_PCT)}
      />
    </Row>
  );
}

/** Chooses between the Before photo, with its opacity, and its outline. */
export function OverlayControls({ settings, onChangeSettings }: CameraSettingsProps): ReactNode {
  const t = useTranslator();
  const { isOutlineOn, isLocked } = settings;
  return (
    <Row gap={isOutlineOn ? 'md' : 'xs'} style={styles.control}>
      <CameraButton
        icon={SquareDashed}
        label={t('Outline')}
        isOn={isOutlineOn}
        isDisabled={isLocked}
        onPress={() => onChangeSettings({ isOutlineOn: !isOutlineOn })}
      />
      {isOutlineOn ? (
        <CameraText variant="caption">{t('Match the lines to what you see.')}</CameraText>
      ) : (
        <OpacityControl settings={settings} onChangeSettings={onChangeSettings} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.sm },
  slider: { flex: 1, height: sizes.touchTarget },
});
