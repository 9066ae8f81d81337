import type { Href } from 'expo-router';
import type { CertificateKind } from '../../domain/certificate/certificate';

export function getCertificateUrl(jobId: string, certId: string): Href {
  return { pathname: '/jobs/[jobId]/certificates/[certId]', params: { jobId, certId } };
}

export function getBuilderUrl(jobId: string, kind: CertificateKind): Href {
  return { pathname: '/jobs/[jobId]/certificate', params: { jobId, kind } };
}

export function getSigningCopyUrl(
  jobId: string,
  contentHash: string,
  subpath: 'send' | 'attach',
): Href {
  return {
    pathname: `/jobs/[jobId]/signing-copies/[contentHash]/${subpath}`,
    params: { jobId, contentHash },
  };
}
