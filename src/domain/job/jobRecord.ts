import type { Delivery } from '../approval/delivery';
import type { SealedAttachment } from '../approval/sealedAttachment';
import type { Certificate, CertificateContent } from '../certificate/certificate';
import type { ChangeOrder } from '../changeOrder/changeOrder';
import type {
  ChangeOrderContent,
  ChangeOrderSummaryContent,
} from '../changeOrder/changeOrderContent';
import type { Payment } from '../payment/payment';
import type { Photo } from '../photo/photo';
import type { LoggedReading } from '../reading/reading';
import type { Signature } from '../signature/signature';
import type { Job } from './job';

/** Everything stored about one job, except image and PDF bytes. Each list is oldest first. */
export interface JobRecord {
  job: Job;
  photos: Photo[];
  readings: LoggedReading[];
  changeOrders: ChangeOrder[];
  signatures: Signature[];
  /** What was signed or sent for signing, by hash. An issued certificate holds its own content. */
  signedContents: Record<
    string,
    ChangeOrderContent | ChangeOrderSummaryContent | CertificateContent
  >;
  certificates: Certificate[];
  attachments: SealedAttachment[];
  deliveries: Delivery[];
  payments: Payment[];
  /** The contractor's signatures, sorted, of copies that no longer wait for a paper signature. */
  cancelledSignatureIds: string[];
  /** Tombstones: the sorted ids of deleted entries, so that a merge does not bring them back. */
  deletedIds: string[];
  /** When each entry was added and each field last edited. Only `recordEdits` writes it. */
  editClocks: Record<string, number>;
}

export function createJobRecord(job: Job): JobRecord {
  return {
    job,
    photos: [],
    readings: [],
    changeOrders: [],
    signatures: [],
    signedContents: {},
    certificates: [],
    attachments: [],
    deliveries: [],
    payments: [],
    cancelledSignatureIds: [],
    deletedIds: [],
    editClocks: {},
  };
}

/** Lists the relative path of every encrypted file that `record` refers to. */
export function listFilePaths(record: JobRecord): string[] {
  return [
    ...record.photos.flatMap((photo) => [
      photo.filePath,
      photo.displayFilePath,
      photo.thumbnailFilePath,
    ]),
    ...record.certificates.flatMap(({ pdf, textPdf }) => [pdf.pdfPath, textPdf.pdfPath]),
    ...record.attachments.map(({ filePath }) => filePath),
  ];
}

/** Returns the entry whose `id` matches, and throws when there is none. */
export function getById<Entry extends { id: string }>(
  entries: readonly Entry[],
  id: string,
): Entry {
  const match = entries.find((entry) => entry.id === id);
  if (!match) throw new RangeError(`No entry has id ${id}`);
  return match;
}

/** Returns a copy of `entries` in which `replacement` takes the index of the entry with its id. */
export function replaceById<Entry extends { id: string }>(
  entries: readonly Entry[],
  replacement: Entry,
): Entry[] {
  return entries.map((entry) => (entry.id === replacement.id ? replacement : entry));
}
