import fc from 'fast-check';

import { serializeQr, shortenNames, type Version2Qr } from './certificateQr';
import { parseQrText } from './parseQrText';

const QR: Version2Qr = {
  formatVersion: 2,
  businessName: 'Ridgeline Roofing',
  certId: '4f3a9c1e-7b2d-4e8a-9c56-0d1e2f3a4b5c',
  payloadHash: 'ab'.repeat(32),
  keyFingerprint: 'cd'.repeat(16),
  clientName: 'Dana Whitfield',
  totalMinor: -20750,
  currency: 'USD',
  issuedOn: '2027-03-01',
  publicKey: `${'A'.repeat(43)}=`,
  signature: `${'A'.repeat(86)}==`,
};

function buildQrText(overrides: Record<string, unknown> = {}): string {
  return JSON.stringify({ ...QR, ...overrides });
}

function buildVersion1Text(issuedAtUtc: string | null): string {
  return buildQrText({
    formatVersion: 1,
    issuedAtUtc,
    businessName: undefined,
    issuedOn: undefined,
  });
}

it('accepts a QR of version 1', () => {
  expect(parseQrText(buildVersion1Text('2027-03-01T15:00:00.000Z')).status).toBe('wellFormed');
});

it('returns the fields of a well-formed QR', () => {
  expect(parseQrText(buildQrText())).toEqual({ status: 'wellFormed', qr: QR });
});

it('accepts the serialized QR of any two names', () => {
  const names = fc.string({ unit: 'binary', minLength: 1, maxLength: 80, size: 'max' });
  fc.assert(
    fc.property(names, names, (clientName, businessName) => {
      const text = serializeQr({ ...QR, ...shortenNames({ ...QR, clientName, businessName }) });

      expect(parseQrText(text).status).toBe('wellFormed');
    }),
    { seed: 1, numRuns: 50 },
  );
});

it.each([
  ['empty text', ''],
  ['a Wi-Fi code', 'WIFI:S:Site;T:WPA;P:secret;;'],
  ['JSON null', 'null'],
  ['a JSON array', '[1]'],
  ['JSON with only a certId', '{"certId":"17","formatVersion":2}'],
  ['more text than a QR holds', buildQrText({ clientName: 'x'.repeat(3000) })],
])('classifies %s as unrelated', (_description, text) => {
  expect(parseQrText(text)).toEqual({ status: 'unrelated' });
});

it.each([
  ['an extra field', buildQrText({ isPaid: true })],
  ['a __proto__ field', buildQrText().replace('{', '{"__proto__":{},')],
  ['a repeated field', buildQrText().replace('{', '{"totalMinor":1,')],
  ['no signature', buildQrText({ signature: undefined })],
  ['no certId', buildQrText({ certId: undefined })],
  ['formatVersion 0', buildQrText({ formatVersion: 0 })],
  ['formatVersion as text', buildQrText({ formatVersion: '2' })],
  ['more than 550 bytes', buildQrText({ clientName: 'x'.repeat(200) })],
  ['an upper-case hash', buildQrText({ payloadHash: 'AB'.repeat(32) })],
  ['a short fingerprint', buildQrText({ keyFingerprint: 'cd' })],
  ['an unknown currency', buildQrText({ currency: 'ZZZ' })],
  ['a currency that cannot be formatted', buildQrText({ currency: 'MGA' })],
  ['a fractional total', buildQrText({ totalMinor: 1.5 })],
  ['an unsafe total', buildQrText({ totalMinor: 2 ** 53 })],
  ['a total as text', buildQrText({ totalMinor: '20750' })],
  ['February 30', buildQrText({ issuedOn: '2027-02-30' })],
  ['month 13', buildQrText({ issuedOn: '2027-13-01' })],
  ['a null date', buildQrText({ issuedOn: null })],
  ['the fields of version 2 under version 1', buildQrText({ formatVersion: 1 })],
  ['February 30 in version 1', buildVersion1Text('2027-02-30T15:00:00.000Z')],
  ['a null time in version 1', buildVersion1Text(null)],
  ['an object as the name', buildQrText({ clientName: { toString: 1 } })],
  ['a space in base64', buildQrText({ signature: ` ${QR.signature}` })],
  ['unpadded base64', buildQrText({ signature: 'A'.repeat(86) })],
  ['unused bits set in the signature', buildQrText({ signature: `${'A'.repeat(85)}B==` })],
  ['unused bits set in the key', buildQrText({ publicKey: `${'A'.repeat(42)}B=` })],
])('classifies a QR with %s as malformed', (_description, text) => {
  expect(parseQrText(text)).toEqual({ status: 'malformed' });
});

it('reports a newer formatVersion without validating its fields', () => {
  const text = buildQrText({ formatVersion: 3, certId: 'c-1', algorithm: 'x'.repeat(600) });

  expect(parseQrText(text)).toEqual({ status: 'newerFormat', certId: 'c-1' });
});
