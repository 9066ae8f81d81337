import { compact } from 'es-toolkit';
import type { ChangeOrderContent } from '../changeOrder/changeOrderContent';
import type { JobRecord } from '../job/jobRecord';
import {
  applyPhotoSnapshot,
  createPhotoSnapshot,
  type Photo,
  type PhotoSnapshot,
} from '../photo/photo';
import { type CompletePhotoPair, isPairComplete, listPhotoPairs } from '../photo/photoPair';
import type { CertificateContent, CertifiedPair } from './certificate';

/** As many as page 1 has room for. */
export const MAX_SIGN_OFF_PHOTO_COUNT = 2;

export function listCompletePairs({ photos }: JobRecord): CompletePhotoPair[] {
  return listPhotoPairs(photos).filter(isPairComplete);
}

export function createCertifiedPair({ before, after }: CompletePhotoPair): CertifiedPair {
  return { beforePhoto: createPhotoSnapshot(before), afterPhoto: createPhotoSnapshot(after) };
}

/** Lists the pair of page 1, then the further pairs. A work sign-off has none. */
export function listCertifiedPairs({
  beforePhoto,
  afterPhoto,
  furtherPairs = [],
}: CertificateContent): CertifiedPair[] {
  return beforePhoto && afterPhoto ? [{ beforePhoto, afterPhoto }, ...furtherPairs] : [];
}

/** Lists the photos of page 1: a Before and its After, or those of a work sign-off. */
export function listFrontPagePhotos(content: CertificateContent): PhotoSnapshot[] {
  return content.signOffPhotos ?? compact([content.beforePhoto, content.afterPhoto]);
}

/** Lists every photo of `content`, except those of its change orders. */
export function listWorkPhotos(content: CertificateContent): PhotoSnapshot[] {
  const { furtherPairs = [] } = content;
  return [
    ...listFrontPagePhotos(content),
    ...furtherPairs.flatMap(({ beforePhoto, afterPhoto }) => [beforePhoto, afterPhoto]),
  ];
}

/** Returns the stored photo of each snapshot, with the caption and markup that were signed. */
export function resolveSnapshots(
  photosById: ReadonlyMap<string, Photo>,
  snapshots: readonly PhotoSnapshot[],
): Photo[] {
  return snapshots.flatMap((snapshot) => {
    const photo = photosById.get(snapshot.stamp.photoId);
    return photo ? applyPhotoSnapshot(photo, snapshot) : [];
  });
}

/** The only change order of a certificate has room for a row of photos under its first. */
const MAX_PRINTED_PHOTO_COUNT = 4;

/** Lists the photos of a change order that a certificate with `items` prints. */
export function listPrintedPhotos(
  { items }: CertificateContent,
  { photos }: ChangeOrderContent,
): PhotoSnapshot[] {
  return photos.slice(0, items.length === 1 ? MAX_PRINTED_PHOTO_COUNT : 1);
}
