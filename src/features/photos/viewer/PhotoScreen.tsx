import { compact } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useMemo, useState } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getPhotoUrl, getSharePhotosUrl } from '../../../common/navigation/photoUrls';
import { navigateBack } from '../../../common/navigation/routes';
import { PhotoViewer } from '../../../common/photo/PhotoViewer';
import { type Photo, PHOTO_KIND_LABELS } from '../../../domain/photo/photo';
import { findPhotoPair } from '../../../domain/photo/photoPair';
import { useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';
import { Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { ToolButton } from '../../../ui/ToolButton';
import { DeletePhotosDialog } from '../DeletePhotosDialog';
import { sortForViewing } from '../list/photoRows';
import { MakeCurrentButton } from '../MakeCurrentButton';
import { PhotoNotFoundScreen } from '../PhotoNotFoundScreen';

function PhotoActions({ photo, onDelete }: { photo: Photo; onDelete: () => void }): ReactNode {
  const t = useTranslator();
  return (
    <Row gap="xs" canWrap>
      <ToolButton icon={Trash} label={t('Delete')} onPress={onDelete} />
      <ToolButton
        icon={MessageSquareText}
        label={t('Caption')}
        onPress={() => router.navigate(getPhotoUrl(photo, 'caption'))}
      />
      <ToolButton
        icon={Pencil}
        label={t('Mark up')}
        onPress={() => router.navigate(getPhotoUrl(photo, 'markup'))}
      />
      <ToolButton
        variant="primary"
        icon={Share2}
        label={t('Share')}
        onPress={() => router.navigate(getSharePhotosUrl(photo.stamp.jobId, [photo.id]))}
      />
    </Row>
  );
}

/** Opens on the route's `photoId`, and swipes through all of the job's photos. */
export function PhotoScreen(): ReactNode {
  const t = useTranslator();
  const { photos } = useJobRecord();
  const sortedPhotos = useMemo(() => sortForViewing(photos), [photos]);
  const [photoId, setPhotoId] = useState(useLocalSearchParams<{ photoId: string }>().photoId);
  const [pendingDeletionId, setPendingDeletionId] = useState<string | null>(null);
  // After a deletion, the photo that has taken its index is shown.
  const [deletedIndex, setDeletedIndex] = useState(-1);
  const photo =
    sortedPhotos.find(({ id }) => id === photoId) ??
    sortedPhotos[Math.min(deletedIndex, sortedPhotos.length - 1)];
  if (!photo) return <PhotoNotFoundScreen />;

  function requestDeletion(target: Photo): void {
    setDeletedIndex(sortedPhotos.indexOf(target));
    setPendingDeletionId(target.id);
  }

  function finishDeletion(deletedCount: number): void {
    setPendingDeletionId(null);
    if (deletedCount === photos.length) navigateBack();
  }

  const pair = findPhotoPair(photos, photo.stamp.pairId);
  const pairName = pair && t('Pair {number}', { number: pair.numberText });
  return (
    <>
      <PhotoViewer
        photo={photo}
        photos={sortedPhotos}
        onChangePhoto={({ id }) => setPhotoId(id)}
        onBack={navigateBack}
        title={compact([t(PHOTO_KIND_LABELS[photo.stamp.kind]), pairName]).join(' · ')}
        footer={<PhotoActions photo={photo} onDelete={() => requestDeletion(photo)} />}
      >
        {!!photo.caption && <Text variant="bodyStrong">{photo.caption}</Text>}
        {pair?.earlierAfters.includes(photo) && (
          <Notice tone="neutral" message={t('This pair shows a different After photo.')}>
            <MakeCurrentButton key={photo.id} photo={photo} />
          </Notice>
        )}
      </PhotoViewer>
      {pendingDeletionId !== null && (
        <DeletePhotosDialog
          photoIds={[pendingDeletionId]}
          onDeleted={finishDeletion}
          onCancel={() => setPendingDeletionId(null)}
        />
      )}
    </>
  );
}
