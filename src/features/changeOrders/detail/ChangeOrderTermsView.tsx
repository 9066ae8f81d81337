import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AmountTable } from '../../../common/job/AmountTable';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import type { ChangeOrderContent } from '../../../domain/changeOrder/changeOrderContent';
import {
  buildPriceTable,
  formatPaymentEffect,
  formatScheduleEffect,
} from '../../../domain/changeOrder/changeOrderText';
import { getById } from '../../../domain/job/jobRecord';
import { applyPhotoSnapshot } from '../../../domain/photo/photo';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Section } from '../../../ui/Section';
import { Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { ChangeOrderPhoto } from '../ChangeOrderPhoto';

const PHOTO_HEIGHT = 160;

/** The photos, scope, price and effects of a change order. */
export function ChangeOrderTermsView({ content }: { content: ChangeOrderContent }): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const locale = useLocale();
  const { terms } = content;
  const photos = content.photos.map((snapshot) =>
    applyPhotoSnapshot(getById(record.photos, snapshot.stamp.photoId), snapshot),
  );
  const { costRows, totalRow } = buildPriceTable(content, locale);

  return (
    <>
      {photos.length > 0 && (
        <Row canWrap>
          {photos.map((photo, index) => (
            <ChangeOrderPhoto
              key={photo.id}
              photo={photo}
              photoNumber={index + 1}
              style={styles.photo}
            />
          ))}
        </Row>
      )}
      <Text>{terms.description}</Text>
      <Section title={t('Price')} gap="sm">
        <AmountTable rows={[...costRows, totalRow]} />
      </Section>
      <Section title={t('Schedule and payments')} gap="sm">
        <Text>{formatScheduleEffect(terms.scheduleChangeDays, locale)}</Text>
        <Text>{formatPaymentEffect(terms.paymentChange, locale)}</Text>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flexGrow: 1, flexBasis: '40%', height: PHOTO_HEIGHT },
});
