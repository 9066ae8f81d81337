import { chunk, compact, sumBy } from 'es-toolkit';
import { listReportedAttachments, type ReportedAttachment } from '../approval/reportedAttachments';
import type { ChangeOrder } from '../changeOrder/changeOrder';
import type { JobRecord } from '../job/jobRecord';
import type { Photo } from '../photo/photo';
import { listPhotoPairs, type PhotoPair } from '../photo/photoPair';
import { getTranslator } from '../text/translation';
import { createDefaultSelection, type ReportSelection } from './reportSelection';

/** A detailed photo at a readable size. A full volume is then about 4 MB. */
const PHOTO_BYTE_COUNT = 66_000;
const MAX_VOLUME_PHOTO_COUNT = 60;

/** An image of a returned page takes the bytes of this many photos. */
const PAGE_IMAGE_PHOTO_COUNT = 8;

/** What is never split between volumes: a row of photos, a change order or a returned page. */
export type ReportEntry = { photos: Photo[] } & (
  | { section: 'pairs'; pair: PhotoPair }
  | { section: 'otherPhotos' }
  | { section: 'changeOrders'; changeOrder: ChangeOrder }
  | { section: 'attachments'; reported: ReportedAttachment }
);

/** One PDF of a job report. The first also has the summary and the readings. */
export interface ReportVolume {
  number: number;
  volumeCount: number;
  selection: ReportSelection;
  entries: ReportEntry[];
}

function listEntries(record: JobRecord, { sections, photoIds }: ReportSelection): ReportEntry[] {
  const selectedPhotos = record.photos.filter(({ id }) => photoIds.has(id));
  const photosById = new Map(selectedPhotos.map((photo) => [photo.id, photo]));
  const changeOrders = sections.includes('changeOrders') ? record.changeOrders : [];
  const attachedIds = new Set(record.changeOrders.flatMap((changeOrder) => changeOrder.photoIds));
  const otherPhotos = selectedPhotos.filter(
    ({ id, stamp }) =>
      stamp.kind === 'progress' || (stamp.kind === 'unexpected' && !attachedIds.has(id)),
  );
  const entries: ReportEntry[] = [
    ...listPhotoPairs(record.photos).flatMap((pair) => {
      const pairPhotos = compact([pair.before, pair.after, ...pair.earlierAfters]);
      const rows = chunk(
        pairPhotos.filter(({ id }) => photoIds.has(id)),
        2,
      );
      return rows.map((photos) => ({ section: 'pairs' as const, pair, photos }));
    }),
    ...chunk(otherPhotos, 2).map((photos) => ({ section: 'otherPhotos' as const, photos })),
    ...changeOrders.map((changeOrder) => ({
      section: 'changeOrders' as const,
      changeOrder,
      photos: compact(changeOrder.photoIds.map((id) => photosById.get(id))),
    })),
    ...listReportedAttachments(record).map((reported) => ({
      section: 'attachments' as const,
      reported,
      photos: [],
    })),
  ];
  return entries.filter(({ section }) => sections.includes(section));
}

function countPhotoEquivalents(entry: ReportEntry): number {
  if (entry.section !== 'attachments') return entry.photos.length;
  const { mimeType, byteCount } = entry.reported.attachment.payload;
  // A returned PDF is appended as it is, and never shrunk.
  return mimeType === 'application/pdf' ? byteCount / PHOTO_BYTE_COUNT : PAGE_IMAGE_PHOTO_COUNT;
}

/** Splits a job report into volumes of similar size, so that no photo has to shrink to fit. */
export function planReportVolumes(
  record: JobRecord,
  selection = createDefaultSelection(record),
): [ReportVolume, ...ReportVolume[]] {
  const entries = listEntries(record, selection);
  const totalCount = sumBy(entries, countPhotoEquivalents);
  const targetCount = totalCount / Math.max(1, Math.ceil(totalCount / MAX_VOLUME_PHOTO_COUNT));
  const firstEntries: ReportEntry[] = [];
  const laterEntryLists: ReportEntry[][] = [];
  let photoCount = 0;
  for (const entry of entries) {
    const entryCount = countPhotoEquivalents(entry);
    const needsOwnVolume = entryCount > MAX_VOLUME_PHOTO_COUNT;
    if (needsOwnVolume || (entryCount > 0 && photoCount >= targetCount)) {
      laterEntryLists.push([]);
      photoCount = 0;
    }
    (laterEntryLists.at(-1) ?? firstEntries).push(entry);
    photoCount += entryCount;
  }
  const shared = { volumeCount: laterEntryLists.length + 1, selection };
  return [
    { ...shared, number: 1, entries: firstEntries },
    ...laterEntryLists.map((laterEntries, index) => ({
      ...shared,
      number: index + 2,
      entries: laterEntries,
    })),
  ];
}

/** Lists each photo of `volume` once. */
export function listVolumePhotos({ entries }: ReportVolume): Photo[] {
  return [...new Set(entries.flatMap(({ photos }) => photos))];
}

/** "Volume 2 of 3", or the empty string for a report of one volume. */
export function formatVolumeLabel({ number, volumeCount }: ReportVolume, locale: string): string {
  const t = getTranslator(locale);
  return volumeCount > 1 ? t('Volume {number} of {volumeCount}', { number, volumeCount }) : '';
}
