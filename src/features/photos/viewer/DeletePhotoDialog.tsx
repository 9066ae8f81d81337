import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ConfirmActionDialog } from '../../../common/async/ConfirmActionDialog';
import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { navigateBack } from '../../../common/navigation/routes';
import { formatChangeOrderNumbers } from '../../../documents/referenceText';
import type { JobRecord } from '../../../domain/job/jobRecord';
import type { Photo } from '../../../domain/photo/photo';
import { findDeletionRestriction } from '../../../domain/photo/photoDeletion';
import { listPhotoPairs } from '../../../domain/photo/photoPair';
import { useAppDispatch } from '../../../store/hooks';
import { deletePhoto } from '../../../store/photoThunks';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { Text } from '../../../ui/Text';

interface DeletePhotoDialogProps {
  photo: Photo;
  onCancel: () => void;
}

function describeDeletion({ photos, changeOrders }: JobRecord, photoId: string): string {
  const pair = listPhotoPairs(photos).find(({ after }) => after?.id === photoId);
  const changeOrderNumbers = changeOrders
    .filter(({ photoIds }) => photoIds.includes(photoId))
    .map(({ number }) => number);
  return compact([
    'This permanently deletes the photo and its stamp.',
    pair && pair.earlierAfters.length > 0 && 'The previous After photo takes its place.',
    changeOrderNumbers.length > 0 &&
      `It is also removed from ${formatChangeOrderNumbers(changeOrderNumbers)}.`,
  ]).join(' ');
}

/** Asks before deleting a photo, or says why it cannot be deleted. */
export function DeletePhotoDialog({ photo, onCancel }: DeletePhotoDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const record = useJobRecord();
  const deletion = useAsyncAction(async () => {
    await dispatch(deletePhoto(record.job.id, photo.id));
    navigateBack();
  }, 'The photo could not be deleted. Try again.');

  const restriction = findDeletionRestriction(record, photo);
  if (restriction !== null) {
    return (
      <Dialog title="This photo cannot be deleted" onClose={onCancel}>
        <Text>{restriction}</Text>
        <Button label="Close" onPress={onCancel} />
      </Dialog>
    );
  }
  return (
    <ConfirmActionDialog
      title="Delete this photo?"
      message={describeDeletion(record, photo.id)}
      confirmLabel="Delete permanently"
      action={deletion}
      onCancel={onCancel}
    />
  );
}
