import { isIsoTime } from '../sealPatterns';

const EXIF_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;

/** What an imported file's own metadata states. Anyone can edit that, so none of it is verified. */
export interface ImportedFile {
  /** With no time zone: "2027-01-07T15:46:28". */
  localTime: string | null;
  lat: number | null;
  lng: number | null;
}

/** EXIF values by tag name. Coordinates are decimal degrees. */
export type ExifTags = Record<string, unknown>;

function parseExifTime(value: unknown): string | null {
  if (typeof value !== 'string' || !EXIF_TIME_PATTERN.test(value)) return null;
  const localTime = value.replace(EXIF_TIME_PATTERN, '$1-$2-$3T$4');
  // Hermes's `Date.parse` accepts any month and day, such as the zeros of an unset clock.
  return isIsoTime(`${localTime}.000Z`) ? localTime : null;
}

/** iOS reports a magnitude with its hemisphere, and Android a signed value. */
function parseCoordinate(value: unknown, hemisphere: unknown, maxDeg: number): number | null {
  if (typeof value !== 'number' || !(Math.abs(value) <= maxDeg)) return null;
  return hemisphere === 'S' || hemisphere === 'W' ? 0 - Math.abs(value) : value;
}

export function parseImportedFile(exif: ExifTags): ImportedFile {
  const localTime = parseExifTime(exif.DateTimeOriginal) ?? parseExifTime(exif.DateTime);
  const lat = parseCoordinate(exif.GPSLatitude, exif.GPSLatitudeRef, 90);
  const lng = parseCoordinate(exif.GPSLongitude, exif.GPSLongitudeRef, 180);
  // Android's picker redacts a position by setting it to 0, 0.
  const hasPosition = lat !== null && lng !== null && (lat !== 0 || lng !== 0);
  return hasPosition ? { localTime, lat, lng } : { localTime, lat: null, lng: null };
}
