import { verifySeal } from '../../crypto/seal';
import { listWorkPhotos } from '../../domain/certificate/certificatePhotos';
import { indexById } from '../../domain/job/recordEntries';
import { reportProgress, type TaskMonitor } from '../../services/TaskMonitor';
import { readEncryptedFile } from '../../storage/encryptedFiles';
import { readCheckedOriginal } from '../../storage/photoOriginal';
import type { StorageContext } from '../../storage/StorageContext';
import type { FileFault, StoredCertificate } from './Verification';

/** Checks each photo that a certificate names against its stored original, one at a time. */
async function findPhotoFault(
  context: StorageContext,
  { record, certificate }: StoredCertificate,
  monitor: TaskMonitor,
): Promise<FileFault | null> {
  const { content } = certificate.payload;
  const snapshots = [
    ...listWorkPhotos(content),
    ...content.items.flatMap((changeOrder) => changeOrder.content.photos),
  ];
  const photosById = indexById(record.photos);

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

/** Checks the returned pages of each paper signature that a certificate names. */
async function findSignedPageFault(
  context: StorageContext,
  { record, certificate: { payload } }: StoredCertificate,
): Promise<FileFault | null> {
  const sealHashes = new Set([
    payload.clientSignatureSealHash,
    ...payload.content.items.map(({ signatureSealHash }) => signatureSealHash),
  ]);
  const pageSealHashes = record.signatures
    .filter(({ seal }) => sealHashes.has(seal.sealHash))
    .flatMap((signature) => signature.payload.paper?.attachmentSealHashes ?? []);

  for (const sealHash of pageSealHashes) {
    const page = record.attachments.find(({ seal }) => seal.sealHash === sealHash);
    const bytes = page && (await readEncryptedFile(context, page.filePath).catch(() => null));
    if (!bytes || !(await verifySeal(context.services, page.seal, page.payload, bytes))) {
      return 'signedPageInvalid';
    }
  }
  return null;
}

/** Checks the stored files behind a certificate: its photos, and any pages signed on paper. */
export async function findFileFault(
  context: StorageContext,
  stored: StoredCertificate,
  monitor: TaskMonitor,
): Promise<FileFault | null> {
  return (await findPhotoFault(context, stored, monitor)) ?? findSignedPageFault(context, stored);
}
