import type { Bytes } from '../bytes';
import { BASE64_32_BYTES_PATTERN, BASE64_64_BYTES_PATTERN } from '../sealPatterns';

/** Starts the trailer. The line break ends the printed bytes' own `%%EOF`, which may lack one. */
const MARKER = '\n%BeforeAfter-seal\n';
const MAX_TRAILER_BYTE_COUNT = 65_536;

/** The DER header of an Ed25519 public key, in base64. With it, OpenSSL reads the key as it is. */
const SPKI_PREFIX = 'MCowBQYDK2VwAyEA';

/** What follows the printed bytes of a sealed PDF. Each text is base64. */
export interface PdfTrailer {
  payload: string;
  /** Raw. */
  publicKey: string;
  signature: string;
  /** Repeats the printed bytes' `startxref`, which readers look for at the end of the file. */
  xrefOffset: number;
}

export type ParsedPdfTrailer =
  /** `trailer` serializes to exactly the bytes after the first `printedByteCount`. */
  | { status: 'wellFormed'; trailer: PdfTrailer; printedByteCount: number }
  | { status: 'malformed' }
  | { status: 'absent' };

function decodeLatin1(bytes: Bytes): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
}

function findLastIndexOf(bytes: Bytes, asciiText: string): number {
  const textBytes = Array.from(asciiText, (character) => character.charCodeAt(0));
  const isMatchAt = (start: number): boolean =>
    textBytes.every((byte, offset) => bytes[start + offset] === byte);
  let index = bytes.length;
  // The native search skips to each candidate, so JavaScript sees few of a large file's bytes.
  while (index > 0) {
    index = bytes.lastIndexOf(asciiText.charCodeAt(0), index - 1);
    if (isMatchAt(index)) return index;
  }
  return -1;
}

/** Returns the number after the last `startxref`, or 0, from which readers rebuild the table. */
export function readXrefOffset(pdfBytes: Bytes): number {
  const ending = decodeLatin1(pdfBytes.subarray(-1024));
  return Number(/startxref\s+(\d{1,10})\s+%%EOF[\s\0]*$/.exec(ending)?.[1] ?? 0);
}

/** Wraps `base64` at 64 digits a line, as `openssl base64` expects. */
function serializeField(name: string, base64: string): string {
  return base64.replace(/.{1,64}/g, `%BeforeAfter-${name} $&\n`);
}

export function serializePdfTrailer(trailer: PdfTrailer): string {
  return [
    MARKER,
    serializeField('payload', trailer.payload),
    serializeField('key', SPKI_PREFIX + trailer.publicKey),
    serializeField('signature', trailer.signature),
    `startxref\n${trailer.xrefOffset}\n%%EOF\n`,
  ].join('');
}

function readField(trailerText: string, name: string): string {
  const linePattern = new RegExp(`%BeforeAfter-${name} ([A-Za-z0-9+/=]+)`, 'g');
  return [...trailerText.matchAll(linePattern)].map(([, digits]) => digits).join('');
}

/** Finds the trailer of an untrusted file by its shape alone. Nothing else of the PDF is parsed. */
export function parsePdfTrailer(fileBytes: Bytes): ParsedPdfTrailer {
  const printedByteCount = findLastIndexOf(fileBytes, MARKER);
  if (printedByteCount < 0) return { status: 'absent' };
  if (fileBytes.length - printedByteCount > MAX_TRAILER_BYTE_COUNT) return { status: 'malformed' };

  const trailerText = decodeLatin1(fileBytes.subarray(printedByteCount));
  const trailer = {
    payload: readField(trailerText, 'payload'),
    publicKey: readField(trailerText, 'key').slice(SPKI_PREFIX.length),
    signature: readField(trailerText, 'signature'),
    xrefOffset: readXrefOffset(fileBytes),
  };
  // Any other byte could be an incremental update, which changes what a reader shows.
  const isWellFormed =
    BASE64_32_BYTES_PATTERN.test(trailer.publicKey) &&
    BASE64_64_BYTES_PATTERN.test(trailer.signature) &&
    serializePdfTrailer(trailer) === trailerText;
  return isWellFormed
    ? { status: 'wellFormed', trailer, printedByteCount }
    : { status: 'malformed' };
}
