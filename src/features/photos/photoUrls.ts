import type { Photo } from '../../domain/photo';
import type { PhotoPair } from '../../domain/photoPair';
import { getJobUrl } from '../navigation/routes';

export function getPhotoUrl({ id, stamp }: Photo): string {
  return getJobUrl(stamp.jobId, `photos/${id}`);
}

export function getPairUrl(
  { id, before }: PhotoPair,
  subpath: 'compare' | 'share' | 'earlier',
): string {
  return getJobUrl(before.stamp.jobId, `pairs/${id}/${subpath}`);
}
