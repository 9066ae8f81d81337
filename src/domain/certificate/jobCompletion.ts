import { unionBy } from 'es-toolkit';

import { UserFacingError } from '../errors';
import type { Job } from '../job/job';
import type { JobRecord } from '../job/jobRecord';
import type { Signature } from '../signature/signature';
import { translateMessage } from '../text/appTranslation';
import type { IsoDate } from '../time';
import type { Certificate, CertificateContent } from './certificate';
import { listChangedParts } from './certificateChanges';
import { getHighestVersion } from './certificateVersions';

function setCompletion(
  record: JobRecord,
  completion: Pick<Job, 'status' | 'completedOn'>,
): JobRecord {
  if (record.job.status === 'certified') {
    throw new UserFacingError(`Job ${record.job.id} has status certified`, {
      userMessage: translateMessage(
        'This job is certified. Re-issue the certificate to change its date.',
      ),
    });
  }
  return { ...record, job: { ...record.job, ...completion } };
}

/** Throws when the job is certified. */
export function markJobCompleted(record: JobRecord, completedOn: IsoDate): JobRecord {
  return setCompletion(record, { status: 'completed', completedOn });
}

/** Undoes `markJobCompleted`. Throws when the job is certified. */
export function markJobOpen(record: JobRecord): JobRecord {
  return setCompletion(record, { status: 'open', completedOn: null });
}

function createOutdatedContentError({ job }: JobRecord): UserFacingError {
  return new UserFacingError(`content differs from the current record of job ${job.id}`, {
    userMessage: translateMessage(
      'The job changed after this was signed. Review it and sign again.',
    ),
  });
}

/** Throws unless `content` agrees with the job. */
export function assertContentIsCurrent(record: JobRecord, content: CertificateContent): void {
  if (listChangedParts(record, content).length > 0) throw createOutdatedContentError(record);
}

/** Adds `certificate` with its `signatures`. Throws unless it is the job's next version. */
export function certifyJob(
  record: JobRecord,
  certificate: Certificate,
  signatures: readonly Signature[],
): JobRecord {
  const { version, completedOn } = certificate.payload.content;
  if (version !== getHighestVersion(record) + 1) throw createOutdatedContentError(record);
  return {
    ...record,
    job: { ...record.job, status: 'certified', completedOn },
    signatures: unionBy(record.signatures, signatures, ({ id }) => id),
    certificates: [...record.certificates, certificate],
  };
}
