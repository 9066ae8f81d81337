import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { borderWidths, colors, MAX_BAR_FONT_SCALE, radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface ShootAfterTileProps {
  isPrimary: boolean;
  onPress: () => void;
}

/** A button in the position of a pair's missing After thumbnail. */
export function ShootAfterTile({ isPrimary, onPress }: ShootAfterTileProps): ReactNode {
  return (
    <View style={styles.column}>
      <Touchable
        accessibilityLabel="Shoot After"
        onPress={onPress}
        style={[styles.tile, isPrimary && styles.primary]}
      >
        <Icon icon={Camera} size="iconLarge" />
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
          Shoot After
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'flex-start' },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    gap: spacing.xs,
    borderWidth: borderWidths.thick,
    borderStyle: 'dashed',
    borderColor: colors.text,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
  primary: { borderStyle: 'solid', backgroundColor: colors.primary },
  label: { textAlign: 'center' },
});
