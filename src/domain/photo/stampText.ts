import { calculateFacingDeg, isHeadingReversed } from '../pose/cameraPose';
import { calculateReadingAgeMinutes } from '../reading/reading';
import { listReadingRows, type ReadingRow } from '../reading/readingText';
import type { TempUnit } from '../reading/temperature';
import { defineMessage, getTranslator, type Translator } from '../text/translation';
import { formatLocalTime, formatUtcTime } from '../time';
import type { ImportedFile } from './importedFile';
import type { ShutterValues, StampPose, StampPosition } from './photo';

export const ACCURACY_WARNING_THRESHOLD_M = 50;

const NORTH = defineMessage('[compass] N');
const COMPASS_POINTS = [
  NORTH,
  defineMessage('[compass] NE'),
  defineMessage('[compass] E'),
  defineMessage('[compass] SE'),
  defineMessage('[compass] S'),
  defineMessage('[compass] SW'),
  defineMessage('[compass] W'),
  defineMessage('[compass] NW'),
];

export interface DisplayFormat {
  /** A BCP 47 language tag. */
  locale: string;
  tempUnit: TempUnit;
}

export interface StampOptions extends DisplayFormat {
  /** From `collectInvalidReadingIds`. A stamp that holds one of these readings shows no warning for it. */
  invalidReadingIds: ReadonlySet<string>;
}

export type StampRowId =
  | 'localTime'
  | 'utcTime'
  | 'fileTime'
  | 'position'
  | 'accuracy'
  | 'heading'
  | 'tilt'
  | 'lens'
  | 'reading'
  | ReadingRow['id'];

export interface StampRow {
  /** The same in every language. */
  id: StampRowId;
  label: string;
  value: string;
  /** `value` also states the problem in words. */
  isWarning?: boolean;
}

/** "92° E". */
export function formatHeading(headingDeg: number, locale: string): string {
  const t = getTranslator(locale);
  const compassPoint = COMPASS_POINTS[Math.round(headingDeg / 45)] ?? NORTH;
  return `${Math.round(headingDeg) % 360}° ${t(compassPoint)}`;
}

/** "±5 m". Rounded up, so the text never claims more than the fix. */
export function formatAccuracy(accuracyM: number): string {
  return `±${Math.ceil(accuracyM)} m`;
}

function formatCoordinates(lat: number, lng: number): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

function listPositionRows(position: StampPosition, locale: string): StampRow[] {
  const t = getTranslator(locale);
  const { lat, lng, accuracyM, isLocationMocked } = position;
  const positionRow = { id: 'position', label: t('GPS') } as const;
  if (lat === null || lng === null || accuracyM === null) {
    return [{ ...positionRow, value: t('location unavailable'), isWarning: true }];
  }
  const accuracyRow = { id: 'accuracy', label: t('Accuracy') } as const;
  const coordinates = formatCoordinates(lat, lng);
  const accuracy = formatAccuracy(accuracyM);
  return [
    isLocationMocked
      ? {
          ...positionRow,
          value: t('{coordinates} (mock location)', { coordinates }),
          isWarning: true,
        }
      : { ...positionRow, value: coordinates },
    accuracyM > ACCURACY_WARNING_THRESHOLD_M
      ? { ...accuracyRow, value: t('{accuracy} (low accuracy)', { accuracy }), isWarning: true }
      : { ...accuracyRow, value: accuracy },
  ];
}

function formatStampHeading(pose: StampPose, locale: string): string {
  const t = getTranslator(locale);
  const headingDeg = calculateFacingDeg(pose);
  if (headingDeg === null) return t('[heading] unavailable');
  const heading = formatHeading(headingDeg, locale);
  if (isHeadingReversed(pose)) return t('{heading} magnetic, bottom edge', { heading });
  return pose.headingAxis === 'topEdge'
    ? t('{heading} magnetic, top edge', { heading })
    : t('{heading} magnetic', { heading });
}

function formatPitch(pitchDeg: number, t: Translator): string {
  const angleDeg = Math.round(Math.abs(pitchDeg));
  if (angleDeg === 0) return t('[tilt] level');
  return pitchDeg > 0 ? t('{angleDeg}° up', { angleDeg }) : t('{angleDeg}° down', { angleDeg });
}

function listPoseRows(pose: StampPose, locale: string): StampRow[] {
  const t = getTranslator(locale);
  const { pitchDeg, rollDeg } = pose;
  const headingRow: StampRow = {
    id: 'heading',
    label: t('Heading'),
    value: formatStampHeading(pose, locale),
  };
  if (pitchDeg === null) return [headingRow];

  const pitch = formatPitch(pitchDeg, t);
  const tilt =
    rollDeg === null
      ? pitch
      : t('{pitch}, roll {rollDeg}°', { pitch, rollDeg: Math.round(rollDeg) });
  return [headingRow, { id: 'tilt', label: t('Tilt'), value: tilt }];
}

function listLensRows({ lens }: ShutterValues, locale: string): StampRow[] {
  const t = getTranslator(locale);
  return lens === 'ultraWide'
    ? [{ id: 'lens', label: t('Lens'), value: t('0.5× ultra wide') }]
    : [];
}

function listSealedReadingRows(
  { reading, capturedAtUtc }: ShutterValues,
  options: StampOptions,
): StampRow[] {
  const t = getTranslator(options.locale);
  const statusRow = { id: 'reading', label: t('Reading') } as const;
  if (!reading) return [{ ...statusRow, value: t('no current reading') }];

  const isInvalid = options.invalidReadingIds.has(reading.id);
  const status = isInvalid
    ? t('entered in error')
    : t('{minuteCount, plural, =0 {just before the photo} other {# min before the photo}}', {
        minuteCount: calculateReadingAgeMinutes(reading, Date.parse(capturedAtUtc)),
      });
  return [{ ...statusRow, value: status }, ...listReadingRows({ ...reading, isInvalid }, options)];
}

function listImportedFileRows({ localTime, lat, lng }: ImportedFile, locale: string): StampRow[] {
  const t = getTranslator(locale);
  const createValue = (value: string | null): Pick<StampRow, 'value' | 'isWarning'> =>
    value === null
      ? { value: t('not in the file') }
      : { value: t('{value} (unverified)', { value }), isWarning: true };
  const time = localTime && formatLocalTime(`${localTime}Z`, 0, locale);
  const coordinates = lat === null || lng === null ? null : formatCoordinates(lat, lng);
  return [
    { id: 'fileTime', label: t('File time'), ...createValue(time) },
    { id: 'position', label: t('File GPS'), ...createValue(coordinates) },
  ];
}

/** Lists the full stamp as text, for screens and documents alike. */
export function listStampRows(stamp: ShutterValues, options: StampOptions): StampRow[] {
  const { locale } = options;
  const t = getTranslator(locale);
  const timeRows: StampRow[] = [
    {
      id: 'localTime',
      label: stamp.importedFile ? t('Imported') : t('Local time'),
      value: formatLocalTime(stamp.capturedAtUtc, stamp.utcOffsetMinutes, locale),
    },
    { id: 'utcTime', label: t('UTC time'), value: formatUtcTime(stamp.capturedAtUtc) },
  ];
  if (stamp.importedFile) return [...timeRows, ...listImportedFileRows(stamp.importedFile, locale)];
  return [
    ...timeRows,
    ...listPositionRows(stamp, locale),
    ...listPoseRows(stamp, locale),
    ...listLensRows(stamp, locale),
    ...listSealedReadingRows(stamp, options),
  ];
}
