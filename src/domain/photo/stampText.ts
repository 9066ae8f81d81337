import { type EnvReading, isMarginUnsafe } from '../reading/reading';
import { formatMargin, formatTemperature, type TempUnit } from '../reading/temperature';
import { formatLocalTime, formatUtcTime } from '../time';
import type { ShutterValues, StampPose, StampPosition } from './photo';

export const ACCURACY_WARNING_THRESHOLD_M = 50;

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export interface DisplayFormat {
  /** A BCP 47 language tag. */
  locale: string;
  tempUnit: TempUnit;
}

export interface StampRow {
  label: string;
  value: string;
  /** `value` also states the problem in words. */
  isWarning?: boolean;
}

/** "92° E". */
export function formatHeading(headingDeg: number): string {
  const compassPoint = COMPASS_POINTS[Math.round(headingDeg / 45) % COMPASS_POINTS.length] ?? '';
  return `${Math.round(headingDeg) % 360}° ${compassPoint}`;
}

/** "±5 m". Rounded up, so the text never claims more than the fix. */
export function formatAccuracy(accuracyM: number): string {
  return `±${Math.ceil(accuracyM)} m`;
}

function listPositionRows({ lat, lng, accuracyM, isLocationMocked }: StampPosition): StampRow[] {
  if (lat === null || lng === null || accuracyM === null) {
    return [{ label: 'GPS', value: 'location unavailable', isWarning: true }];
  }
  const coordinates = `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
  const accuracy = formatAccuracy(accuracyM);
  return [
    isLocationMocked
      ? { label: 'GPS', value: `${coordinates} (mock location)`, isWarning: true }
      : { label: 'GPS', value: coordinates },
    accuracyM > ACCURACY_WARNING_THRESHOLD_M
      ? { label: 'Accuracy', value: `${accuracy} (low accuracy)`, isWarning: true }
      : { label: 'Accuracy', value: accuracy },
  ];
}

function listPoseRows({ headingDeg, headingAxis, pitchDeg, rollDeg }: StampPose): StampRow[] {
  const axisNote = headingAxis === 'topEdge' ? ', top edge' : '';
  const heading =
    headingDeg === null ? 'unavailable' : `${formatHeading(headingDeg)} magnetic${axisNote}`;
  const headingRow = { label: 'Heading', value: heading };
  if (pitchDeg === null) return [headingRow];

  const tiltDeg = Math.round(Math.abs(pitchDeg));
  const direction = pitchDeg > 0 ? 'up' : 'down';
  const tilt = tiltDeg === 0 ? 'level' : `${tiltDeg}° ${direction}`;
  const roll = rollDeg === null ? '' : `, roll ${Math.round(rollDeg)}°`;
  return [headingRow, { label: 'Tilt', value: tilt + roll }];
}

export function listReadingRows(reading: EnvReading | null, tempUnit: TempUnit): StampRow[] {
  if (!reading) return [{ label: 'Reading', value: 'no current reading' }];
  const margin = formatMargin(reading.marginC, tempUnit);
  return [
    {
      label: 'Air',
      value: `${formatTemperature(reading.ambientC, tempUnit)}, ${reading.rhPct}% RH`,
    },
    { label: 'Surface', value: formatTemperature(reading.surfaceC, tempUnit) },
    { label: 'Dew point', value: formatTemperature(reading.dewPointC, tempUnit) },
    isMarginUnsafe(reading.marginC)
      ? { label: 'Margin', value: `${margin} (condensation risk)`, isWarning: true }
      : { label: 'Margin', value: margin },
  ];
}

/** Lists the full stamp as text, for screens and documents alike. */
export function listStampRows(
  stamp: ShutterValues,
  { locale, tempUnit }: DisplayFormat,
): StampRow[] {
  return [
    {
      label: 'Local time',
      value: formatLocalTime(stamp.capturedAtUtc, stamp.utcOffsetMinutes, locale),
    },
    { label: 'UTC time', value: formatUtcTime(stamp.capturedAtUtc) },
    ...listPositionRows(stamp),
    ...listPoseRows(stamp),
    ...listReadingRows(stamp.reading, tempUnit),
  ];
}
