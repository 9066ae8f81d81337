import type { Job } from '../job/job';
import type { JobRecord } from '../job/jobRecord';
import type { Certificate } from './certificate';

type IssuedCertificates = Pick<JobRecord, 'certificates'>;

/** The number of a job's certificates. It is derived, so two phones never give two jobs the same. */
export function formatJobNumber({ id, createdAt }: Job): string {
  return `${createdAt.slice(0, 4)}-${id.slice(0, 8).toUpperCase()}`;
}

/** A record lists its certificates by version, also after a merge. */
export function findLatestCertificate({
  certificates,
}: IssuedCertificates): Certificate | undefined {
  return certificates.at(-1);
}

/** Returns 0 before the first issue. */
export function getHighestVersion(record: IssuedCertificates): number {
  return findLatestCertificate(record)?.payload.content.version ?? 0;
}

/** Only a higher version replaces a certificate. */
export function isSuperseded(record: IssuedCertificates, { payload }: Certificate): boolean {
  return payload.content.version < getHighestVersion(record);
}

/** True when a merge brought in another certificate with the same version. */
export function isVersionShared(
  { certificates }: IssuedCertificates,
  { id, payload }: Certificate,
): boolean {
  return certificates.some(
    (other) => other.id !== id && other.payload.content.version === payload.content.version,
  );
}
