import {
  listWeightedPhotos,
  PHOTO_WEIGHTS,
  type PrintableDocument,
} from '../../common/printing/PrintableDocument';
import { renderCertificateHtml } from '../../documents/certificateHtml';
import type { CertificateDocument } from '../../documents/documentInputs';
import type { Certificate } from '../../domain/certificate/certificate';
import type { JobRecord } from '../../domain/job/jobRecord';
import type { Signature, SignatureInput } from '../../domain/signature/signature';
import { findSignatureBySealHash } from '../../domain/signature/signatureLookup';

/** `signatures` must include the certificate's two and those of its change orders. */
export function buildIssuedDocument(
  { payload, seal, qrText }: Pick<Certificate, 'payload' | 'seal' | 'qrText'>,
  signatures: readonly Signature[],
): CertificateDocument {
  const findSignature = (sealHash: string): SignatureInput | null =>
    findSignatureBySealHash(signatures, sealHash)?.payload ?? null;
  const { content, issuedAtUtc, utcOffsetMinutes } = payload;
  return {
    content,
    changeOrderSignatures: signatures,
    contractorSignature: findSignature(payload.contractorSignatureSealHash),
    clientSignature: findSignature(payload.clientSignatureSealHash),
    issue: { issuedAtUtc, utcOffsetMinutes, payloadHash: seal.sealHash, qrText },
  };
}

export function createPrintableCertificate(
  record: JobRecord,
  certificateDocument: CertificateDocument,
): PrintableDocument {
  const { beforePhoto, afterPhoto, items } = certificateDocument.content;
  const firstChangeOrderPhotos = items.flatMap(({ content }) => content.photos.slice(0, 1));
  return {
    photos: [
      ...listWeightedPhotos(record, [beforePhoto, afterPhoto], PHOTO_WEIGHTS.certificatePair),
      ...listWeightedPhotos(record, firstChangeOrderPhotos, PHOTO_WEIGHTS.certifiedChangeOrder),
    ],
    readings: record.readings,
    renderHtml: (options) => renderCertificateHtml(certificateDocument, options),
  };
}
