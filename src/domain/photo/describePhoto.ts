import { getTranslator } from '../text/translation';
import { formatLocalTime } from '../time';
import { type Photo, PHOTO_NAMES } from './photo';

/** Identifies a photo in a report, by its kind, caption and time. */
export function describePhoto({ stamp, caption }: Photo, locale: string): string {
  const t = getTranslator(locale);
  const values = {
    name: t(PHOTO_NAMES[stamp.kind]),
    caption,
    time: formatLocalTime(stamp.capturedAtUtc, stamp.utcOffsetMinutes, locale),
  };
  return caption ? t('{name} "{caption}", {time}', values) : t('{name}, {time}', values);
}
