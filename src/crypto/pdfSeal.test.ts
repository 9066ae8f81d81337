import fc from 'fast-check';
import { buildDocumentSummary } from '../../test/builders/buildDocumentSummary';
import { KEY_FINGERPRINT } from '../../test/builders/constants';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import type { Bytes } from '../domain/bytes';
import { serializePdfTrailer } from '../domain/pdf/pdfTrailer';
import { createPayloadHeader } from '../domain/seal';
import { generateKeyMaterial, importSigningKey } from './keys';
import { checkPdfSeal, sealPdf } from './pdfSeal';

const PRINTED_TEXT = '%PDF-1.4\n1 0 obj\n(Total 207.50)\nendobj\nxref\nstartxref\n39\n%%EOF';
const FUZZ_OPTIONS = { seed: 16, numRuns: 400 };

const services = createFakeServices();

function encodeText(text: string): Bytes {
  return services.codecs.convertToBytes(text, 'utf8');
}

/** Returns the sealed file as text, which is all ASCII. */
async function sealPrintedText(summary = buildDocumentSummary()): Promise<string> {
  const signingKey = await importSigningKey(services, await generateKeyMaterial(services));
  const fileBytes = await sealPdf(services, signingKey, encodeText(PRINTED_TEXT), summary);
  return services.codecs.convertToText(fileBytes, 'utf8');
}

async function checkText(fileText: string) {
  return (await checkPdfSeal(services, encodeText(fileText))).status;
}

/** A file with a well-formed trailer around any payload. */
function buildFileText(payloadJson: string): string {
  const trailer = {
    payload: services.codecs.convertToText(encodeText(payloadJson), 'base64'),
    publicKey: `${'A'.repeat(43)}=`,
    signature: `${'A'.repeat(86)}==`,
    xrefOffset: 39,
  };
  return PRINTED_TEXT + serializePdfTrailer(trailer);
}

it('keeps the printed bytes, adds only comments, and repeats startxref', async () => {
  const fileText = await sealPrintedText();

  expect(fileText.replace(/^%BeforeAfter-.*\n/gm, '')).toBe(
    `${PRINTED_TEXT}\nstartxref\n39\n%%EOF\n`,
  );
});

it('returns the sealed summary of an unchanged file', async () => {
  const summary = buildDocumentSummary({ clientName: '山田 "Taro"\n%%EOF' });

  const check = await checkPdfSeal(services, encodeText(await sealPrintedText(summary)));

  expect(check).toMatchObject({ status: 'intact', payload: summary });
});

it.each<[string, (fileText: string) => string]>([
  ['a changed page', (text) => text.replace('207.50', '907.50')],
  [
    'an incremental update after the seal',
    (text) => `${text}2 0 obj\nendobj\nstartxref\n39\n%%EOF\n`,
  ],
  ['an object before the seal', (text) => text.replace('%%EOF', '%%EOF\n2 0 obj')],
  ['an object inside the seal', (text) => text.replace('\n%BeforeAfter-key', '\r2 0 obj$&')],
  ['one more line break', (text) => `${text}\n`],
  ['a megabyte after the seal', (text) => text + ' '.repeat(1_000_000)],
  ['another startxref', (text) => text.replace(/39(\n%%EOF\n)$/, '9$1')],
  ['a missing last byte', (text) => text.slice(0, -1)],
])('reports %s as altered', async (_description, editFile) => {
  expect(await checkText(editFile(await sealPrintedText()))).toBe('altered');
});

it.each(['', PRINTED_TEXT])('reports the file %j as unsealed', async (fileText) => {
  expect(await checkText(fileText)).toBe('unsealed');
});

it('reports a newer formatVersion without validating its fields', async () => {
  expect(await checkText(buildFileText('{"formatVersion":3}'))).toBe('newerFormat');
});

describe('fuzzing', () => {
  it('never accepts a file in which bytes were replaced, inserted or removed', async () => {
    const fileBytes = encodeText(await sealPrintedText());
    const base64Digit = fc.constantFrom(...encodeText('AQgw09+/=\n\r% '));
    const editedFiles = fc
      .tuple(
        fc.noBias(fc.nat(fileBytes.length)),
        fc.nat(3),
        fc.array(fc.oneof(base64Digit, fc.nat(255)), { maxLength: 3 }),
      )
      .map(([index, deleteCount, newBytes]) =>
        Uint8Array.from([...fileBytes].toSpliced(index, deleteCount, ...newBytes)),
      )
      .filter((bytes) => Buffer.compare(bytes, fileBytes) !== 0);

    const property = fc.asyncProperty(editedFiles, async (bytes) => {
      expect((await checkPdfSeal(services, bytes)).status).not.toBe('intact');
    });

    await fc.assert(property, { ...FUZZ_OPTIONS, numRuns: 2000 });
  });

  it("never accepts a file with the seal's lines reordered or dropped", async () => {
    const [, marker, ...lines] = (await sealPrintedText()).slice(PRINTED_TEXT.length).split('\n');

    const property = fc.asyncProperty(
      fc.shuffledSubarray(lines, { maxLength: lines.length - 1 }),
      async (someLines) => {
        expect(await checkText([PRINTED_TEXT, marker, ...someLines].join('\n'))).not.toBe('intact');
      },
    );

    await fc.assert(property, FUZZ_OPTIONS);
  });

  it('reports any value in any field of the payload as altered, without throwing', async () => {
    const payload = {
      ...buildDocumentSummary(),
      ...createPayloadHeader('pdf', KEY_FINGERPRINT),
      printedByteCount: PRINTED_TEXT.length,
      printedHash: 'ab'.repeat(32),
    };
    const fieldNames = [...Object.keys(payload), 'issue', 'toJSON', '__proto__'].filter(
      (name) => name !== 'formatVersion',
    );

    const property = fc.asyncProperty(
      fc.constantFrom(...fieldNames),
      fc.jsonValue(),
      async (name, value) => {
        expect(await checkText(buildFileText(JSON.stringify({ ...payload, [name]: value })))).toBe(
          'altered',
        );
      },
    );

    await fc.assert(property, FUZZ_OPTIONS);
  });
});
