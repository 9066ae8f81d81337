import { compact, partition } from 'es-toolkit';
import { formatShortHash } from '../seal';
import { createFileName } from '../text/fileName';
import { getTranslator } from '../text/translation';
import { formatUtcTime, getLocalDate } from '../time';
import type { Markup } from './markup';
import { type Photo, PHOTO_KIND_LABELS, PHOTO_NAMES, type PhotoStamp } from './photo';
import { formatPhotoTime } from './photoText';
import { listStampRows, type StampOptions, type StampRow, type StampRowId } from './stampText';

/** Each is plaintext in the cache until it expires. */
export const MAX_SHARED_PHOTO_COUNT = 100;

const TIME_ROW_IDS: StampRowId[] = ['localTime', 'utcTime'];
const POSITION_ROW_IDS: StampRowId[] = ['position', 'accuracy'];
const SEPARATOR = '  ·  ';

export interface ShareChoices {
  hasStamp: boolean;
  hasPosition: boolean;
  hasMarkup: boolean;
}

export const DEFAULT_SHARE_CHOICES: ShareChoices = {
  hasStamp: true,
  hasPosition: false,
  hasMarkup: true,
};

export interface SharedPhotoOptions extends ShareChoices, StampOptions {
  businessName: string;
}

export interface VisibleStamp {
  title: string;
  lines: string[];
}

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Everything that a shared file holds besides the photo's own pixels. */
export interface SharedPhotoContent {
  markup: Markup;
  /** Drawn with or without the stamp. */
  importedLabel: string | null;
  visibleStamp: VisibleStamp | null;
  exifPosition: Coordinates | null;
}

function formatRows(rows: readonly StampRow[]): string {
  return rows.map(({ label, value }) => `${label}: ${value}`).join(SEPARATOR);
}

function buildVisibleStamp(
  { stamp, seal, caption }: Photo,
  options: SharedPhotoOptions,
): VisibleStamp {
  const { locale, businessName, hasPosition } = options;
  const t = getTranslator(locale);
  const rows = listStampRows(stamp, options).filter(
    ({ id }) => !TIME_ROW_IDS.includes(id) && (id !== 'reading' || stamp.reading !== null),
  );
  const [positionRows, otherRows] = partition(rows, ({ id }) => POSITION_ROW_IDS.includes(id));
  return {
    title: compact([t(PHOTO_NAMES[stamp.kind]), caption.replace(/\s+/g, ' ')]).join(SEPARATOR),
    lines: compact([
      [formatPhotoTime(stamp, locale), formatUtcTime(stamp.capturedAtUtc)].join(SEPARATOR),
      hasPosition && formatRows(positionRows),
      formatRows(otherRows),
      [businessName, t('Seal {hash}', { hash: formatShortHash(seal.sealHash) })].join(SEPARATOR),
    ]),
  };
}

function findCoordinates(stamp: PhotoStamp): Coordinates | null {
  const { lat, lng } = stamp.importedFile ?? stamp;
  return lat === null || lng === null ? null : { lat, lng };
}

export function buildSharedPhotoContent(
  photo: Photo,
  options: SharedPhotoOptions,
): SharedPhotoContent {
  const t = getTranslator(options.locale);
  return {
    markup: options.hasMarkup ? photo.markup : [],
    importedLabel: photo.stamp.importedFile ? t('Imported') : null,
    visibleStamp: options.hasStamp ? buildVisibleStamp(photo, options) : null,
    exifPosition: options.hasPosition ? findCoordinates(photo.stamp) : null,
  };
}

/** "003_Before_2027-03-01.jpg". It names no client or site. `index` is the photo's in the batch. */
export function createSharedPhotoFileName(
  stamp: PhotoStamp,
  index: number,
  locale: string,
): string {
  const t = getTranslator(locale);
  return createFileName(
    [
      String(index + 1).padStart(3, '0'),
      t(PHOTO_KIND_LABELS[stamp.kind]),
      stamp.importedFile ? t('Imported') : '',
      getLocalDate(stamp.capturedAtUtc, stamp.utcOffsetMinutes),
    ],
    'jpg',
  );
}
