import { getJobUrl } from './routes';

export function getNewChangeOrderUrl(jobId: string): string {
  return getJobUrl(jobId, 'change-orders/new');
}

export function getChangeOrderUrl(
  jobId: string,
  changeOrderId: string,
  subpath: '' | 'edit' | 'duplicate' | 'approval' | 'decline' | 'void' = '',
): string {
  return getJobUrl(jobId, `change-orders/${changeOrderId}/${subpath}`);
}

export function getSignUrl(jobId: string, changeOrderIds: readonly string[]): string {
  return getJobUrl(jobId, `sign?ids=${changeOrderIds.join(',')}`);
}

export function getSendUrl(jobId: string, changeOrderIds: readonly string[]): string {
  return getJobUrl(jobId, `send-change-orders?ids=${changeOrderIds.join(',')}`);
}

export function getCountersignUrl(jobId: string, clientSignatureId: string): string {
  return getJobUrl(jobId, `countersign?signatureId=${clientSignatureId}`);
}
