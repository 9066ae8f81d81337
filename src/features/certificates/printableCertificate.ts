import { uniqBy } from 'es-toolkit';

import {
  listWeightedPhotos,
  PHOTO_WEIGHTS,
  type PrintableDocument,
} from '../../common/printing/PrintableDocument';
import { renderCertificateHtml } from '../../documents/certificateHtml';
import type { CertificateDocument } from '../../documents/documentInputs';
import {
  type Certificate,
  getCertificateKind,
  getIssueDate,
} from '../../domain/certificate/certificate';
import {
  listFrontPagePhotos,
  listPrintedPhotos,
  listWorkPhotos,
} from '../../domain/certificate/certificatePhotos';
import { getCertificateLocale } from '../../domain/certificate/certificateText';
import { hasAmounts, listCertificateTotals } from '../../domain/certificate/certificateTotals';
import type { JobRecord } from '../../domain/job/jobRecord';
import { type DocumentSummary, summarizeParties } from '../../domain/pdf/documentSummary';
import type { Signature, SignatureInput } from '../../domain/signature/signature';
import { findSignatureBySealHash } from '../../domain/signature/signatureLookup';

/** `signatures` must include the certificate's two and those of its change orders. */
export function buildIssuedDocument(
  { payload, seal, qrText }: Pick<Certificate, 'payload' | 'seal' | 'qrText'>,
  signatures: readonly Signature[],
): CertificateDocument {
  const findSignature = (sealHash: string): SignatureInput | null =>
    findSignatureBySealHash(signatures, sealHash)?.payload ?? null;
  const { certId, content, issuedAtUtc, utcOffsetMinutes } = payload;
  return {
    content,
    changeOrderSignatures: signatures,
    contractorSignature: findSignature(payload.contractorSignatureSealHash),
    clientSignature: findSignature(payload.clientSignatureSealHash),
    issue: { certId, issuedAtUtc, utcOffsetMinutes, payloadHash: seal.sealHash, qrText },
  };
}

function summarizeCertificate({ content, issue }: CertificateDocument): DocumentSummary {
  const summary = {
    ...summarizeParties(content.business, content.job),
    number: content.certificateNumber,
    totals: hasAmounts(content) ? listCertificateTotals(content) : [],
  };
  if (!issue) return { ...summary, kind: 'signingCopy', date: content.completedOn };
  return {
    ...summary,
    kind: getCertificateKind(content),
    date: getIssueDate(issue),
    issue: { certId: issue.certId, version: content.version, payloadHash: issue.payloadHash },
  };
}

export function createPrintableCertificate(
  record: JobRecord,
  certificateDocument: CertificateDocument,
): PrintableDocument {
  const { content } = certificateDocument;
  const changeOrderPhotos = content.items.flatMap((item) =>
    listPrintedPhotos(content, item.content),
  );
  const photos = [
    ...listWeightedPhotos(record, listFrontPagePhotos(content), PHOTO_WEIGHTS.certificatePair),
    ...listWeightedPhotos(record, listWorkPhotos(content), PHOTO_WEIGHTS.jobReport),
    ...listWeightedPhotos(record, changeOrderPhotos, PHOTO_WEIGHTS.certifiedChangeOrder),
  ];
  return {
    summary: summarizeCertificate(certificateDocument),
    // A photo that prints twice keeps its first weight, which is the highest.
    photos: uniqBy(photos, ({ photo }) => photo.id),
    readings: record.readings,
    renderHtml: (options) =>
      renderCertificateHtml(certificateDocument, {
        ...options,
        locale: getCertificateLocale(content, options.locale),
      }),
  };
}
