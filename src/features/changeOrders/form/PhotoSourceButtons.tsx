import Camera from 'lucide-react-native/icons/camera';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { JobPhotoPicker } from '../../../common/photo/JobPhotoPicker';
import { usePhotoImport } from '../../../common/photo/usePhotoImport';
import { formatPhotoLimitMessage } from '../../../domain/changeOrder/changeOrderLimits';
import { MAX_CHANGE_ORDER_PHOTO_COUNT } from '../../../domain/limits';
import type { Photo } from '../../../domain/photo/photo';
import { Button } from '../../../ui/Button';
import { useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';
import { Row } from '../../../ui/Stacks';
import { useCameraLauncher } from './useCameraLauncher';
import type { ChangeOrderFieldsProps } from './useChangeOrderForm';

interface PhotoSourceButtonsProps extends ChangeOrderFieldsProps {
  attachedPhotos: readonly Photo[];
}

/** Attaches photos from the camera, from the job or from the photo library. */
export function PhotoSourceButtons({ form, attachedPhotos }: PhotoSourceButtonsProps): ReactNode {
  const t = useTranslator();
  const { job, photos } = useJobRecord();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openCamera = useCameraLauncher(form);
  const { startImport, importDialog } = usePhotoImport(attachPhotos);
  const remainingCount = MAX_CHANGE_ORDER_PHOTO_COUNT - attachedPhotos.length;

  function attachPhotos(photoIds: string[]): void {
    form.setValue('photoIds', [...form.getValues('photoIds'), ...photoIds]);
    setIsPickerOpen(false);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      {remainingCount > 0 ? (
        <Row canWrap gap="xs">
          <Button icon={Camera} label={t('Add photo')} canGrow onPress={openCamera} />
          {photos.length > attachedPhotos.length && (
            <Button variant="tertiary" label={t('From job')} canGrow onPress={openPicker} />
          )}
          <Button
            variant="tertiary"
            label={t('Import')}
            canGrow
            onPress={() => startImport({ jobId: job.id, kind: 'unexpected' }, remainingCount)}
          />
        </Row>
      ) : (
        <Notice tone="neutral" message={formatPhotoLimitMessage()} />
      )}
      {isPickerOpen && (
        <JobPhotoPicker
          photos={photos.filter((photo) => !attachedPhotos.includes(photo))}
          maxPhotoCount={remainingCount}
          onConfirm={attachPhotos}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {importDialog}
    </>
  );
}
