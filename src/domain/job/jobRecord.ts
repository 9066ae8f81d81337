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

/** Returns the item whose `id` matches, and throws when there is none. */
export function getById<Item extends { id: string }>(
  changeOrders: readonly Item[],
  id: string,
): Item {
  const match = changeOrders.find((changeOrder) => changeOrder.id === id);
  if (!match) throw new RangeError(`No item has id ${id}`);
  return match;
}

/** Returns a copy of `items` in which `replacement` takes the index of the item with its id. */
export function replaceById<Item extends { id: string }>(
  changeOrders: readonly Item[],
  replacement: Item,
): Item[] {
  return changeOrders.map((changeOrder) =>
    changeOrder.id === replacement.id ? replacement : changeOrder,
  );
}
