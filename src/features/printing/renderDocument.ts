import type { TaskMonitor } from '../../services/TaskMonitor';
import { createJpegDataUri } from '../../storage/ImageCache';
import type { AppThunk } from '../../store/createAppStore';
import { selectProfile } from '../../store/sessionSlice';
import { loadDocumentPhotos, type LoadedPhoto } from './documentPhotos';
import type { PrintableDocument } from './PrintableDocument';

/** Renders HTML with `photos`, in the phone's locale and the profile's units and paper size. */
export function renderDocument(
  printable: PrintableDocument,
  photos: readonly LoadedPhoto[],
): AppThunk<string> {
  return (_dispatch, getState, { services }) => {
    const { tempUnit, paperSize } = selectProfile(getState());
    const { locale } = services.system.getLocaleInfo();
    const photoUris = new Map(
      photos.map(({ photo, jpegBytes }) => [
        photo.id,
        createJpegDataUri(services.codecs, jpegBytes),
      ]),
    );
    return printable.renderHtml({ locale, tempUnit, paperSize, photoUris });
  };
}

/** Returns the HTML that `printDocument` starts from. */
export function previewDocument(
  printable: PrintableDocument,
  monitor: TaskMonitor,
): AppThunk<Promise<{ html: string }>> {
  return async (dispatch, _getState, { storage }) => {
    const photos = await loadDocumentPhotos(storage.unlocked, printable.photos, monitor);
    return { html: dispatch(renderDocument(printable, photos)) };
  };
}
