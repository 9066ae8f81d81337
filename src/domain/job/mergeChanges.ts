import { compact, difference, differenceBy, differenceWith, isEqual } from 'es-toolkit';
import { CHANGE_ORDER_STATUS_LABELS, type ChangeOrderStatus } from '../changeOrder/changeOrder';
import { describePhoto } from '../photo/describePhoto';
import type { Photo } from '../photo/photo';
import { getTranslator } from '../text/translation';
import type { JobRecord } from './jobRecord';
import { indexById } from './recordEntries';
import { listReplacedTexts, type ReplacedText } from './replacedTexts';

/** Something of the phone's copy of a job that a merge removed or replaced. */
export type MergeChange =
  | ({ type: 'replacedText' } & ReplacedText)
  | { type: 'deletedPhoto' | 'replacedMarkup'; photo: Photo }
  | { type: 'detachedPhotos'; number: number }
  | { type: 'changedStatus'; number: number; status: ChangeOrderStatus }
  | { type: 'deletedDelivery' | 'archivedJob' };

function listPhotoChanges(record: JobRecord, mergedRecord: JobRecord): MergeChange[] {
  const mergedPhotosById = indexById(mergedRecord.photos);
  return record.photos.flatMap((photo): MergeChange[] => {
    const mergedPhoto = mergedPhotosById.get(photo.id);
    if (!mergedPhoto) return [{ type: 'deletedPhoto', photo }];
    const removedShapes = differenceWith(photo.markup, mergedPhoto.markup, isEqual);
    return removedShapes.length > 0 ? [{ type: 'replacedMarkup', photo }] : [];
  });
}

function listChangeOrderChanges(record: JobRecord, mergedRecord: JobRecord): MergeChange[] {
  const changeOrdersById = indexById(record.changeOrders);
  return mergedRecord.changeOrders.flatMap(({ id, number, photoIds, status }) => {
    const changeOrder = changeOrdersById.get(id);
    if (!changeOrder) return [];
    return compact<MergeChange | false>([
      difference(changeOrder.photoIds, photoIds).length > 0 && { type: 'detachedPhotos', number },
      changeOrder.status !== status && { type: 'changedStatus', number, status },
    ]);
  });
}

export function listMergeChanges(record: JobRecord, mergedRecord: JobRecord): MergeChange[] {
  const deletedDeliveries = differenceBy(
    record.deliveries,
    mergedRecord.deliveries,
    ({ id }) => id,
  );
  const changes: MergeChange[] = [
    ...listReplacedTexts(record, mergedRecord).map((text) => ({
      ...text,
      type: 'replacedText' as const,
    })),
    ...listPhotoChanges(record, mergedRecord),
    ...listChangeOrderChanges(record, mergedRecord),
    ...deletedDeliveries.map(() => ({ type: 'deletedDelivery' as const })),
  ];
  const isNewlyArchived = mergedRecord.job.isArchived && !record.job.isArchived;
  return isNewlyArchived ? [...changes, { type: 'archivedJob' }] : changes;
}

export function describeMergeChange(change: MergeChange, locale: string): string {
  const t = getTranslator(locale);
  switch (change.type) {
    case 'replacedText':
      return t('{label}: "{replacedText}" is now "{currentText}"', {
        label: t(change.label),
        replacedText: change.replacedText,
        currentText: change.currentText,
      });
    case 'deletedPhoto':
      return t('Deleted, as in the other copy: {photo}', {
        photo: describePhoto(change.photo, locale),
      });
    case 'replacedMarkup':
      return t("Markup replaced with the other copy's: {photo}", {
        photo: describePhoto(change.photo, locale),
      });
    case 'detachedPhotos':
      return t("Change order {number} now has the other copy's choice of photos.", {
        number: change.number,
      });
    case 'changedStatus':
      return t('Change order {number} is now: {status}', {
        number: change.number,
        status: t(CHANGE_ORDER_STATUS_LABELS[change.status]),
      });
    case 'deletedDelivery':
      return t('The record of a send was removed, as in the other copy.');
    case 'archivedJob':
      return t('Archived, as in the other copy.');
  }
}
