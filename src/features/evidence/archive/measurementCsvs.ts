import { round } from 'es-toolkit';

import type { JobRecord } from '../../../domain/job/jobRecord';
import { PHOTO_KIND_LABELS } from '../../../domain/photo/photo';
import { listPhotoPairs } from '../../../domain/photo/photoPair';
import { collectInvalidReadingIds, hasCondensationRisk } from '../../../domain/reading/reading';
import { roundDown } from '../../../domain/rounding';
import { formatCsv } from '../../../domain/text/csv';
import { getTranslator } from '../../../domain/text/translation';
import { ARCHIVE_LOCALE } from './archiveLocale';
import { getPhotoBasePath } from './archivePaths';

const DECIMAL_COUNT = 2;

/** The sealed JSON has the unrounded value. */
function roundMeasurement(value: number | null | undefined): number | null {
  return typeof value === 'number' ? round(value, DECIMAL_COUNT) : null;
}

export function formatPhotosCsv({ photos, readings }: JobRecord): string {
  const t = getTranslator(ARCHIVE_LOCALE);
  const invalidReadingIds = collectInvalidReadingIds(readings);
  // A spreadsheet would read a bare "3-2" as a date.
  const pairNames = new Map(
    listPhotoPairs(photos).map(({ id, numberText }) => [id, `Pair ${numberText}`]),
  );
  return formatCsv(photos, {
    File: (photo, index) => `${getPhotoBasePath(photo, index)}.jpg`,
    Kind: ({ stamp }) => t(PHOTO_KIND_LABELS[stamp.kind]),
    Pair: ({ stamp }) => stamp.pairId && pairNames.get(stamp.pairId),
    Source: ({ stamp }) => (stamp.importedFile ? 'Imported' : 'Camera'),
    'Caption (not sealed)': ({ caption }) => caption,
    'Taken (UTC)': ({ stamp }) => (stamp.importedFile ? null : stamp.capturedAtUtc),
    'Imported (UTC)': ({ stamp }) => stamp.importedFile && stamp.capturedAtUtc,
    'UTC offset (minutes)': ({ stamp }) => stamp.utcOffsetMinutes,
    Latitude: ({ stamp }) => stamp.lat,
    Longitude: ({ stamp }) => stamp.lng,
    'Accuracy (m)': ({ stamp }) => roundMeasurement(stamp.accuracyM),
    'Mock location': ({ stamp }) => stamp.isLocationMocked,
    'Magnetic heading (°)': ({ stamp }) => roundMeasurement(stamp.headingDeg),
    'Air (°C)': ({ stamp }) => roundMeasurement(stamp.reading?.ambientC),
    'Relative humidity (%)': ({ stamp }) => stamp.reading?.rhPct,
    'Dew point margin (°C)': ({ stamp }) =>
      stamp.reading && roundDown(stamp.reading.marginC, DECIMAL_COUNT),
    'Reading entered in error': ({ stamp }) =>
      stamp.reading && invalidReadingIds.has(stamp.reading.id),
    'File time (unverified)': ({ stamp }) => stamp.importedFile?.localTime,
    'File latitude (unverified)': ({ stamp }) => stamp.importedFile?.lat,
    'File longitude (unverified)': ({ stamp }) => stamp.importedFile?.lng,
    'Seal hash': ({ seal }) => seal.sealHash,
    'Key fingerprint': ({ stamp }) => stamp.keyFingerprint,
  });
}

export function formatReadingsCsv({ readings }: JobRecord): string {
  return formatCsv(readings, {
    'Taken (UTC)': ({ takenAtUtc }) => takenAtUtc,
    'UTC offset (minutes)': ({ utcOffsetMinutes }) => utcOffsetMinutes,
    Label: ({ label }) => label,
    'Air (°C)': ({ ambientC }) => roundMeasurement(ambientC),
    'Relative humidity (%)': ({ rhPct }) => rhPct,
    'Surface (°C)': ({ surfaceC }) => roundMeasurement(surfaceC),
    'Dew point (°C)': ({ dewPointC }) => roundMeasurement(dewPointC),
    'Dew point margin (°C)': ({ marginC }) => roundDown(marginC, DECIMAL_COUNT),
    'Condensation risk': hasCondensationRisk,
    'Entered in error': ({ isInvalid }) => isInvalid,
  });
}
