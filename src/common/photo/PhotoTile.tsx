import { compact } from 'es-toolkit';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Photo, PHOTO_NAMES } from '../../domain/photo/photo';
import { formatPhotoTime } from '../../domain/photo/photoText';
import { Icon } from '../../ui/Icon';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { Text } from '../../ui/Text';
import { borderWidths, colors, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { PhotoImage } from './PhotoImage';
import { PhotoTag } from './PhotoTag';

interface PhotoTileProps {
  photo: Photo;
  /** Shown over the top left corner. */
  tag?: string;
  /** Shown below the photo. */
  title?: string;
  /** Makes the tile a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

/** A thumbnail that shares the width of a `Row` with its siblings. */
export function PhotoTile({
  photo,
  tag,
  title,
  isSelected,
  ...pressHandlers
}: PhotoTileProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { stamp, caption } = photo;
  const photoName = t(PHOTO_NAMES[stamp.kind]);
  const labelParts = [photoName, caption, formatPhotoTime(stamp, locale)];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityLabel={compact(labelParts).join(', ')}
      style={styles.tile}
      {...pressHandlers}
    >
      <View style={styles.frame}>
        <PhotoImage
          photo={photo}
          size="thumbnail"
          accessibilityLabel={t('Thumbnail')}
          style={StyleSheet.absoluteFill}
        />
        {!!tag && <PhotoTag label={tag} />}
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.selectedOutline]} />}
        {isSelected !== undefined && (
          <View style={[styles.checkbox, isSelected && styles.selectedCheckbox]}>
            <Icon icon={isSelected ? SquareCheck : Square} />
          </View>
        )}
      </View>
      {!!title && (
        <Text variant="caption" numberOfLines={1}>
          {title}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'flex-start' },
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
  selectedOutline: { borderWidth: borderWidths.accent, borderColor: colors.primary },
  checkbox: {
    position: 'absolute',
    top: 0,
    right: 0,
    backgroundColor: colors.surface,
  },
  selectedCheckbox: { backgroundColor: colors.primary },
});
