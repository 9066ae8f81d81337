import { uniq, without } from 'es-toolkit';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { listStoredPhotos } from '../../../domain/changeOrder/changeOrderPhotos';
import { IconButton } from '../../../ui/IconButton';
import { useTranslator } from '../../../ui/LocaleContext';
import { Column, Row } from '../../../ui/Stacks';
import { colors, radii, sizes } from '../../../ui/theme';
import { ChangeOrderPhoto } from '../ChangeOrderPhoto';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import type { ChangeOrderFieldsProps } from './useChangeOrderForm';
import type { OfferUndo } from './useUndoNotice';

interface PhotoFieldProps extends ChangeOrderFieldsProps {
  offerUndo: OfferUndo;
}

export function PhotoField({ form, offerUndo }: PhotoFieldProps): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const photoIds = useWatch({ control: form.control, name: 'photoIds' });
  const photos = listStoredPhotos(record, photoIds);

  function detachPhoto(photoId: string): void {
    const index = photoIds.indexOf(photoId);
    form.setValue('photoIds', without(photoIds, photoId));
    offerUndo(t('Photo removed. It stays in the job.'), () =>
      form.setValue('photoIds', uniq(form.getValues('photoIds').toSpliced(index, 0, photoId))),
    );
  }

  return (
    <Column gap="sm">
      {photos.length > 0 && (
        <Row canWrap>
          {photos.map((photo, index) => (
            <Row key={photo.id} style={styles.attachment}>
              <ChangeOrderPhoto photo={photo} photoNumber={index + 1} style={styles.photo} />
              <IconButton
                icon={X}
                accessibilityLabel={t('Remove photo {number}', { number: index + 1 })}
                onPress={() => detachPhoto(photo.id)}
              />
            </Row>
          ))}
        </Row>
      )}
      <PhotoSourceButtons form={form} attachedPhotos={photos} />
    </Column>
  );
}

const styles = StyleSheet.create({
  attachment: { gap: 0, borderRadius: radii.md, backgroundColor: colors.surfaceMuted },
  photo: { height: sizes.thumbnail, aspectRatio: 3 / 2 },
});
