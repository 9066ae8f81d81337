import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StoredImage } from '../../common/photo/StoredImage';
import { formatMoney } from '../../domain/money/money';
import { Card } from '../../ui/Card';
import { useLocale } from '../../ui/LocaleContext';
import { Column, Row } from '../../ui/Stacks';
import { StatusChip } from '../../ui/StatusChip';
import { Text } from '../../ui/Text';
import { radii, sizes } from '../../ui/theme';
import type { SealedChangeOrder } from './sealedChangeOrders';

export function SealedChangeOrderCard({
  content,
  thumbnailFilePath,
  isVoided,
}: SealedChangeOrder): ReactNode {
  const locale = useLocale();
  return (
    <Card>
      <Row gap="md">
        {thumbnailFilePath !== undefined && (
          <StoredImage
            path={thumbnailFilePath}
            accessibilityLabel={`Sealed photo of change order ${content.number}`}
            style={styles.thumbnail}
          />
        )}
        <Column isFlexible gap="xs">
          <Text color="textSecondary">Change order {content.number}</Text>
          <Text variant="heading">
            {formatMoney(content.costs.totalMinor, content.currency, locale)}
          </Text>
          {isVoided && <StatusChip tone="warning" label="Voided since issue" />}
        </Column>
      </Row>
      <Text>{content.terms.description}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.sm },
});
