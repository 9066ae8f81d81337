import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AmountTable } from '../../common/job/AmountTable';
import { PhotoImage } from '../../common/photo/PhotoImage';
import { SignatureImage } from '../../common/signaturePad/SignatureImage';
import {
  buildPriceTable,
  formatPaymentEffect,
  formatScheduleEffect,
} from '../../domain/changeOrder/changeOrderText';
import { Card } from '../../ui/Card';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { Column, Row } from '../../ui/Stacks';
import { StatusChip } from '../../ui/StatusChip';
import { Text } from '../../ui/Text';
import { radii, sizes } from '../../ui/theme';
import type { SealedChangeOrder } from './sealedEntries';

export function SealedChangeOrderCard({
  content,
  photos,
  clientSignature,
  isVoided,
}: SealedChangeOrder): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { number, terms } = content;
  const { costRows, totalRow } = buildPriceTable(content, locale);

  return (
    <Card>
      <Row canWrap isJustified>
        <Text variant="heading">{t('Change order {number}', { number })}</Text>
        {isVoided && <StatusChip tone="warning" label={t('Voided since issue')} />}
      </Row>
      <Text>{terms.description}</Text>
      {photos.map((photo) => (
        <Row key={photo.id} gap="md">
          <PhotoImage
            photo={photo}
            size="thumbnail"
            accessibilityLabel={t('Sealed photo of change order {number}', { number })}
            style={styles.thumbnail}
          />
          <Text variant="caption">{photo.caption}</Text>
        </Row>
      ))}
      <AmountTable rows={[...costRows, totalRow]} />
      <Column>
        <Text color="textSecondary">{formatScheduleEffect(terms.scheduleChangeDays, locale)}</Text>
        <Text color="textSecondary">{formatPaymentEffect(terms.paymentChange, locale)}</Text>
      </Column>
      {clientSignature && <SignatureImage signature={clientSignature.payload} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.cover, height: sizes.cover, borderRadius: radii.sm },
});
