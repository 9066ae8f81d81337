import { isEqual, pick } from 'es-toolkit';
import type { ChangeOrder } from '../changeOrder/changeOrder';
import type { JobRecord } from './jobRecord';
import { indexById, type RecordEntry } from './recordEntries';
import { collectSignedPhotoIds } from './signedPhotoIds';

const IMMUTABLE_LIST_NAMES = ['signatures', 'certificates', 'attachments', 'deliveries'] as const;
const SIGNED_CHANGE_ORDER_FIELDS = [
  'number',
  'terms',
  'photoIds',
  'totalMinor',
  'signatureId',
] as const;

function assertUnchanged(name: string, previousValue: unknown, value: unknown): void {
  if (previousValue === value || isEqual(previousValue, value)) return;
  throw new Error(`${name} is sealed or signed, so it cannot be changed or removed`);
}

/** A signed change order can only gain a countersignature and be voided, each once. */
function assertSignedChangeOrdersUnchanged(previousRecord: JobRecord, record: JobRecord): void {
  const changeOrdersById = indexById(record.changeOrders);
  for (const previous of previousRecord.changeOrders) {
    const changeOrder = changeOrdersById.get(previous.id);
    if (previous.signatureId === null || changeOrder === previous) continue;
    const fixedFields: (keyof ChangeOrder)[] = [...SIGNED_CHANGE_ORDER_FIELDS];
    if (previous.contractorSignatureId !== null) fixedFields.push('contractorSignatureId');
    if (previous.status === 'voided' || changeOrder?.status !== 'voided') {
      fixedFields.push('status', 'cancellation');
    }
    assertUnchanged(
      `changeOrders[${previous.id}]`,
      pick(previous, fixedFields),
      changeOrder && pick(changeOrder, fixedFields),
    );
  }
}

function assertSealedPhotosUnchanged(previousRecord: JobRecord, record: JobRecord): void {
  const photosById = indexById(record.photos);
  const changedPhotos = previousRecord.photos.filter((photo) => photosById.get(photo.id) !== photo);
  if (changedPhotos.length === 0) return;
  const signedPhotoIds = collectSignedPhotoIds(record);
  for (const previous of changedPhotos) {
    const photo = photosById.get(previous.id);
    if (!photo && !signedPhotoIds.has(previous.id)) continue;
    const sealedFields = ['stamp', 'seal', 'filePath'] as const;
    assertUnchanged(
      `photos[${previous.id}]`,
      pick(previous, sealedFields),
      photo && pick(photo, sealedFields),
    );
  }
}

/** Throws when `record` removes or alters anything that is sealed or signed in `previousRecord`. */
export function assertSignedContentUnchanged(previousRecord: JobRecord, record: JobRecord): void {
  for (const listName of IMMUTABLE_LIST_NAMES) {
    const entriesById = indexById<RecordEntry>(record[listName]);
    for (const entry of previousRecord[listName]) {
      const isRemovable = 'isConfirmed' in entry && !entry.isConfirmed;
      if (isRemovable && !entriesById.has(entry.id)) continue;
      assertUnchanged(`${listName}[${entry.id}]`, entry, entriesById.get(entry.id));
    }
  }
  for (const [hash, content] of Object.entries(previousRecord.signedContents)) {
    assertUnchanged(`signedContents[${hash}]`, content, record.signedContents[hash]);
  }
  assertSignedChangeOrdersUnchanged(previousRecord, record);
  assertSealedPhotosUnchanged(previousRecord, record);
}
