import type { Photo } from '../../domain/photo/photo';
import type { PhotoPair } from '../../domain/photo/photoPair';
import { getJobUrl } from './routes';

export function getPhotoUrl({ id, stamp }: Photo): string {
  return getJobUrl(stamp.jobId, `photos/${id}`);
}

export function getPairUrl(
  { id, before }: PhotoPair,
  subpath: 'compare' | 'share' | 'earlier',
): string {
  return getJobUrl(before.stamp.jobId, `pairs/${id}/${subpath}`);
}
