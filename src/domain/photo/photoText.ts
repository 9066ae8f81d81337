import { compact } from 'es-toolkit';
import { getTranslator } from '../text/translation';
import { formatDate, formatLocalTime, getLocalDate } from '../time';
import type { PhotoStamp } from './photo';
import type { PhotoPair } from './photoPair';

/** The local date at the shutter press: "Mar 1, 2027" in en-US. */
export function formatCaptureDate(stamp: PhotoStamp, locale: string): string {
  return formatDate(getLocalDate(stamp.capturedAtUtc, stamp.utcOffsetMinutes), locale);
}

/** The local time at the shutter press: "Mar 1, 2027, 10:00 AM" in en-US. */
export function formatCaptureTime(stamp: PhotoStamp, locale: string): string {
  return formatLocalTime(stamp.capturedAtUtc, stamp.utcOffsetMinutes, locale);
}

/** Like `formatCaptureTime`, and for an imported photo "Imported Mar 1, 2027, 10:00 AM". */
export function formatPhotoTime(stamp: PhotoStamp, locale: string): string {
  const t = getTranslator(locale);
  const time = formatCaptureTime(stamp, locale);
  return stamp.importedFile ? t('Imported {time}', { time }) : time;
}

/** "Pair 3", or with the caption of its Before photo "Pair 3 · North slope". */
export function formatPairTitle({ numberText, before }: PhotoPair, locale: string): string {
  const t = getTranslator(locale);
  return compact([t('Pair {number}', { number: numberText }), before.caption]).join(' · ');
}
