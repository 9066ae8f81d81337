import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../ui/IconButton';
import { useTranslator } from '../../../ui/LocaleContext';
import { Column, Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { borderWidths, colors, radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface SuggestionRowProps {
  name: string;
  priceText: string;
  /** A second way to use the suggestion. */
  accessory?: ReactNode;
  onPress: () => void;
  onRemove: () => void;
}

export function SuggestionRow({
  name,
  priceText,
  accessory,
  onPress,
  onRemove,
}: SuggestionRowProps): ReactNode {
  const t = useTranslator();
  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        accessibilityLabel={t('Use {name}, {price}', { name, price: priceText })}
        onPress={onPress}
        style={styles.summary}
      >
        <Text variant="bodyStrong" color="info" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="info">
          {priceText}
        </Text>
      </Touchable>
      {!!accessory && <Column style={styles.accessory}>{accessory}</Column>}
      <IconButton
        icon={X}
        color="info"
        accessibilityLabel={t('Stop suggesting {name}', { name })}
        onPress={onRemove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.md, backgroundColor: colors.infoSurface },
  summary: { flex: 1, paddingStart: spacing.md, paddingVertical: spacing.sm },
  accessory: {
    borderWidth: borderWidths.thick,
    borderColor: colors.text,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
});
