import type { CroppedView } from '../../domain/photo/pairAlignment';
import type { Photo } from '../../domain/photo/photo';
import { calculateAspectRatio } from '../../domain/photo/photoGeometry';
import { renderFramedPhoto } from '../../imaging/framedPhoto';
import { renderOutline } from '../../imaging/outline/renderOutline';
import { createJpegDataUri } from '../../services/dataUri';
import { loadAlignedFraming } from '../../store/alignmentThunks';
import type { AppThunk } from '../../store/createAppStore';
import { readPhotoCopy } from '../../store/imageThunks';

/** JPEG data URIs of one size, in which the same pixel shows the same spot. */
export interface AlignedImages {
  beforeUri: string;
  afterUri: string;
  aspectRatio: number;
}

function renderFramedUri(
  { displayFilePath, markup }: Photo,
  framing: CroppedView,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { services }) => {
    const jpegBytes = await dispatch(readPhotoCopy(displayFilePath));
    const framedBytes = await renderFramedPhoto(services.images, { jpegBytes, markup, framing });
    return createJpegDataUri(services.codecs, framedBytes);
  };
}

/** Resolves null when the pair can only be shown as shot. */
export function renderAlignedImages(
  before: Photo,
  after: Photo,
): AppThunk<Promise<AlignedImages | null>> {
  return async (dispatch) => {
    const framing = await dispatch(loadAlignedFraming(before, after));
    if (!framing) return null;
    return {
      beforeUri: await dispatch(renderFramedUri(before, framing.before)),
      afterUri: await dispatch(renderFramedUri(after, framing.after)),
      aspectRatio: calculateAspectRatio(framing.before.crop),
    };
  };
}

/** Resolves the data URI of a transparent image of the photo's main edges. */
export function renderOutlineUri(thumbnailFilePath: string): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { services }) => {
    const jpegBytes = await dispatch(readPhotoCopy(thumbnailFilePath));
    const pngBytes = await renderOutline(services.images, jpegBytes);
    return `data:image/png;base64,${services.codecs.convertToText(pngBytes, 'base64')}`;
  };
}
