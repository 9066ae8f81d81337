import { compact } from 'es-toolkit';
import type { JobRecord } from '../job/jobRecord';
import type { Photo } from '../photo/photo';
import { getSigningDate, type Signature } from '../signature/signature';
import { getLocalDate, type IsoDate, MS_PER_MINUTE } from '../time';
import type { CertificateContent } from './certificate';
import { listWorkPhotos } from './certificatePhotos';

/** Clocks of two phones, or one before and after a correction, may differ by this much. */
const CLOCK_TOLERANCE_MS = 60 * MS_PER_MINUTE;

/** A recorded event that is later than the phone's clock, or than the completion date. */
export interface DateConflict {
  cause: 'clock' | 'photo' | 'changeOrder';
  /** The local date of that event. */
  eventDate: IsoDate;
}

interface RecordedTime {
  timeUtc: string;
  utcOffsetMinutes: number;
}

function getCaptureTime({ stamp }: Pick<Photo, 'stamp'>): RecordedTime {
  return { timeUtc: stamp.capturedAtUtc, utcOffsetMinutes: stamp.utcOffsetMinutes };
}

function getSigningTime({ payload }: Signature): RecordedTime {
  return { timeUtc: payload.signedAtUtc, utcOffsetMinutes: payload.utcOffsetMinutes };
}

function getDate({ timeUtc, utcOffsetMinutes }: RecordedTime): IsoDate {
  return getLocalDate(timeUtc, utcOffsetMinutes);
}

/** Returns "" for no times, which is before every date. */
function getLatestDate(times: readonly RecordedTime[]): IsoDate {
  return times.map(getDate).sort().at(-1) ?? '';
}

/** An imported photo has the time of its import, which says nothing about the work. */
function hasCaptureTime({ stamp }: Pick<Photo, 'stamp'>): boolean {
  return !stamp.importedFile;
}

/** Returns the date of the job's first photo, or null when it has none up to `completedOn`. */
export function findStartDate({ photos }: JobRecord, completedOn: IsoDate | null): IsoDate | null {
  const firstPhoto = photos.find(hasCaptureTime);
  if (!firstPhoto) return null;
  const capturedOn = getDate(getCaptureTime(firstPhoto));
  return completedOn !== null && completedOn < capturedOn ? null : capturedOn;
}

function findClockConflict(
  { job, photos, signatures }: JobRecord,
  completedOn: IsoDate,
  currentTime: RecordedTime,
): DateConflict | null {
  const maxTimeMs = Date.parse(currentTime.timeUtc) + CLOCK_TOLERANCE_MS;
  const futureTimes = [
    { ...currentTime, timeUtc: job.createdAt },
    ...photos.map(getCaptureTime),
    ...signatures.map(getSigningTime),
  ].filter(({ timeUtc }) => Date.parse(timeUtc) > maxTimeMs);
  if (futureTimes.length > 0) return { cause: 'clock', eventDate: getLatestDate(futureTimes) };
  return completedOn > getDate(currentTime) ? { cause: 'clock', eventDate: completedOn } : null;
}

function findCompletionConflict(
  { photos, signatures }: JobRecord,
  content: CertificateContent,
): DateConflict | null {
  const datedPhotos = compact([photos.find(hasCaptureTime), ...listWorkPhotos(content)]);
  const photoDate = getLatestDate(datedPhotos.filter(hasCaptureTime).map(getCaptureTime));
  const sealHashes = new Set(content.items.map(({ signatureSealHash }) => signatureSealHash));
  const signingDates = signatures
    .filter(({ seal }) => sealHashes.has(seal.sealHash))
    .map(({ payload }) => getSigningDate(payload));
  const signingDate = signingDates.sort().at(-1) ?? '';
  const latestEvent: DateConflict =
    signingDate > photoDate
      ? { cause: 'changeOrder', eventDate: signingDate }
      : { cause: 'photo', eventDate: photoDate };
  return latestEvent.eventDate > content.completedOn ? latestEvent : null;
}

/** Finds what makes the dates of `content` implausible, for a question before anyone signs. */
export function findDateConflict(
  record: JobRecord,
  content: CertificateContent,
  currentTime: RecordedTime,
): DateConflict | null {
  return (
    findClockConflict(record, content.completedOn, currentTime) ??
    findCompletionConflict(record, content)
  );
}
