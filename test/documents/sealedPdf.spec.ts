import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { calculateSha256 } from '../../dev/node/calculateSha256';
import { nodeCodecs } from '../../dev/node/nodeCodecs';
import { printPdf } from '../../dev/node/printPdf';
import { generateKeyMaterial, importSigningKey, type SigningKey } from '../../src/crypto/keys';
import { checkPdfSeal, sealPdf } from '../../src/crypto/pdfSeal';
import { renderCertificateHtml } from '../../src/documents/certificateHtml';
import type { Bytes } from '../../src/domain/bytes';
import { readXrefOffset } from '../../src/domain/pdf/pdfTrailer';
import { buildDocumentSummary } from '../builders/buildDocumentSummary';
import { buildCertificateDocument } from './builders/buildCertificateDocument';
import { buildDocumentOptions } from './builders/buildDocumentOptions';
import { readPdfPages } from './support/readPdfPages';

const services = { crypto, calculateSha256, codecs: nodeCodecs };

let signingKey: SigningKey;
let printedBytes: Bytes;
let sealedBytes: Bytes;

test.beforeAll(async () => {
  signingKey = await importSigningKey(services, await generateKeyMaterial(services));
  const html = renderCertificateHtml(buildCertificateDocument(), buildDocumentOptions());
  printedBytes = await printPdf(html, 'letter');
  sealedBytes = await sealPdf(
    services,
    signingKey,
    printedBytes,
    buildDocumentSummary({ clientName: '山田太郎' }),
  );
});

function runOpensslCheck(fileBytes: Uint8Array) {
  const filePath = test.info().outputPath('certificate.pdf');
  writeFileSync(filePath, fileBytes);
  return spawnSync('sh', ['scripts/check-pdf-seal.sh', filePath], { encoding: 'utf8' });
}

test('PDF.js reads the same two pages with and without the seal', async () => {
  const pages = await readPdfPages(sealedBytes);

  expect(pages).toHaveLength(2);
  expect(pages).toEqual(await readPdfPages(printedBytes));
});

// PDF.js would hide a wrong offset by rebuilding the table.
test('the repeated startxref is the offset of the cross-reference table', () => {
  const xrefOffset = readXrefOffset(sealedBytes);

  expect(Buffer.from(sealedBytes).toString('latin1', xrefOffset, xrefOffset + 4)).toBe('xref');
});

test('the app accepts the seal of a real PDF', async () => {
  expect((await checkPdfSeal(services, sealedBytes)).status).toBe('intact');
});

test('head and openssl accept the seal, and give the key fingerprint', () => {
  const { status, stdout } = runOpensslCheck(sealedBytes);

  expect(status).toBe(0);
  expect(stdout).toContain(`Unchanged since sealing by key ${signingKey.keyFingerprint}`);
});

test('head and openssl reject a changed byte', () => {
  expect(runOpensslCheck(sealedBytes.with(7, 0)).status).toBe(1);
});

test('head and openssl reject an appended object', () => {
  expect(runOpensslCheck(Buffer.concat([sealedBytes, Buffer.from('9 0 obj\n')])).status).toBe(1);
});

test('head and openssl reject a replaced key', async () => {
  const { publicKey } = await generateKeyMaterial(services);
  const fileText = Buffer.from(sealedBytes)
    .toString('latin1')
    .replace(signingKey.publicKey, publicKey);

  expect(runOpensslCheck(Buffer.from(fileText, 'latin1')).status).toBe(1);
});
