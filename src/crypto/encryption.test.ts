import { createDecipheriv } from 'node:crypto';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { decryptBytes, encryptBytes } from './encryption';
import { importEncryptionKey } from './keys';

const services = createFakeServices();
const KEY_BYTES = Buffer.alloc(32, 7);

async function encryptSample() {
  const key = await importEncryptionKey(services, KEY_BYTES.toString('base64'));
  return { key, ciphertext: await encryptBytes(services, key, 'files/a', Uint8Array.of(1, 2, 3)) };
}

it('writes a nonce, data and tag that another AES-GCM implementation reads', async () => {
  const { ciphertext } = await encryptSample();

  const decipher = createDecipheriv('aes-256-gcm', KEY_BYTES, ciphertext.subarray(1, 13));
  decipher.setAAD(Buffer.from('files/a')).setAuthTag(ciphertext.subarray(-16));

  expect([...decipher.update(ciphertext.subarray(13, -16)), ...decipher.final()]).toEqual([
    1, 2, 3,
  ]);
});

it('decrypts its own output', async () => {
  const { key, ciphertext } = await encryptSample();

  expect([...(await decryptBytes(services, key, 'files/a', ciphertext))]).toEqual([1, 2, 3]);
});

it('uses a new nonce for each call', async () => {
  const [first, second] = await Promise.all([encryptSample(), encryptSample()]);

  expect(first.ciphertext.subarray(1, 13)).not.toEqual(second.ciphertext.subarray(1, 13));
});

it('rejects another logical name', async () => {
  const { key, ciphertext } = await encryptSample();

  await expect(decryptBytes(services, key, 'files/b', ciphertext)).rejects.toBeDefined();
});

it.each([
  ['version', 0],
  ['nonce', 1],
  ['data', 13],
  ['tag', 31],
])('rejects a changed %s byte', async (_part, index) => {
  const { key, ciphertext } = await encryptSample();
  const altered = ciphertext.with(index, Number(ciphertext[index]) ^ 2);

  await expect(decryptBytes(services, key, 'files/a', altered)).rejects.toBeDefined();
});
