import type { Href } from 'expo-router';

const pathname = '/jobs/[jobId]/capture';

export function getCaptureUrl(jobId: string, kind: 'before' | 'progress'): Href {
  return { pathname, params: { jobId, kind } };
}

export function getAfterCaptureUrl(jobId: string, pairId: string): Href {
  return { pathname, params: { jobId, kind: 'after', pairId } };
}

/** "Shoot Afters": walks through the pairs that have no After photo, in order. */
export function getShootAftersUrl(jobId: string): Href {
  return { pathname, params: { jobId, kind: 'after' } };
}

/** The photo is stored under `photoId`. */
export function getUnexpectedCaptureUrl(jobId: string, photoId: string): Href {
  return { pathname, params: { jobId, kind: 'unexpected', photoId } };
}
