import { renderCertificateHtml } from '../../documents/certificateHtml';
import type { CertificateDocument } from '../../documents/documentInputs';
import type { Bytes } from '../../domain/bytes';
import { getById, type JobRecord } from '../../domain/jobRecord';
import type { Photo, PhotoSnapshot } from '../../domain/photo';
import type { AppThunk } from '../../store/createAppStore';
import { selectProfile } from '../../store/sessionSlice';
import { loadDocumentPhotos, type PhotoBudget } from '../printing/documentPhotos';

const PHOTO_BUDGETS = {
  email: {
    pair: { maxSidePx: 2048, maxByteCount: 500_000 },
    item: { maxSidePx: 640, maxByteCount: 50_000 },
  },
  text: {
    pair: { maxSidePx: 900, maxByteCount: 100_000 },
    item: { maxSidePx: 240, maxByteCount: 10_000 },
  },
} satisfies Record<string, Record<'pair' | 'item', PhotoBudget>>;

export function printCertificate(
  record: JobRecord,
  certificateDocument: CertificateDocument,
  channel: keyof typeof PHOTO_BUDGETS,
): AppThunk<Promise<Bytes>> {
  return async (dispatch, getState, { services }) => {
    const { beforePhoto, afterPhoto, items } = certificateDocument.content;
    const getPhoto = ({ stamp }: PhotoSnapshot): Photo => getById(record.photos, stamp.photoId);
    const pairPhotos = [beforePhoto, afterPhoto].map(getPhoto);
    const itemPhotos = items.flatMap(({ content }) => content.photos).map(getPhoto);
    const photoUris = new Map([
      ...(await dispatch(loadDocumentPhotos(itemPhotos, PHOTO_BUDGETS[channel].item))),
      ...(await dispatch(loadDocumentPhotos(pairPhotos, PHOTO_BUDGETS[channel].pair))),
    ]);
    const { tempUnit, paperSize } = selectProfile(getState());
    const { locale } = services.system.getLocaleInfo();
    const html = renderCertificateHtml(certificateDocument, {
      locale,
      tempUnit,
      paperSize,
      photoUris,
    });
    return services.printer.printPdf(html, paperSize);
  };
}
