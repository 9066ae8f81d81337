import type { Href } from 'expo-router';
import { getJobUrl } from './routes';

export function getNewChangeOrderUrl(jobId: string): Href {
  return getJobUrl(jobId, 'change-orders/new');
}

export function getChangeOrderUrl(
  jobId: string,
  changeOrderId: string,
  subpath?: 'edit' | 'duplicate' | 'decline' | 'void',
): Href {
  const pathname = '/jobs/[jobId]/change-orders/[changeOrderId]';
  return {
    pathname: subpath ? `${pathname}/${subpath}` : pathname,
    params: { jobId, changeOrderId },
  };
}

export function getSignUrl(jobId: string, changeOrderIds: readonly string[]): Href {
  return { pathname: '/jobs/[jobId]/sign', params: { jobId, ids: changeOrderIds.join(',') } };
}

export function getSendUrl(jobId: string, changeOrderIds: readonly string[]): Href {
  return {
    pathname: '/jobs/[jobId]/send-change-orders',
    params: { jobId, ids: changeOrderIds.join(',') },
  };
}

export function getCountersignUrl(jobId: string, signatureId: string): Href {
  return { pathname: '/jobs/[jobId]/countersign', params: { jobId, signatureId } };
}

export function getApprovalNoteUrl(jobId: string, changeOrderIds: readonly string[]): Href {
  return {
    pathname: '/jobs/[jobId]/note-approval',
    params: { jobId, ids: changeOrderIds.join(',') },
  };
}

/** With `changeOrderId`, only the sends that include it are offered. */
export function getPaperSignatureUrl(jobId: string, changeOrderId = ''): Href {
  return { pathname: '/jobs/[jobId]/sign-on-paper', params: { jobId, changeOrderId } };
}
