import { compact, uniq } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { ConfirmActionDialog } from '../../common/async/ConfirmActionDialog';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { formatNumberRanges } from '../../documents/referenceText';
import type { JobRecord } from '../../domain/job/jobRecord';
import { planDeletion } from '../../domain/photo/photoDeletion';
import { listPhotoPairs } from '../../domain/photo/photoPair';
import type { Translator } from '../../domain/text/translation';
import { useAppDispatch } from '../../store/hooks';
import { deletePhotos } from '../../store/photoThunks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

interface DeletePhotosDialogProps {
  photoIds: readonly string[];
  onDeleted: (deletedCount: number) => void;
  onCancel: () => void;
}

function describeDeletion(record: JobRecord, photoIds: ReadonlySet<string>, t: Translator): string {
  const isAfterReplaced = listPhotoPairs(record.photos).some(
    ({ after, earlierAfters }) =>
      after && photoIds.has(after.id) && earlierAfters.some(({ id }) => !photoIds.has(id)),
  );
  const changeOrderNumbers = uniq(
    record.changeOrders
      .filter((changeOrder) => changeOrder.photoIds.some((id) => photoIds.has(id)))
      .map(({ number }) => number),
  );
  return compact([
    t(
      '{count, plural, one {This permanently deletes the photo and its stamp.} other {This permanently deletes the photos and their stamps.}}',
      { count: photoIds.size },
    ),
    isAfterReplaced && t('The pair then shows its other After photo.'),
    changeOrderNumbers.length > 0 &&
      t(
        '{count, plural, one {It also affects change order {numbers}.} other {It also affects change orders {numbers}.}}',
        { count: changeOrderNumbers.length, numbers: formatNumberRanges(changeOrderNumbers) },
      ),
  ]).join(' ');
}

/** Asks before deleting photos, and says why any of them cannot be deleted. */
export function DeletePhotosDialog({
  photoIds,
  onDeleted,
  onCancel,
}: DeletePhotosDialogProps): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  // The record at the time of the question, so that the text holds still during the deletion.
  const [record] = useState(useJobRecord());
  const { deletableIds, earlierAfterCount, restrictions } = planDeletion(record, photoIds);
  const reasons = uniq([...restrictions.values()]).join(' ');
  const deletion = useAsyncAction(async () => {
    await dispatch(deletePhotos(record.job.id, deletableIds));
    onDeleted(deletableIds.length);
  }, t('Nothing was deleted. Try again.'));

  if (deletableIds.length === 0) {
    return (
      <Dialog
        title={t(
          '{count, plural, one {This photo cannot be deleted} other {These photos cannot be deleted}}',
          { count: photoIds.length },
        )}
        onClose={onCancel}
      >
        <Text>{reasons}</Text>
        <Button label={t('Close')} onPress={onCancel} />
      </Dialog>
    );
  }
  return (
    <ConfirmActionDialog
      title={t('{count, plural, one {Delete # photo?} other {Delete # photos?}}', {
        count: deletableIds.length,
      })}
      message={describeDeletion(record, new Set(deletableIds), t)}
      confirmLabel={t('Delete permanently')}
      action={deletion}
      onCancel={onCancel}
    >
      {earlierAfterCount > 0 && (
        <Text>
          {t(
            '{count, plural, one {That includes # earlier After photo.} other {That includes # earlier After photos.}}',
            { count: earlierAfterCount },
          )}
        </Text>
      )}
      {restrictions.size > 0 && (
        <Notice
          tone="info"
          title={t('{count, plural, one {# other photo stays} other {# other photos stay}}', {
            count: restrictions.size,
          })}
          message={reasons}
        />
      )}
    </ConfirmActionDialog>
  );
}
