import { compact } from 'es-toolkit';
import type { JobRecord } from '../job/jobRecord';
import type { Photo } from '../photo/photo';
import { getSigningDate } from '../signature/signature';
import { getLocalDate, type IsoDate } from '../time';
import type { CertificateContent } from './certificate';
import { listWorkPhotos } from './certificatePhotos';

/** A recorded event that is later than the completion date, or today when that date is in the future. */
export interface DateConflict {
  cause: 'today' | 'photo' | 'changeOrder';
  /** The local date of that event. */
  eventDate: IsoDate;
}

function getCaptureDate({ stamp }: Pick<Photo, 'stamp'>): IsoDate {
  return getLocalDate(stamp.capturedAtUtc, stamp.utcOffsetMinutes);
}

/** Returns "" for no dates, which is before every date. */
function getLatestDate(dates: readonly IsoDate[]): IsoDate {
  return [...dates].sort().at(-1) ?? '';
}

/** An imported photo has the time of its import, which says nothing about the work. */
function hasCaptureTime({ stamp }: Pick<Photo, 'stamp'>): boolean {
  return !stamp.importedFile;
}

/** Returns the date of the job's first photo, or null when it has none up to `completedOn`. */
export function findStartDate({ photos }: JobRecord, completedOn: IsoDate | null): IsoDate | null {
  const firstPhoto = photos.find(hasCaptureTime);
  if (!firstPhoto) return null;
  const capturedOn = getCaptureDate(firstPhoto);
  return completedOn !== null && completedOn < capturedOn ? null : capturedOn;
}

/** Finds what makes the completion date of `content` implausible, for a question before anyone signs. */
export function findDateConflict(
  { photos, signatures }: JobRecord,
  content: CertificateContent,
  today: IsoDate,
): DateConflict | null {
  if (content.completedOn > today) return { cause: 'today', eventDate: today };
  const datedPhotos = compact([photos.find(hasCaptureTime), ...listWorkPhotos(content)]);
  const photoDate = getLatestDate(datedPhotos.filter(hasCaptureTime).map(getCaptureDate));
  const sealHashes = new Set(content.items.map(({ signatureSealHash }) => signatureSealHash));
  const signingDates = signatures
    .filter(({ seal }) => sealHashes.has(seal.sealHash))
    .map(({ payload }) => getSigningDate(payload));
  const signingDate = getLatestDate(signingDates);
  const latestEvent: DateConflict =
    signingDate > photoDate
      ? { cause: 'changeOrder', eventDate: signingDate }
      : { cause: 'photo', eventDate: photoDate };
  return latestEvent.eventDate > content.completedOn ? latestEvent : null;
}
