import { type ChangeOrder, filterByStatus } from '../changeOrder/changeOrder';
import { sumAuthorizedMinor } from '../changeOrder/changeOrderCosts';
import { getSignedChangeOrder } from '../changeOrder/signedChangeOrder';
import { createJobSnapshot, type Job } from '../job/job';
import type { JobRecord } from '../job/jobRecord';
import { createPhotoSnapshot, type Photo } from '../photo/photo';
import type { CompletePhotoPair } from '../photo/photoPair';
import { createBusinessSnapshot, type Profile } from '../profile/profile';
import { createPayloadHeader } from '../seal';
import { getLocalDate, type IsoDate } from '../time';
import type { CertificateContent, CertifiedChangeOrder, CertificateTexts } from './certificate';

const COMPLETION_STATEMENT =
  'The contractor certifies that the work at this site is complete, apart from any outstanding ' +
  'items listed here. The client has reviewed the work and accepts it.';

export interface CertificateOptions {
  pair: CompletePhotoPair;
  texts: CertificateTexts;
  completedOn: IsoDate;
}

/** Derived from the job rather than counted, so two phones never issue the same number. */
function formatCertificateNumber(job: Job): string {
  return `${job.createdAt.slice(0, 4)}-${job.id.slice(0, 8).toUpperCase()}`;
}

function buildCertifiedChangeOrder(
  record: JobRecord,
  changeOrder: ChangeOrder,
): CertifiedChangeOrder {
  const { content, clientSignature } = getSignedChangeOrder(record, changeOrder);
  return { content, signatureSealHash: clientSignature.seal.sealHash };
}

/** The date of a job's first photo, unless that was taken after the work was complete. */
export function getStartDate({ stamp }: Photo, completedOn: IsoDate | null): IsoDate {
  const capturedOn = getLocalDate(stamp.capturedAtUtc, stamp.utcOffsetMinutes);
  return completedOn !== null && completedOn < capturedOn ? completedOn : capturedOn;
}

/** Builds the content of the job's next certificate version. */
export function buildCertificateContent(
  record: JobRecord,
  { pair, texts, completedOn }: CertificateOptions,
  profile: Profile,
  keyFingerprint: string,
): CertificateContent {
  return {
    ...createPayloadHeader('certificateContent', keyFingerprint),
    certificateNumber: formatCertificateNumber(record.job),
    version: record.certificates.length + 1,
    business: createBusinessSnapshot(profile),
    job: createJobSnapshot(record.job),
    startedOn: getStartDate(record.photos[0] ?? pair.before, completedOn),
    completedOn,
    completionStatement: COMPLETION_STATEMENT,
    workSummary: texts.workSummary,
    warranty: texts.warranty,
    outstandingItems: texts.outstandingItems,
    beforePhoto: createPhotoSnapshot(pair.before),
    afterPhoto: createPhotoSnapshot(pair.after),
    items: filterByStatus(record.changeOrders, 'authorized').map((changeOrder) =>
      buildCertifiedChangeOrder(record, changeOrder),
    ),
    totalMinor: sumAuthorizedMinor(record.changeOrders),
  };
}
