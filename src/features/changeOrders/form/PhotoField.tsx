import { without } from 'es-toolkit';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getUnexpectedCaptureUrl } from '../../../common/navigation/captureUrls';
import { formatPhotoLimitMessage } from '../../../domain/changeOrder/changeOrderLimits';
import { listStoredPhotos } from '../../../domain/changeOrder/changeOrderPhotos';
import { MAX_CHANGE_ORDER_PHOTO_COUNT } from '../../../domain/limits';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Notice } from '../../../ui/Notice';
import { Column, Row } from '../../../ui/Stacks';
import { colors, radii, sizes } from '../../../ui/theme';
import { ChangeOrderPhoto } from '../ChangeOrderPhoto';
import type { ChangeOrderFieldsProps } from './useChangeOrderForm';

export function PhotoField({ control }: ChangeOrderFieldsProps): ReactNode {
  const { crypto } = useServices();
  const record = useJobRecord();
  const { field } = useController({ control, name: 'photoIds' });
  const photos = listStoredPhotos(record, field.value);

  /** The id enters the draft first, so a kept photo is attached even if the process is killed. */
  function openCamera(): void {
    const photoId = crypto.randomUUID();
    field.onChange([...field.value, photoId]);
    Keyboard.dismiss();
    router.navigate(getUnexpectedCaptureUrl(record.job.id, photoId));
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
                accessibilityLabel={`Remove photo ${index + 1}`}
                onPress={() => field.onChange(without(field.value, photo.id))}
              />
            </Row>
          ))}
        </Row>
      )}
      {photos.length < MAX_CHANGE_ORDER_PHOTO_COUNT ? (
        <Button icon={Camera} label="Add photo" onPress={openCamera} />
      ) : (
        <Notice tone="neutral" message={formatPhotoLimitMessage()} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  attachment: { gap: 0, borderRadius: radii.md, backgroundColor: colors.surfaceMuted },
  photo: { height: sizes.thumbnail, aspectRatio: 3 / 2 },
});
