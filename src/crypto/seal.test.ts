import { createFakeServices } from '../../test/fakes/createFakeServices';
import { calculateKeyFingerprint, generateKeyMaterial, importSigningKey } from './keys';
import { createSeal, verifySeal } from './seal';

const services = createFakeServices();

// A known answer, computed with OpenSSL from the seed of 32 bytes of 0x07.
const KEY_MATERIAL = {
  privateKey: 'MC4CAQAwBQYDK2VwBCIEIAcHBwcHBwcHBwcHBwcHBwcHBwcHBwcHBwcHBwcHBwcH',
  publicKey: '6kpsY+KcUgq+9VB7Ey7F+ZVHdq6+vnuSQh7qaRRG0iw=',
};
const PAYLOAD = {
  zoom: 0.5,
  lat: null,
  keyFingerprint: 'fe812c12f3ab4ce6ac5db69ac352f906',
  caption: 'Café',
};
const IMAGE_BYTES = Uint8Array.of(1, 2, 3);
const SEAL = {
  sealHash: '493b481e32e0850196b95066858e9ac4a83852d109eed14797261c8fee297832',
  signature:
    'sa6OAaedTyCqhHanH4qlHoSZecUc6kydBFlQh+B6oJc1KHgMqU7lduk49sTQBFR54iAMq/aENMAy7Po+/mFODg==',
  publicKey: KEY_MATERIAL.publicKey,
};

it('calculates the known fingerprint', async () => {
  expect(await calculateKeyFingerprint(services, KEY_MATERIAL.publicKey)).toBe(
    PAYLOAD.keyFingerprint,
  );
});

it('creates the known seal', async () => {
  const signingKey = await importSigningKey(services, KEY_MATERIAL);

  expect(await createSeal(services, signingKey, PAYLOAD, IMAGE_BYTES)).toEqual(SEAL);
});

it('verifies the known seal', async () => {
  expect(await verifySeal(services, SEAL, PAYLOAD, IMAGE_BYTES)).toBe(true);
});

it('fails for changed image bytes', async () => {
  expect(await verifySeal(services, SEAL, PAYLOAD, Uint8Array.of(1, 2, 4))).toBe(false);
});

it('fails for a changed payload', async () => {
  const changedPayload = { ...PAYLOAD, zoom: 0.6 };

  expect(await verifySeal(services, SEAL, changedPayload, IMAGE_BYTES)).toBe(false);
});

it.each(['', 'AAAA', Buffer.alloc(64, 1).toString('base64')])(
  'fails for the signature %p',
  async (signature) => {
    expect(await verifySeal(services, { ...SEAL, signature }, PAYLOAD, IMAGE_BYTES)).toBe(false);
  },
);

it('fails when another key signed a payload that names this fingerprint', async () => {
  const otherKey = await importSigningKey(services, await generateKeyMaterial(services));
  const seal = await createSeal(services, otherKey, PAYLOAD);

  expect(await verifySeal(services, seal, PAYLOAD)).toBe(false);
});
