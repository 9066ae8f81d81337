import type { DocumentOptions } from '../../documents/documentInputs';
import type { Bytes } from '../../domain/bytes';
import type { PrintFormat } from '../../domain/certificate/certificate';
import type { JobRecord } from '../../domain/job/jobRecord';
import type { DocumentSummary } from '../../domain/pdf/documentSummary';
import type { Photo, PhotoSnapshot } from '../../domain/photo/photo';
import type { LoggedReading } from '../../domain/reading/reading';
import type { StorageContext } from '../../storage/StorageContext';

/** Roughly the printed area of each kind of photo. Bytes are shared in this proportion. */
export const PHOTO_WEIGHTS = {
  certifiedChangeOrder: 1,
  changeOrder: 2,
  jobReport: 4,
  certificatePair: 8,
  attachment: 32,
} as const;

/** The stored copies of a photo, or of any other JPEG that a document prints. */
export type PhotoFiles = Pick<Photo, 'id' | 'filePath' | 'displayFilePath' | 'thumbnailFilePath'>;

export interface WeightedPhoto {
  photo: PhotoFiles;
  /** One of `PHOTO_WEIGHTS`. */
  weight: number;
  /** The long side below which the photo never shrinks, even if the PDF then exceeds its limit. */
  minSidePx?: number;
}

/** The pages of stored PDFs that follow the printed ones. */
export interface AppendedPages {
  /** By attachment id. */
  pageCounts: ReadonlyMap<string, number>;
  appendToPdf: (printedBytes: Bytes) => Promise<Bytes>;
}

/** What printing and previewing need to know about any of the three documents. */
export interface PrintableDocument {
  /** What the PDF's seal states. It must agree with the pages. */
  summary: DocumentSummary;
  /** Exactly the photos that `renderHtml` shows, each once. */
  photos: WeightedPhoto[];
  loadAppendedPages?: (context: StorageContext) => Promise<AppendedPages | null>;
  /** The job's log, which says whether a stamp's reading was entered in error. */
  readings: readonly LoggedReading[];
  /** By default the current settings. An issued certificate keeps its own. */
  printFormat?: PrintFormat;
  renderHtml: (options: DocumentOptions) => string;
}

/** Lists the photos of `record` that `snapshots` refer to, each once. */
export function listWeightedPhotos(
  record: JobRecord,
  snapshots: readonly PhotoSnapshot[],
  weight: number,
): WeightedPhoto[] {
  const photoIds = new Set(snapshots.map(({ stamp }) => stamp.photoId));
  return record.photos.filter(({ id }) => photoIds.has(id)).map((photo) => ({ photo, weight }));
}
