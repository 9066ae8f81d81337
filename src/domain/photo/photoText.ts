import { formatDate, formatLocalTime, getLocalDate } from '../time';
import type { PhotoStamp } from './photo';

/** The local date at the shutter press: "Mar 1, 2027" in en-US. */
export function formatCaptureDate(stamp: PhotoStamp, locale: string): string {
  return formatDate(getLocalDate(stamp.capturedAtUtc, stamp.utcOffsetMinutes), locale);
}

/** The local time at the shutter press: "Mar 1, 2027, 10:00 AM" in en-US. */
export function formatCaptureTime(stamp: PhotoStamp, locale: string): string {
  return formatLocalTime(stamp.capturedAtUtc, stamp.utcOffsetMinutes, locale);
}
