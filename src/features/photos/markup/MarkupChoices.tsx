import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  MARKUP_COLORS,
  MARKUP_SHAPE_TYPES,
  type MarkupColor,
  type MarkupShapeType,
} from '../../../domain/photo/markup';
import { defineMessage, type Message } from '../../../domain/text/translation';
import { listOptions } from '../../../ui/ChoiceGroup';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { useTranslator } from '../../../ui/LocaleContext';
import { Row } from '../../../ui/Stacks';
import { borderWidths, colors, sizes } from '../../../ui/theme';
import { ToolButton } from '../../../ui/ToolButton';
import { Touchable } from '../../../ui/Touchable';

const SHAPE_BUTTONS: Record<MarkupShapeType, { icon: IconComponent; label: Message }> = {
  arrow: { icon: MoveUpRight, label: defineMessage('Arrow') },
  circle: { icon: Circle, label: defineMessage('Circle') },
  freehand: { icon: Pencil, label: defineMessage('Draw') },
  text: { icon: Type, label: defineMessage('[noun] Text') },
};

const COLOR_LABELS: Record<MarkupColor, Message> = {
  red: defineMessage('Red'),
  yellow: defineMessage('Yellow'),
  white: defineMessage('White'),
};

interface ChoiceProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function ShapeChoices({ value, onChange }: ChoiceProps<MarkupShapeType>): ReactNode {
  const t = useTranslator();
  return (
    <Row role="radiogroup" accessibilityLabel={t('Tool')} gap="xs">
      {MARKUP_SHAPE_TYPES.map((type) => (
        <ToolButton
          key={type}
          variant="tertiary"
          icon={SHAPE_BUTTONS[type].icon}
          label={t(SHAPE_BUTTONS[type].label)}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </Row>
  );
}

export function ColorChoices({ value, onChange }: ChoiceProps<MarkupColor>): ReactNode {
  const t = useTranslator();
  return (
    <Row role="radiogroup" accessibilityLabel={t('Color')} gap="xs">
      {listOptions(COLOR_LABELS, t).map(({ value: color, label }) => (
        <Touchable
          key={color}
          role="radio"
          accessibilityLabel={label}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.swatch, { backgroundColor: MARKUP_COLORS[color] }]}
        >
          {color === value && <Icon icon={Check} />}
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: sizes.primaryAction,
    height: sizes.primaryAction,
    alignItems: 'center',
    borderWidth: borderWidths.thick,
    borderColor: colors.text,
    borderRadius: sizes.primaryAction / 2,
  },
});
