import { type Bytes, concatBytes } from '../domain/bytes';
import type { DocumentSummary } from '../domain/pdf/documentSummary';
import { parsePdfSealPayload, type PdfSealPayload } from '../domain/pdf/pdfSealPayload';
import { parsePdfTrailer, readXrefOffset, serializePdfTrailer } from '../domain/pdf/pdfTrailer';
import { createPayloadHeader } from '../domain/seal';
import type { CryptoServices } from './CryptoServices';
import { encodeCanonicalJson, hashBytes, hashPayload } from './hash';
import type { SigningKey } from './keys';
import { createSeal, verifySeal } from './seal';

export type PdfSealCheck =
  /** `publicKey` signed every printed byte, and the file holds nothing else but the seal. */
  | { status: 'intact'; payload: PdfSealPayload; publicKey: string }
  | { status: 'altered' }
  | { status: 'unsealed' }
  | { status: 'newerFormat' };

function encodePayload(services: CryptoServices, payload: PdfSealPayload): string {
  return services.codecs.convertToText(encodeCanonicalJson(services, payload), 'base64');
}

/** Returns `printedBytes` followed by their seal, in comment lines that PDF readers ignore. */
export async function sealPdf(
  services: CryptoServices,
  signingKey: SigningKey,
  printedBytes: Bytes,
  summary: DocumentSummary,
): Promise<Bytes> {
  const payload: PdfSealPayload = {
    ...summary,
    ...createPayloadHeader('pdf', signingKey.keyFingerprint),
    printedByteCount: printedBytes.length,
    printedHash: await hashBytes(services, printedBytes),
  };
  const { publicKey, signature } = await createSeal(services, signingKey, payload);
  const trailerText = serializePdfTrailer({
    payload: encodePayload(services, payload),
    publicKey,
    signature,
    xrefOffset: readXrefOffset(printedBytes),
  });
  return concatBytes([printedBytes, services.codecs.convertToBytes(trailerText, 'utf8')]);
}

/** Checks the seal at the end of an untrusted file. It needs no key of this phone. */
export async function checkPdfSeal(
  services: CryptoServices,
  fileBytes: Bytes,
): Promise<PdfSealCheck> {
  const parsedTrailer = parsePdfTrailer(fileBytes);
  if (parsedTrailer.status === 'absent') return { status: 'unsealed' };
  if (parsedTrailer.status === 'malformed') return { status: 'altered' };

  const { codecs } = services;
  const { trailer, printedByteCount } = parsedTrailer;
  const payloadBytes = codecs.convertToBytes(trailer.payload, 'base64');
  const parsedPayload = parsePdfSealPayload(codecs.convertToText(payloadBytes, 'utf8'));
  if (parsedPayload.status === 'newerFormat') return parsedPayload;
  if (parsedPayload.status === 'malformed') return { status: 'altered' };

  const { payload } = parsedPayload;
  const { publicKey, signature } = trailer;
  const seal = { sealHash: await hashPayload(services, payload), signature, publicKey };
  const printedBytes = fileBytes.slice(0, printedByteCount);
  const isIntact =
    trailer.payload === encodePayload(services, payload) &&
    trailer.xrefOffset === readXrefOffset(printedBytes) &&
    payload.printedByteCount === printedByteCount &&
    payload.printedHash === (await hashBytes(services, printedBytes)) &&
    (await verifySeal(services, seal, payload));
  return isIntact ? { status: 'intact', payload, publicKey } : { status: 'altered' };
}
