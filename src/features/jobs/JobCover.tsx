import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImportedLabel } from '../../common/photo/ImportedLabel';
import { StoredImage } from '../../common/photo/StoredImage';
import { Icon } from '../../ui/Icon';
import { useTranslator } from '../../ui/LocaleContext';
import { Text } from '../../ui/Text';
import { colors, sizes, spacing } from '../../ui/theme';

interface JobCoverProps {
  filePath: string | null;
  isImported: boolean;
  label: string;
  /** Spans the top of the card instead of its left edge, which leaves large text the full width. */
  isStacked: boolean;
}

export function JobCover({ filePath, isImported, label, isStacked }: JobCoverProps): ReactNode {
  const t = useTranslator();
  return (
    <View style={!isStacked && styles.narrow}>
      <View style={styles.photo}>
        {filePath ? (
          <StoredImage
            path={filePath}
            accessibilityLabel={t('Latest photo')}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon icon={Camera} color="outline" />
        )}
        {isImported && <ImportedLabel />}
      </View>
      <Text variant="captionStrong" color="textOnDark" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  narrow: { width: sizes.cover },
  photo: {
    flexGrow: 1,
    minHeight: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  label: { paddingVertical: spacing.xs, backgroundColor: colors.surfaceDark, textAlign: 'center' },
});
