import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { useTranslator } from '../../ui/LocaleContext';
import { Column, Row } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import { borderWidths, colors, radii, sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { UncachedImage } from '../../ui/UncachedImage';
import { ImageModal } from './ImageModal';

interface AttachmentRowProps {
  title: string;
  detail?: string;
  /** Null for a PDF, and for an image that has not loaded. */
  imageUri: string | null;
  /** An icon button. */
  action: ReactNode;
}

/** One attached file. Its thumbnail opens at full size. */
export function AttachmentRow({ title, detail, imageUri, action }: AttachmentRowProps): ReactNode {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Row gap="md">
      {imageUri === null ? (
        <View style={[styles.thumbnail, styles.placeholder]}>
          <Icon icon={FileText} size="iconLarge" />
        </View>
      ) : (
        <Touchable
          accessibilityLabel={t('View: {title}', { title })}
          onPress={() => setIsOpen(true)}
          style={styles.thumbnail}
        >
          <UncachedImage uri={imageUri} accessibilityLabel={title} style={styles.image} />
        </Touchable>
      )}
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {!!detail && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </Column>
      {action}
      {isOpen && imageUri !== null && (
        <ImageModal title={title} uri={imageUri} onClose={() => setIsOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    overflow: 'hidden',
    borderWidth: borderWidths.thick,
    borderColor: colors.text,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  placeholder: { alignItems: 'center', justifyContent: 'center', borderColor: colors.divider },
  image: { flex: 1 },
});
