import { createFakeServices } from '../../test/fakes/createFakeServices';
import { decryptBytes, encryptBytes } from './encryption';
import { importEncryptionKey } from './keys';
import { createPassphraseKey, derivePassphraseKey } from './passphraseKey';

const services = createFakeServices();

async function deriveKey(passphrase: string) {
  const kdf = { algorithm: 'PBKDF2-HMAC-SHA256', iterationCount: 1, salt: '73616c74' } as const;
  return (await derivePassphraseKey(services, passphrase, kdf)).encryptionKey;
}

async function areKeysEqual(key: CryptoKey, otherKey: CryptoKey) {
  const ciphertext = await encryptBytes(services, key, 'name', Uint8Array.of(1));
  return (await decryptBytes(services, otherKey, 'name', ciphertext).catch(() => null)) !== null;
}

it('derives the PBKDF2-HMAC-SHA256 vector for "passwd" and "salt"', async () => {
  const expectedKey = await importEncryptionKey(
    services,
    'VawEblbjCJ/sFpHCJUS2BflBhSFt3gRl5oudV8INrLw=',
  );

  expect(await areKeysEqual(await deriveKey('passwd'), expectedKey)).toBe(true);
});

it.each([
  ['a combining accent', 'cafe\u0301 roof'],
  ['full-width letters', 'caf\u00e9 \uff52\uff4f\uff4f\uff46'],
  ['a no-break space', 'caf\u00e9\u00a0roof'],
  ['surrounding spaces', '  caf\u00e9 roof '],
])('derives the same key from a passphrase typed with %s', async (_name, passphrase) => {
  const expectedKey = await deriveKey('caf\u00e9 roof');

  expect(await areKeysEqual(await deriveKey(passphrase), expectedKey)).toBe(true);
});

it('derives another key when the capitalization differs', async () => {
  expect(await areKeysEqual(await deriveKey('Roof'), await deriveKey('roof'))).toBe(false);
});

it('creates a key with 600,000 iterations', async () => {
  const { kdf } = await createPassphraseKey(services, 'passphrase');

  expect(kdf.iterationCount).toBe(600_000);
});

it('creates each key with a new salt', async () => {
  const firstKey = await createPassphraseKey(services, 'passphrase');
  const secondKey = await createPassphraseKey(services, 'passphrase');

  expect(secondKey.kdf.salt).not.toBe(firstKey.kdf.salt);
});
