import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getPhotoUrl } from '../../../common/navigation/photoUrls';
import { PhotoTile } from '../../../common/photo/PhotoTile';
import { type Photo, PHOTO_KIND_LABELS } from '../../../domain/photo/photo';
import { useTranslator } from '../../../ui/LocaleContext';
import type { PhotoSelection } from './usePhotoSelection';

interface SelectablePhotoTileProps {
  photo: Photo;
  selection: PhotoSelection;
}

/** A press opens the viewer, or in selection mode toggles the photo. A long press always toggles. */
export function SelectablePhotoTile({ photo, selection }: SelectablePhotoTileProps): ReactNode {
  const t = useTranslator();
  const { id, stamp, caption } = photo;
  const { selectedIds, togglePhoto } = selection;
  const isPaired = stamp.pairId !== null;
  return (
    <PhotoTile
      photo={photo}
      tag={isPaired ? t(PHOTO_KIND_LABELS[stamp.kind]) : undefined}
      title={isPaired ? undefined : caption || stamp.reading?.label}
      isSelected={selectedIds?.has(id)}
      onPress={() => (selectedIds ? togglePhoto(id) : router.navigate(getPhotoUrl(photo)))}
      onLongPress={() => togglePhoto(id)}
    />
  );
}
