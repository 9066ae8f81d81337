import { getJobUrl } from './routes';

export function getCaptureUrl(jobId: string, kind: 'before' | 'progress'): string {
  return getJobUrl(jobId, `capture?kind=${kind}`);
}

export function getAfterCaptureUrl(jobId: string, pairId: string): string {
  return getJobUrl(jobId, `capture?kind=after&pairId=${pairId}`);
}

/** The photo is stored under `photoId`. */
export function getUnexpectedCaptureUrl(jobId: string, photoId: string): string {
  return getJobUrl(jobId, `capture?kind=unexpected&photoId=${photoId}`);
}
