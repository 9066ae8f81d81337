import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Row } from './Stacks';
import { Text } from './Text';
import { colors } from './theme';
import { Touchable } from './Touchable';

interface LabeledSwitchProps {
  label: string;
  isOn: boolean;
  isDark?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The platform's switch. Its label is part of the target, which alone would be under 48 dp. */
export function LabeledSwitch({
  label,
  isOn,
  isDark = false,
  onChange,
}: LabeledSwitchProps): ReactNode {
  return (
    <Touchable
      isRepeatable
      role="switch"
      accessibilityLabel={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <Row>
        <Text variant="bodyStrong" color={isDark ? 'textOnDark' : 'text'} style={styles.label}>
          {label}
        </Text>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            thumbColor={colors.surface}
            trackColor={{
              false: colors.outline,
              true: isDark ? colors.successOnDark : colors.success,
            }}
            ios_backgroundColor={colors.outline}
          />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1 },
  indicator: { pointerEvents: 'none' },
});
