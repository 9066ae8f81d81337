import { filterByStatus } from '../changeOrder/changeOrder';
import { sumAuthorizedMinor } from '../changeOrder/changeOrderCosts';
import type { Job } from './job';
import type { JobRecord } from './jobRecord';

/** What the app knows about a job without opening its record. */
export interface JobSummary extends Pick<
  Job,
  'id' | 'clientName' | 'title' | 'siteLabel' | 'address' | 'reference' | 'status' | 'currency'
> {
  /** The record revision that this summary was derived from. */
  revision: number;
  updatedAtMs: number;
  photoCount: number;
  pendingCount: number;
  authorizedTotalMinor: number;
  /** The thumbnail of the most recent photo. */
  coverFilePath: string | null;
  /** What Verify looks a scanned QR up by. */
  certificates: { id: string; payloadHash: string }[];
  signatureTimesMs: number[];
}

export function createJobSummary(record: JobRecord, revision: number): JobSummary {
  const { id, clientName, title, siteLabel, address, reference, status, currency } = record.job;
  return {
    id,
    clientName,
    title,
    siteLabel,
    address,
    reference,
    status,
    currency,
    revision,
    updatedAtMs: Date.parse(record.job.updatedAt),
    photoCount: record.photos.length,
    pendingCount: filterByStatus(record.changeOrders, 'pending').length,
    authorizedTotalMinor: sumAuthorizedMinor(record.changeOrders),
    coverFilePath: record.photos.at(-1)?.thumbnailFilePath ?? null,
    certificates: record.certificates.map((certificate) => ({
      id: certificate.id,
      payloadHash: certificate.seal.sealHash,
    })),
    signatureTimesMs: record.signatures.map(({ payload }) => Date.parse(payload.signedAtUtc)),
  };
}
