import { encodeCanonicalJson, hashBytes, hashPayload } from '../../../crypto/hash';
import { calculateKeyFingerprint } from '../../../crypto/keys';
import { verifySeal } from '../../../crypto/seal';
import {
  ATTACHMENT_EXTENSIONS,
  type SealedAttachment,
} from '../../../domain/approval/sealedAttachment';
import type { Bytes } from '../../../domain/bytes';
import type { StoredPdf } from '../../../domain/certificate/certificate';
import type { JobRecord } from '../../../domain/job/jobRecord';
import type { Photo } from '../../../domain/photo/photo';
import type { PayloadHeader, Seal } from '../../../domain/seal';
import type { Services } from '../../../services/Services';
import { readEncryptedFile } from '../../../storage/encryptedFiles';
import { readCheckedOriginal } from '../../../storage/photoOriginal';
import type { StorageContext } from '../../../storage/StorageContext';
import {
  getAttachmentBasePath,
  getCertificateName,
  getContentPath,
  getPhotoBasePath,
  getSignatureBasePath,
} from './archivePaths';

/** The 12 DER bytes before a raw Ed25519 key (RFC 8410). They end on a base64 boundary. */
const SPKI_PREFIX_BASE64 = 'MCowBQYDK2VwAyEA';

interface SealedFile {
  path: string;
  /** Null when the stored file is unreadable. */
  bytes: Bytes | null;
  /** The bytes differ from what their seal or hash covers. */
  isAltered?: boolean;
}

interface SealedPayload {
  payload: PayloadHeader<string>;
  seal: Seal;
}

function buildSealFiles(
  services: Services,
  basePath: string,
  sealed: SealedPayload,
): [SealedFile, SealedFile] {
  const signatureBytes = services.codecs.convertToBytes(sealed.seal.signature, 'base64');
  return [
    { path: `${basePath}.json`, bytes: encodeCanonicalJson(services, sealed.payload) },
    { path: `${basePath}.sig`, bytes: signatureBytes },
  ];
}

async function loadPhotoFiles(
  context: StorageContext,
  basePath: string,
  photo: Photo,
): Promise<SealedFile[]> {
  const { sealStatus, imageBytes } = await readCheckedOriginal(context, photo);
  return [
    { path: `${basePath}.jpg`, bytes: imageBytes, isAltered: sealStatus === 'altered' },
    ...buildSealFiles(context.services, basePath, { payload: photo.stamp, seal: photo.seal }),
  ];
}

async function loadAttachmentFiles(
  context: StorageContext,
  basePath: string,
  attachment: SealedAttachment,
): Promise<SealedFile[]> {
  const { services } = context;
  const { payload, seal, filePath } = attachment;
  const bytes = await readEncryptedFile(context, filePath).catch(() => null);
  const isAltered = bytes !== null && !(await verifySeal(services, seal, payload, bytes));
  return [
    { path: `${basePath}.${ATTACHMENT_EXTENSIONS[payload.mimeType]}`, bytes, isAltered },
    ...buildSealFiles(services, basePath, attachment),
  ];
}

async function loadPdfFile(
  context: StorageContext,
  name: string,
  pdf: StoredPdf,
): Promise<SealedFile> {
  const bytes = await readEncryptedFile(context, pdf.pdfPath).catch(() => null);
  const isAltered = bytes !== null && (await hashBytes(context.services, bytes)) !== pdf.pdfHash;
  return { path: `documents/${name}.pdf`, bytes, isAltered };
}

async function buildRecordFiles(
  services: Services,
  basePath: string,
  sealed: SealedPayload,
): Promise<SealedFile[]> {
  const [jsonFile, signatureFile] = buildSealFiles(services, basePath, sealed);
  const isAltered = !(await verifySeal(services, sealed.seal, sealed.payload));
  return [{ ...jsonFile, isAltered }, signatureFile];
}

async function buildContentFile(
  services: Services,
  contentHash: string,
  content: object,
): Promise<SealedFile> {
  const bytes = encodeCanonicalJson(services, content);
  const isAltered = (await hashBytes(services, bytes)) !== contentHash;
  return { path: getContentPath(contentHash), bytes, isAltered };
}

async function buildKeyFile(services: Services, publicKey: string): Promise<SealedFile> {
  // react-native-quick-crypto exports an imported raw key as X25519, so exportKey is not used.
  const pem = `-----BEGIN PUBLIC KEY-----\n${SPKI_PREFIX_BASE64}${publicKey}\n-----END PUBLIC KEY-----\n`;
  return {
    path: `keys/${await calculateKeyFingerprint(services, publicKey)}.pem`,
    bytes: services.codecs.convertToBytes(pem, 'utf8'),
  };
}

/** Yields the files of the archive's directories. It holds one photo or PDF in memory at a time. */
export async function* generateSealedFiles(
  context: StorageContext,
  record: JobRecord,
): AsyncGenerator<SealedFile> {
  const { services } = context;
  const { photos, signatures, signedContents, certificates, attachments } = record;
  for (const [index, photo] of photos.entries()) {
    yield* await loadPhotoFiles(context, getPhotoBasePath(photo, index), photo);
  }
  for (const [index, attachment] of attachments.entries()) {
    yield* await loadAttachmentFiles(context, getAttachmentBasePath(attachment, index), attachment);
  }
  for (const signature of signatures) {
    yield* await buildRecordFiles(services, getSignatureBasePath(record, signature), signature);
  }
  // A certificate's content is in signedContents too when it was sent for a signature on paper.
  const contentsByHash = new Map<string, object>(Object.entries(signedContents));
  for (const certificate of certificates) {
    const name = getCertificateName(record, certificate);
    const { content } = certificate.payload;
    yield* await buildRecordFiles(services, `records/${name}`, certificate);
    contentsByHash.set(await hashPayload(services, content), content);
    yield await loadPdfFile(context, name, certificate.pdf);
    yield await loadPdfFile(context, `${name}-small`, certificate.textPdf);
  }
  for (const [contentHash, content] of contentsByHash) {
    yield await buildContentFile(services, contentHash, content);
  }
  const publicKeys = [...photos, ...signatures, ...certificates, ...attachments].map(
    ({ seal }) => seal.publicKey,
  );
  for (const publicKey of new Set(publicKeys)) yield await buildKeyFile(services, publicKey);
}
