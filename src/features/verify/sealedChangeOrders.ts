import { filterByStatus } from '../../domain/changeOrder/changeOrder';
import type { ChangeOrderContent } from '../../domain/changeOrder/changeOrderContent';
import type { StoredCertificate } from './Verification';

/** A change order as a certificate lists it. */
export interface SealedChangeOrder {
  content: ChangeOrderContent;
  /** Of the photo that is printed with the change order. */
  thumbnailFilePath: string | undefined;
  /** It was voided after the certificate was issued. */
  isVoided: boolean;
}

export function listSealedChangeOrders({
  record,
  certificate,
}: StoredCertificate): SealedChangeOrder[] {
  const thumbnailPaths = new Map(record.photos.map((photo) => [photo.id, photo.thumbnailFilePath]));
  const voidedIds = new Set(filterByStatus(record.changeOrders, 'voided').map(({ id }) => id));
  return certificate.payload.content.items.map(({ content }) => {
    const [printedPhoto] = content.photos;
    return {
      content,
      thumbnailFilePath: printedPhoto && thumbnailPaths.get(printedPhoto.stamp.photoId),
      isVoided: voidedIds.has(content.changeOrderId),
    };
  });
}
