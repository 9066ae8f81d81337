import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StoredImage } from '../../../common/photo/StoredImage';
import { PHOTO_KIND_LABELS } from '../../../domain/photo/photo';
import type { CompletePhotoPair } from '../../../domain/photo/photoPair';
import { Column, Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { colors, radii } from '../../../ui/theme';

export function PairThumbnails({ pair }: { pair: CompletePhotoPair }): ReactNode {
  return (
    <Row style={styles.row}>
      {[pair.before, pair.after].map(({ stamp, caption, thumbnailFilePath }) => (
        <Column key={stamp.kind} gap="xs" isFlexible>
          <StoredImage
            path={thumbnailFilePath}
            accessibilityLabel={`${PHOTO_KIND_LABELS[stamp.kind]} photo`}
            style={styles.image}
          />
          <Text variant="captionStrong">{PHOTO_KIND_LABELS[stamp.kind]}</Text>
          {caption !== '' && <Text variant="caption">{caption}</Text>}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  image: { aspectRatio: 1, borderRadius: radii.sm, backgroundColor: colors.surfaceMuted },
});
