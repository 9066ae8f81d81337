import { xor } from 'es-toolkit';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';

import { type Photo, PHOTO_KIND_LABELS } from '../../domain/photo/photo';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { Header } from '../../ui/Header';
import { List } from '../../ui/List';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { listGridRows } from './gridRows';
import { PhotoGridRow } from './PhotoGridRow';
import { PhotoTile } from './PhotoTile';

interface JobPhotoPickerProps {
  /** The photos to offer, in shooting order. */
  photos: readonly Photo[];
  maxPhotoCount: number;
  initialPhotoIds?: readonly string[];
  /** Receives the ids in the order of selection. */
  onConfirm: (photoIds: string[]) => void;
  onClose: () => void;
}

/** A modal in which the user selects some of a job's own photos. */
export function JobPhotoPicker({
  photos,
  maxPhotoCount,
  initialPhotoIds = [],
  onConfirm,
  onClose,
}: JobPhotoPickerProps): ReactNode {
  const t = useTranslator();
  const [photoIds, setPhotoIds] = useState([...initialPhotoIds]);
  const excessCount = photoIds.length - maxPhotoCount;

  function renderTile(photo: Photo): ReactNode {
    return (
      <PhotoTile
        photo={photo}
        title={photo.caption || t(PHOTO_KIND_LABELS[photo.stamp.kind])}
        isSelected={photoIds.includes(photo.id)}
        onPress={() => setPhotoIds(maxPhotoCount === 1 ? [photo.id] : xor(photoIds, [photo.id]))}
      />
    );
  }

  return (
    <FullScreenModal onClose={onClose}>
      <Screen
        isScrollable={false}
        header={<Header title={t('Choose photos')} onBack={onClose} />}
        footer={
          <>
            {excessCount > 0 && (
              <Notice
                tone="warning"
                message={t('The limit is {maxPhotoCount}. Unselect {excessCount}.', {
                  maxPhotoCount,
                  excessCount,
                })}
              />
            )}
            <Button
              variant="primary"
              label={t('{count, plural, =0 {Done} one {Use # photo} other {Use # photos}}', {
                count: photoIds.length,
              })}
              isDisabled={excessCount > 0}
              onPress={() => onConfirm(photoIds)}
            />
          </>
        }
      >
        <List
          items={listGridRows(photos)}
          getKey={({ key }) => key}
          renderItem={(row) => <PhotoGridRow photos={row.photos} renderTile={renderTile} />}
          gap="sm"
          header={
            photos.length > 1 &&
            photos.length <= maxPhotoCount && (
              <Button
                label={photoIds.length > 0 ? t('Select none') : t('Select all')}
                onPress={() => setPhotoIds(photoIds.length > 0 ? [] : photos.map(({ id }) => id))}
              />
            )
          }
          emptyState={
            <EmptyState
              icon={Images}
              title={t('No photos to choose from')}
              message={t('Go back and take a photo.')}
            />
          }
        />
      </Screen>
    </FullScreenModal>
  );
}
