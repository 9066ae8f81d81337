import { keyBy } from 'es-toolkit';
import { listWorkPhotos, resolveSnapshots } from '../../domain/certificate/certificatePhotos';
import { filterByStatus } from '../../domain/changeOrder/changeOrder';
import type { ChangeOrderContent } from '../../domain/changeOrder/changeOrderContent';
import { indexById } from '../../domain/job/recordEntries';
import type { Photo } from '../../domain/photo/photo';
import type { EnvReading } from '../../domain/reading/reading';
import type { Signature } from '../../domain/signature/signature';
import { defineMessage, type Message } from '../../domain/text/translation';
import type { StoredCertificate } from './Verification';

/** A change order as a certificate lists it. */
export interface SealedChangeOrder {
  content: ChangeOrderContent;
  photos: Photo[];
  clientSignature: Signature | undefined;
  /** It was voided after the certificate was issued. */
  isVoided: boolean;
}

/** A row of the parts of a certificate that can be many. */
export type SealedEntry = { key: string } & (
  | { type: 'heading'; title: Message }
  | { type: 'changeOrder'; changeOrder: SealedChangeOrder }
  | { type: 'photo'; photo: Photo }
  | { type: 'reading'; reading: EnvReading }
);

function addHeading(title: Message, entries: SealedEntry[]): SealedEntry[] {
  const [firstEntry] = entries;
  return firstEntry ? [{ key: firstEntry.type, type: 'heading', title }, ...entries] : [];
}

export function listSealedEntries({ record, certificate }: StoredCertificate): SealedEntry[] {
  const { items, readings = [] } = certificate.payload.content;
  const photosById = indexById(record.photos);
  const voidedIds = new Set(filterByStatus(record.changeOrders, 'voided').map(({ id }) => id));
  const signaturesBySealHash = keyBy(record.signatures, ({ seal }) => seal.sealHash);

  const changeOrderEntries = items.map(({ content, signatureSealHash }): SealedEntry => ({
    key: content.changeOrderId,
    type: 'changeOrder',
    changeOrder: {
      content,
      photos: resolveSnapshots(photosById, content.photos),
      clientSignature: signaturesBySealHash[signatureSealHash],
      isVoided: voidedIds.has(content.changeOrderId),
    },
  }));
  const photoEntries = resolveSnapshots(
    photosById,
    listWorkPhotos(certificate.payload.content),
  ).map((photo): SealedEntry => ({ key: photo.id, type: 'photo', photo }));
  const readingEntries = readings.map((reading): SealedEntry => ({
    key: reading.id,
    type: 'reading',
    reading,
  }));

  return [
    ...addHeading(defineMessage('Sealed change orders'), changeOrderEntries),
    ...addHeading(defineMessage('Sealed photo stamps'), photoEntries),
    ...addHeading(defineMessage('Sealed readings'), readingEntries),
  ];
}
