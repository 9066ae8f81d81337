import type { ReactNode } from 'react';

import type { CertificatePart } from '../../../domain/certificate/certificateChanges';
import { Notice } from '../../../ui/Notice';

const PART_NAMES: Record<CertificatePart, string> = {
  jobDetails: 'job details',
  photos: 'photos',
  readings: 'readings',
  items: 'authorized change orders',
};

interface JobChangedNoticeProps {
  version: number;
  changedParts: readonly CertificatePart[];
}

/** Renders nothing while `changedParts` is empty. */
export function JobChangedNotice({ version, changedParts }: JobChangedNoticeProps): ReactNode {
  if (changedParts.length === 0) return null;
  const partNames = changedParts.map((part) => PART_NAMES[part]).join(', ');
  return (
    <Notice
      tone="warning"
      title={`The job has changed since version ${version}`}
      message={`Changed: ${partNames}. Re-issue to bring the certificate up to date. You and the client both sign again.`}
    />
  );
}
