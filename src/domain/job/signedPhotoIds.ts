import type { JobRecord } from './jobRecord';

const PHOTO_ID_PATTERN = /"photoId":"([^"]+)"/g;

/** Returns the id of every photo that signed content, sent content or a certificate shows. */
export function collectSignedPhotoIds({
  signedContents,
  certificates,
  deliveries,
}: JobRecord): Set<string> {
  const json = JSON.stringify([signedContents, certificates, deliveries]);
  return new Set(Array.from(json.matchAll(PHOTO_ID_PATTERN), ([, photoId = '']) => photoId));
}
