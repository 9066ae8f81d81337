import { isEqual } from 'es-toolkit';
import { sumAuthorizedMinor } from '../changeOrder/changeOrderCosts';
import { createJobSnapshot } from '../job/job';
import type { JobRecord } from '../job/jobRecord';
import { indexById } from '../job/recordEntries';
import { calculateBalance } from '../payment/balance';
import { createPhotoSnapshot } from '../photo/photo';
import { collectInvalidReadingIds } from '../reading/reading';
import { type CertificateContent, getCertificateKind } from './certificate';
import { listCertifiedChangeOrders } from './certificateContent';
import { listCompletePairs, listWorkPhotos } from './certificatePhotos';
import { findLatestCertificate } from './certificateVersions';

const CERTIFICATE_PARTS = ['jobDetails', 'photos', 'changeOrders', 'readings', 'payments'] as const;
export type CertificatePart = (typeof CERTIFICATE_PARTS)[number];

type PartCheck = (record: JobRecord, content: CertificateContent) => boolean;

/** A reshot After photo outdates its pair, but not a work sign-off, which may show any photo. */
const arePhotosCurrent: PartCheck = (record, content) => {
  const eligiblePhotos =
    getCertificateKind(content) === 'workSignOff'
      ? record.photos
      : listCompletePairs(record).flatMap(({ before, after }) => [before, after]);
  const photosById = indexById(eligiblePhotos);
  return listWorkPhotos(content).every((snapshot) => {
    const photo = photosById.get(snapshot.stamp.photoId);
    return photo !== undefined && isEqual(createPhotoSnapshot(photo), snapshot);
  });
};

const areReadingsCurrent: PartCheck = (record, { readings = [] }) => {
  const invalidReadingIds = collectInvalidReadingIds(record.readings);
  return readings.every(({ id }) => !invalidReadingIds.has(id));
};

const PART_CHECKS: Record<CertificatePart, PartCheck> = {
  jobDetails: (record, { job }) => isEqual(createJobSnapshot(record.job), job),
  photos: arePhotosCurrent,
  changeOrders: (record, { items, totalMinor }) =>
    totalMinor === sumAuthorizedMinor(record.changeOrders) &&
    isEqual(listCertifiedChangeOrders(record), items),
  readings: areReadingsCurrent,
  payments: (record, { balance }) =>
    !balance || calculateBalance(record).paidMinor >= balance.paidMinor,
};

/**
 * Lists the parts of `content` that no longer agree with the job. Later payments, readings and
 * other photos outdate nothing. Nor do business details, which would outdate every certified job.
 */
export function listChangedParts(
  record: JobRecord,
  content: CertificateContent,
): CertificatePart[] {
  return CERTIFICATE_PARTS.filter((part) => !PART_CHECKS[part](record, content));
}

/** True when the job has a certificate, and no longer agrees with the latest one. */
export function hasChangedSinceIssue(record: JobRecord): boolean {
  const content = findLatestCertificate(record)?.payload.content;
  return content !== undefined && listChangedParts(record, content).length > 0;
}
