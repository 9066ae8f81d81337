export type Channel = 'text' | 'email';

/** Carriers limit a picture message to between 0.3 and 1 MB. */
const PDF_BYTE_LIMITS: Record<Channel, number> = { text: 500_000, email: 2_000_000 };

/** Below this a photo is too coarse to be of use, so the PDF exceeds its limit instead. */
const MIN_BYTES_PER_WEIGHT: Record<Channel, number> = { text: 4_000, email: 12_000 };

/** Bounds the HTML, which an Android web view loads as one data URL of at most 20 MiB. */
const MAX_TOTAL_PHOTO_BYTE_COUNT = 8_000_000;

/** A PDF stores identical photos once, which makes its measured overhead too low. */
const MIN_OVERHEAD_BYTE_COUNT = 40_000;

/** Allows for the small change in a PDF's overhead between two prints. */
const MARGIN_BYTE_COUNT = 10_000;

export function isWithinLimit(pdfByteCount: number, channel: Channel): boolean {
  return pdfByteCount < PDF_BYTE_LIMITS[channel];
}

/** False when the appended pages and the photos, at their smallest, exceed the limit of `channel`. */
export function canPhotosFit(
  totalWeight: number,
  appendedByteCount: number,
  channel: Channel,
): boolean {
  return isWithinLimit(appendedByteCount + totalWeight * MIN_BYTES_PER_WEIGHT[channel], channel);
}

/**
 * Calculates the JPEG bytes allowed for each unit of photo weight. `overheadByteCount` is the size
 * of the PDF without its photos.
 */
export function calculateBytesPerWeight(
  totalWeight: number,
  overheadByteCount: number,
  channel: Channel,
): number {
  const availableByteCount =
    PDF_BYTE_LIMITS[channel] -
    Math.max(overheadByteCount, MIN_OVERHEAD_BYTE_COUNT) -
    MARGIN_BYTE_COUNT;
  const photoByteCount = Math.max(availableByteCount, totalWeight * MIN_BYTES_PER_WEIGHT[channel]);
  return Math.floor(Math.min(photoByteCount, MAX_TOTAL_PHOTO_BYTE_COUNT) / totalWeight);
}
