import type { Bytes } from '../../../domain/bytes';
import { calculateCollageLayout, type CollageFormat } from '../../../domain/photo/collageLayout';
import { type CroppedView, framePhotoAsShot } from '../../../domain/photo/pairAlignment';
import { hasMarkup, type Photo, PHOTO_KIND_LABELS } from '../../../domain/photo/photo';
import type { CompletePhotoPair } from '../../../domain/photo/photoPair';
import { formatCaptureDate } from '../../../domain/photo/photoText';
import { ACCENTS } from '../../../domain/profile/branding';
import type { Settings } from '../../../domain/profile/settings';
import { TRADE_LABELS } from '../../../domain/profile/trade';
import { translateMessage } from '../../../domain/text/appTranslation';
import { createFileName } from '../../../domain/text/fileName';
import { getTranslator } from '../../../domain/text/translation';
import { getLocalDate } from '../../../domain/time';
import type { CollageBranding, CollagePanel } from '../../../imaging/collage/drawCollage';
import { renderCollage } from '../../../imaging/collage/renderCollage';
import type { Codecs } from '../../../services/codecs';
import { createJpegDataUri } from '../../../services/dataUri';
import { loadAlignedFraming } from '../../../store/alignmentThunks';
import { writeAttachment } from '../../../store/attachmentThunks';
import type { AppThunk } from '../../../store/createAppStore';
import { readPhotoCopy } from '../../../store/imageThunks';
import { selectProfile, selectSettings } from '../../../store/sessionSlice';

export interface CollageOptions {
  format: CollageFormat;
  isAsShot: boolean;
  /** True by default. */
  showsMarkup?: boolean;
  /** Of the text in the image. */
  locale: string;
}

export interface Collage {
  jpegBytes: Bytes;
  dataUri: string;
}

function createBranding(
  { profile, branding }: Settings,
  codecs: Codecs,
  locale: string,
): CollageBranding {
  const t = getTranslator(locale);
  const { businessName, trade } = profile;
  const { accentName, logoPngBase64 } = branding;
  return {
    businessName,
    tradeName: trade === 'other' ? '' : t(TRADE_LABELS[trade]),
    accentColor: ACCENTS[accentName].color,
    accentTextColor: ACCENTS[accentName].textColor,
    logoBytes: logoPngBase64 ? codecs.convertToBytes(logoPngBase64, 'base64') : undefined,
  };
}

function loadPanel(
  { stamp, markup, displayFilePath }: Photo,
  alignedView: CroppedView | undefined,
  { showsMarkup = true, locale }: CollageOptions,
): AppThunk<Promise<CollagePanel>> {
  const t = getTranslator(locale);
  return async (dispatch) => ({
    jpegBytes: await dispatch(readPhotoCopy(displayFilePath)),
    markup: showsMarkup ? markup : [],
    framing: alignedView ?? framePhotoAsShot(stamp),
    label: t(PHOTO_KIND_LABELS[stamp.kind]),
    detail: stamp.importedFile ? t('Imported') : formatCaptureDate(stamp, locale),
  });
}

/** Draws the before/after image. It shows nothing of the client, the job or the position. */
export function createCollage(
  pair: CompletePhotoPair,
  options: CollageOptions,
): AppThunk<Promise<Collage>> {
  const { format, isAsShot, locale } = options;
  return async (dispatch, getState, { services }) => {
    // A pair whose thumbnails are unreadable can still be shared as shot.
    const framing = isAsShot
      ? null
      : await dispatch(loadAlignedFraming(pair.before, pair.after)).catch(() => null);
    const before = await dispatch(loadPanel(pair.before, framing?.before, options));
    const after = await dispatch(loadPanel(pair.after, framing?.after, options));
    const branding = createBranding(selectSettings(getState()), services.codecs, locale);
    // A crop could remove markup, and cropping only the other photo would misalign the pair.
    const mustShowWhole = [before, after].some(hasMarkup);
    const layout = calculateCollageLayout(
      format,
      { ...before.framing.crop, mustShowWhole },
      { ...after.framing.crop, mustShowWhole },
    );
    const jpegBytes = await renderCollage(services.images, layout, { before, after, branding });
    return { jpegBytes, dataUri: createJpegDataUri(services.codecs, jpegBytes) };
  };
}

export function shareCollage({ after }: CompletePhotoPair, bytes: Bytes): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { businessName } = selectProfile(getState());
    const afterDate = getLocalDate(after.stamp.capturedAtUtc, after.stamp.utcOffsetMinutes);
    const fileName = createFileName(
      [translateMessage('Before-After'), businessName, afterDate],
      'jpg',
    );
    const attachment = await dispatch(writeAttachment({ fileName, mimeType: 'image/jpeg', bytes }));
    await services.sharing.openShareSheet(attachment);
  };
}
