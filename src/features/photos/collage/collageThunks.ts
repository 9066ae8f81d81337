import type { Bytes } from '../../../domain/bytes';
import { calculateCollageLayout } from '../../../domain/photo/collageLayout';
import type { ImageSize } from '../../../domain/photo/photoGeometry';
import type { CompletePhotoPair } from '../../../domain/photo/photoPair';
import { createFileName } from '../../../domain/text/fileName';
import { getLocalDate } from '../../../domain/time';
import type { CaptureViewOptions } from '../../../services/images';
import { writeAttachment } from '../../../store/attachmentThunks';
import type { AppThunk } from '../../../store/createAppStore';
import { selectProfile } from '../../../store/sessionSlice';

const MAX_COLLAGE_BYTE_COUNT = 500_000;

/** In order of preference: quality is lowered first, then size. */
const ENCODINGS = [
  { quality: 0.85, scale: 1 },
  { quality: 0.7, scale: 1 },
  { quality: 0.55, scale: 1 },
  { quality: 0.55, scale: 0.75 },
  { quality: 0.55, scale: 0.5 },
  { quality: 0.55, scale: 0.35 },
];

type CaptureJpeg = (options: CaptureViewOptions) => Promise<Bytes>;

async function captureWithinLimit(captureJpeg: CaptureJpeg, size: ImageSize): Promise<Bytes> {
  for (const { quality, scale } of ENCODINGS) {
    const bytes = await captureJpeg({
      widthPx: Math.round(size.widthPx * scale),
      heightPx: Math.round(size.heightPx * scale),
      quality,
    });
    if (bytes.length < MAX_COLLAGE_BYTE_COUNT) return bytes;
  }
  throw new Error(`No encoding of the collage is under ${MAX_COLLAGE_BYTE_COUNT} bytes`);
}

/**
 * Opens the share sheet with a JPEG under 500 KB. `captureJpeg` renders the pair's mounted
 * `Collage`, so the file has none of the photos' own metadata.
 */
export function shareCollage(
  { before, after }: CompletePhotoPair,
  captureJpeg: CaptureJpeg,
): AppThunk {
  return async (dispatch, getState, { services }) => {
    const layout = calculateCollageLayout(before.stamp, after.stamp);
    const bytes = await captureWithinLimit(captureJpeg, layout);
    const { businessName } = selectProfile(getState());
    const afterDate = getLocalDate(after.stamp.capturedAtUtc, after.stamp.utcOffsetMinutes);
    const fileName = createFileName(['Before-After', businessName, afterDate], 'jpg');
    const attachment = await dispatch(writeAttachment({ fileName, mimeType: 'image/jpeg', bytes }));
    await services.sharing.openShareSheet(attachment);
  };
}
