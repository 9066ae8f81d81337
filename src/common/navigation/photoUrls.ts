import type { Href } from 'expo-router';
import type { Photo } from '../../domain/photo/photo';
import type { PhotoPair } from '../../domain/photo/photoPair';

export function getPhotoUrl({ id, stamp }: Photo, subpath?: 'caption' | 'markup'): Href {
  const pathname = '/jobs/[jobId]/photos/[photoId]';
  return {
    pathname: subpath ? `${pathname}/${subpath}` : pathname,
    params: { jobId: stamp.jobId, photoId: id },
  };
}

export function getPairUrl({ id, before }: PhotoPair, subpath: 'compare' | 'earlier'): Href {
  return {
    pathname: `/jobs/[jobId]/pairs/[pairId]/${subpath}`,
    params: { jobId: before.stamp.jobId, pairId: id },
  };
}

export function getCollageUrl({ id, before }: PhotoPair, isAsShot: boolean): Href {
  return {
    pathname: '/jobs/[jobId]/pairs/[pairId]/share',
    params: { jobId: before.stamp.jobId, pairId: id, isAsShot: String(isAsShot) },
  };
}

export function getSharePhotosUrl(jobId: string, photoIds: readonly string[]): Href {
  return { pathname: '/jobs/[jobId]/share-photos', params: { jobId, ids: photoIds.join(',') } };
}
