import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAmountFormatter } from '../../../common/job/useAmountFormatter';
import { getChangeOrderUrl } from '../../../common/navigation/changeOrderUrls';
import { PhotoImage } from '../../../common/photo/PhotoImage';
import { CHANGE_ORDER_STATUS_LABELS } from '../../../domain/changeOrder/changeOrder';
import { listStoredPhotos } from '../../../domain/changeOrder/changeOrderPhotos';
import { TouchableCard } from '../../../ui/Card';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Column, Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { colors, radii, sizes } from '../../../ui/theme';
import { ChangeOrderAmount } from '../ChangeOrderAmount';
import { ChangeOrderChips } from '../ChangeOrderChips';
import { listChangeOrderTags } from '../changeOrderTags';
import type { ChangeOrderProps } from '../withChangeOrder';

export function ChangeOrderCard({ changeOrder }: ChangeOrderProps): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const formatAmount = useAmountFormatter();
  const { id, number, status, terms } = changeOrder;
  const [photo] = listStoredPhotos(record, changeOrder.photoIds);
  const tags = listChangeOrderTags(record, changeOrder, useLocale());
  const accessibilityLabelParts = [
    t('Change order {number}', { number }),
    t(CHANGE_ORDER_STATUS_LABELS[status]),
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
          <PhotoImage
            photo={photo}
            size="thumbnail"
            accessibilityLabel={t('First photo')}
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
          <ChangeOrderChips status={status} tags={tags} />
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
