import type { PrintFormat } from '../../domain/certificate/certificate';
import { collectInvalidReadingIds } from '../../domain/reading/reading';
import { createJpegDataUri } from '../../services/dataUri';
import type { TaskMonitor } from '../../services/TaskMonitor';
import type { AppThunk } from '../../store/createAppStore';
import { selectProfile, selectSettings } from '../../store/sessionSlice';
import { loadDocumentPhotos, type LoadedPhoto } from './documentPhotos';
import type { PrintableDocument } from './PrintableDocument';

/** Returns the phone's locale with the profile's units and paper size. */
export function getPrintFormat(): AppThunk<PrintFormat> {
  return (_dispatch, getState, { services }) => {
    const { tempUnit, paperSize } = selectProfile(getState());
    return { locale: services.system.getLocaleInfo().locale, tempUnit, paperSize };
  };
}

export function renderDocument(
  printable: PrintableDocument,
  photos: readonly LoadedPhoto[],
): AppThunk<string> {
  return (dispatch, getState, { services }) => {
    const { branding } = selectSettings(getState());
    const printFormat = printable.printFormat ?? dispatch(getPrintFormat());
    const photoUris = new Map(
      photos.map(({ photo, jpegBytes }) => [
        photo.id,
        createJpegDataUri(services.codecs, jpegBytes),
      ]),
    );
    const invalidReadingIds = collectInvalidReadingIds(printable.readings);
    return printable.renderHtml({ ...printFormat, branding, invalidReadingIds, photoUris });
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
