import { listWorkPhotos } from '../../domain/certificate/certificatePhotos';
import { reportProgress, type TaskMonitor } from '../../services/TaskMonitor';
import { readCheckedOriginal } from '../../storage/photoOriginal';
import type { StorageContext } from '../../storage/StorageContext';
import type { PhotoFault, StoredCertificate } from './Verification';

/** Checks each photo that a certificate names against its stored original, one at a time. */
export async function findPhotoFault(
  context: StorageContext,
  { record, certificate }: StoredCertificate,
  monitor: TaskMonitor,
): Promise<PhotoFault | null> {
  const { content } = certificate.payload;
  const snapshots = [
    ...listWorkPhotos(content),
    ...content.items.flatMap((item) => item.content.photos),
  ];
  const photosById = new Map(record.photos.map((photo) => [photo.id, photo]));

  for (const [index, { stamp, sealHash }] of snapshots.entries()) {
    await reportProgress(monitor, index / snapshots.length);
    const photo = photosById.get(stamp.photoId);
    if (!photo) return 'photoUnreadable';
    // The stamp and hash are the certificate's, so a different photo with a valid seal fails.
    const seal = { ...photo.seal, sealHash };
    const { sealStatus } = await readCheckedOriginal(context, { ...photo, seal, stamp });
    if (sealStatus === 'unreadable') return 'photoUnreadable';
    if (sealStatus === 'altered') return 'photoAltered';
  }
  return null;
}
