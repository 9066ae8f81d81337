import type { PrintFormat } from '../../domain/certificate/certificate';
import { collectInvalidReadingIds } from '../../domain/reading/reading';
import { createJpegDataUri } from '../../services/dataUri';
import type { TaskMonitor } from '../../services/TaskMonitor';
import type { StorageContext } from '../../storage/StorageContext';
import type { AppThunk } from '../../store/createAppStore';
import { selectProfile, selectSettings } from '../../store/sessionSlice';
import { loadDocumentPhotos, type LoadedPhoto } from './documentPhotos';
import type { AppendedPages, PrintableDocument } from './PrintableDocument';

/** Returns the phone's locale with the profile's units and paper size. */
export function getPrintFormat(): AppThunk<PrintFormat> {
  return (_dispatch, getState, { services }) => {
    const { tempUnit, paperSize } = selectProfile(getState());
    return { locale: services.system.getLocaleInfo().locale, tempUnit, paperSize };
  };
}

/** The readable ones among a document's stored files. */
export interface DocumentFiles {
  photos: LoadedPhoto[];
  appendedPages?: AppendedPages | null;
}

export async function loadDocumentFiles(
  context: StorageContext,
  printable: PrintableDocument,
  monitor: TaskMonitor,
): Promise<DocumentFiles> {
  return {
    photos: await loadDocumentPhotos(context, printable.photos, monitor),
    appendedPages: await printable.loadAppendedPages?.(context),
  };
}

export function renderDocument(
  printable: PrintableDocument,
  { photos, appendedPages }: DocumentFiles,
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
    return printable.renderHtml({
      ...printFormat,
      branding,
      photoUris,
      invalidReadingIds: collectInvalidReadingIds(printable.readings),
      appendedPageCounts: appendedPages?.pageCounts ?? new Map(),
    });
  };
}

/** Returns the HTML that `printDocument` starts from. */
export function previewDocument(
  printable: PrintableDocument,
  monitor: TaskMonitor,
): AppThunk<Promise<{ html: string }>> {
  return async (dispatch, _getState, { storage }) => {
    const files = await loadDocumentFiles(storage.unlocked, printable, monitor);
    return { html: dispatch(renderDocument(printable, files)) };
  };
}
