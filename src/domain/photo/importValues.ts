import { UNKNOWN_POSE } from '../pose/cameraPose';
import { type ExifTags, parseImportedFile } from './importedFile';
import type { ShutterValues } from './photo';

/** Returns the values to seal for an import at `timeUtc`. The phone measured nothing but that time. */
export function createImportValues(
  exif: ExifTags,
  { timeUtc, utcOffsetMinutes }: { timeUtc: string; utcOffsetMinutes: number },
): ShutterValues {
  return {
    capturedAtUtc: timeUtc,
    utcOffsetMinutes,
    lat: null,
    lng: null,
    accuracyM: null,
    locationFixedAtUtc: null,
    isLocationMocked: null,
    ...UNKNOWN_POSE,
    zoom: 0,
    reading: null,
    importedFile: parseImportedFile(exif),
  };
}
