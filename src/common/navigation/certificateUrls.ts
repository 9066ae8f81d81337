import type { Href } from 'expo-router';

export function getCertificateUrl(jobId: string, certId: string): Href {
  return { pathname: '/jobs/[jobId]/certificates/[certId]', params: { jobId, certId } };
}
