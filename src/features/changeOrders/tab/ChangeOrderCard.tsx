import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../../common/job/useAmountFormatter';
import { getChangeOrderUrl } from '../../../common/navigation/changeOrderUrls';
import { StoredImage } from '../../../common/photo/StoredImage';
import { CHANGE_ORDER_STATUS_LABELS } from '../../../domain/changeOrder/changeOrder';
import { listStoredPhotos } from '../../../domain/changeOrder/changeOrderPhotos';
import { TouchableCard } from '../../../ui/Card';
import { Column, Row } from '../../../ui/Stacks';
import { StatusChip } from '../../../ui/StatusChip';
import { Text } from '../../../ui/Text';
import { colors, radii, sizes } from '../../../ui/theme';
import { ChangeOrderAmount } from '../ChangeOrderAmount';
import { ChangeOrderStatusChip } from '../ChangeOrderStatusChip';
import type { ChangeOrderProps } from '../withChangeOrder';

export function ChangeOrderCard({ changeOrder }: ChangeOrderProps): ReactNode {
  const record = useJobRecord();
  const formatAmount = useAmountFormatter();
  const { id, number, status, terms, approvalNote } = changeOrder;
  const [photo] = listStoredPhotos(record, changeOrder.photoIds);
  const tags = compact([
    terms.kind === 'credit' && 'Credit',
    status === 'pending' && approvalNote && 'Approval noted',
  ]);
  const accessibilityLabelParts = [
    `Change order ${number}`,
    CHANGE_ORDER_STATUS_LABELS[status],
    ...tags,
    formatAmount(changeOrder.totalMinor),
    terms.description,
  ];

  return (
    <TouchableCard
      accessibilityLabel={accessibilityLabelParts.join(', ')}
      onPress={() => router.navigate(getChangeOrderUrl(record.job.id, id))}
    >
      <Row gap="md">
        {photo && (
          <StoredImage
            path={photo.thumbnailFilePath}
            accessibilityLabel="First photo"
            style={styles.thumbnail}
          />
        )}
        <Column gap="xs" isFlexible>
          <Row canWrap isJustified>
            <Text variant="heading">#{number}</Text>
            <ChangeOrderAmount changeOrder={changeOrder} variant="heading" />
          </Row>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {terms.description}
          </Text>
          <Row gap="xs" canWrap>
            <ChangeOrderStatusChip status={status} />
            {tags.map((tag) => (
              <StatusChip key={tag} tone="info" label={tag} />
            ))}
          </Row>
        </Column>
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignSelf: 'flex-start',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
});
