import { pick } from 'es-toolkit';

import { listSigningCopies } from '../certificate/signingCopies';
import { filterByStatus } from '../changeOrder/changeOrder';
import { sumAuthorizedMinor } from '../changeOrder/changeOrderCosts';
import { calculateBalance } from '../payment/balance';
import { listPhotoPairs } from '../photo/photoPair';
import { normalizeForSearch, removeRepeatedWords } from '../text/searchText';
import type { Job } from './job';
import type { JobRecord } from './jobRecord';

const SUMMARY_JOB_FIELDS = [
  'id',
  'clientName',
  'clientPhone',
  'clientEmail',
  'clientLanguage',
  'title',
  'siteLabel',
  'address',
  'status',
  'currency',
  'isArchived',
  'createdAt',
] as const;

/** What the app knows about a job without opening its record. */
export interface JobSummary extends Pick<Job, (typeof SUMMARY_JOB_FIELDS)[number]> {
  /** The record revision that this summary was derived from. */
  revision: number;
  updatedAtMs: number;
  photoCount: number;
  missingAfterCount: number;
  changeOrderCount: number;
  /** Pending change orders, and a certificate that is out for a signature on paper. */
  pendingCount: number;
  /** 0 when the job has no price, or is paid. */
  balanceDueMinor: number;
  /** The normalized words that search finds, with a space before and after each. */
  searchText: string;
  authorizedTotalMinor: number;
  /** The thumbnail of the most recent photo. */
  coverFilePath: string | null;
  isCoverImported: boolean;
  /** What Verify looks a scanned QR up by. */
  certificates: { id: string; payloadHash: string }[];
}

function createSearchText({ job, photos, changeOrders }: JobRecord): string {
  const longTexts = [
    ...photos.map(({ caption }) => caption),
    ...changeOrders.flatMap(({ terms }) => [
      terms.description,
      ...terms.materials.map(({ name }) => name),
    ]),
  ];
  const phoneDigits = job.clientPhone.replace(/\D/g, '');
  const texts = [
    job.clientName,
    job.title,
    job.siteLabel,
    job.address,
    job.reference,
    job.clientEmail,
    phoneDigits,
    removeRepeatedWords(longTexts.join(' ')),
  ];
  return ` ${normalizeForSearch(texts.join(' '))} `;
}

export function createJobSummary(record: JobRecord, revision: number): JobSummary {
  return {
    ...pick(record.job, SUMMARY_JOB_FIELDS),
    revision,
    updatedAtMs: Date.parse(record.job.updatedAt),
    photoCount: record.photos.length,
    missingAfterCount: listPhotoPairs(record.photos).filter(({ after }) => after === null).length,
    balanceDueMinor: Math.max(calculateBalance(record).balanceMinor ?? 0, 0),
    searchText: createSearchText(record),
    changeOrderCount: record.changeOrders.length,
    pendingCount:
      filterByStatus(record.changeOrders, 'pending').length +
      Math.min(listSigningCopies(record).length, 1),
    authorizedTotalMinor: sumAuthorizedMinor(record.changeOrders),
    coverFilePath: record.photos.at(-1)?.thumbnailFilePath ?? null,
    isCoverImported: record.photos.at(-1)?.stamp.importedFile !== undefined,
    certificates: record.certificates.map((certificate) => ({
      id: certificate.id,
      payloadHash: certificate.seal.sealHash,
    })),
  };
}
