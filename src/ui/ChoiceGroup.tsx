import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Message, Translator } from '../domain/text/translation';
import { Row } from './Stacks';
import { Text } from './Text';
import { colors, radii, spacing } from './theme';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

/** Converts a map of labels by value to translated options, in the map's order. */
export function listOptions<Value extends string>(
  labels: Record<Value, Message>,
  t: Translator,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: t(labels[value]) }));
}

interface ChoiceGroupProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among a few options, all visible. */
export function ChoiceGroup<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" accessibilityLabel={accessibilityLabel} gap="xs" canWrap>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Text variant="captionStrong" color={isSelected ? 'textOnDark' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.surfaceDark },
});
