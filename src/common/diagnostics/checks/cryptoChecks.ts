import { decryptBytes, encryptBytes } from '../../../crypto/encryption';
import { hashBytes } from '../../../crypto/hash';
import {
  generateKeyMaterial,
  importEncryptionKey,
  importSigningKey,
  type SigningKeyMaterial,
} from '../../../crypto/keys';
import { derivePassphraseKey, KDF_ALGORITHM } from '../../../crypto/passphraseKey';
import { createSeal, verifySeal } from '../../../crypto/seal';
import type { Bytes } from '../../../domain/bytes';
import type { Seal } from '../../../domain/seal';
import { defineMessage } from '../../../domain/text/translation';
import type { Services } from '../../../services/Services';
import { assertEqual, assertRejection, type ContractCheck } from './ContractCheck';

const SHA256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

/** AES-256-GCM of "abc", made by OpenSSL with the PBKDF2 key of "passwd" and "salt". */
const ENCRYPTION_VECTOR = {
  key: '+pwVjmeL/pQYmwsacHoJIWcv3J8R+peIBZad8xLCyO8=',
  logicalName: 'diagnostics',
  ciphertext: 'AQEBAQEBAQEBAQEBAcpM0mdwO5T4/M3krhaxzZ+qqJo=',
};

/** The published test key 1 of RFC 8032, and its seal of `{ keyFingerprint }` made by OpenSSL. */
const SIGNING_VECTOR = {
  privateKey: 'MC4CAQAwBQYDK2VwBCIEIJ1hsZ3v/VpguoRK9JLsLMREScVpezJpGXA7rAMcrn9g',
  publicKey: '11qYAYKxCrfVS/7TyWQHOg7hcvPapiMlrwIaaPcHURo=',
  signature:
    '+ooFVG8TegZCT5k33ax5JDR2gZsb0+TOghk267/UcQxMeQeHnMqtKH3pEwnW8Sma4H2Pz53pcB5bIm0/5nKVCQ==',
};

async function checkHashing(services: Services): Promise<void> {
  const { convertToBytes, convertToText } = services.codecs;
  assertEqual(
    'UTF-8 in base64',
    convertToText(convertToBytes('ñ€🔨', 'utf8'), 'base64'),
    'w7Higqzwn5So',
  );
  // A native module that ignores byteOffset would also read the padding.
  const bytes = convertToBytes('..abc..', 'utf8').subarray(2, 5);
  assertEqual('A subarray in hex', convertToText(bytes, 'hex'), '616263');
  assertEqual('SHA-256 of "abc"', await hashBytes(services, bytes), SHA256_OF_ABC);
  const digest = await services.calculateSha256([
    bytes.subarray(0, 1),
    new Uint8Array(0),
    bytes.subarray(1),
  ]);
  assertEqual('SHA-256 of "abc" in parts', convertToText(digest, 'hex'), SHA256_OF_ABC);
}

async function assertDecryption(
  services: Services,
  key: CryptoKey,
  ciphertext: Bytes,
): Promise<void> {
  const plaintext = await decryptBytes(services, key, ENCRYPTION_VECTOR.logicalName, ciphertext);
  assertEqual('plaintext', services.codecs.convertToText(plaintext, 'utf8'), 'abc');
}

async function checkEncryption(services: Services): Promise<void> {
  const { convertToBytes } = services.codecs;
  const key = await importEncryptionKey(services, ENCRYPTION_VECTOR.key);
  await assertDecryption(services, key, convertToBytes(ENCRYPTION_VECTOR.ciphertext, 'base64'));
  const plaintext = convertToBytes('abc', 'utf8');
  const ciphertext = await encryptBytes(services, key, ENCRYPTION_VECTOR.logicalName, plaintext);
  await assertDecryption(services, key, ciphertext);
  await assertRejection(
    'Decryption with other associated data',
    decryptBytes(services, key, 'other', ciphertext),
  );
}

async function checkKeyDerivation(services: Services): Promise<void> {
  const kdf = { algorithm: KDF_ALGORITHM, iterationCount: 1000, salt: '73616c74' } as const;
  const { encryptionKey } = await derivePassphraseKey(services, 'passwd', kdf);
  const ciphertext = services.codecs.convertToBytes(ENCRYPTION_VECTOR.ciphertext, 'base64');
  await assertDecryption(services, encryptionKey, ciphertext);
}

async function createVerifiedSeal(
  services: Services,
  keyMaterial: SigningKeyMaterial,
): Promise<Seal> {
  const signingKey = await importSigningKey(services, keyMaterial);
  const payload = { keyFingerprint: signingKey.keyFingerprint };
  const seal = await createSeal(services, signingKey, payload);
  assertEqual('verifySeal', await verifySeal(services, seal, payload), true);
  const { signature } = await createSeal(services, signingKey, payload, Uint8Array.of(1));
  assertEqual(
    'verifySeal with another signature',
    await verifySeal(services, { ...seal, signature }, payload),
    false,
  );
  return seal;
}

async function checkSealing(services: Services): Promise<void> {
  const { signature } = await createVerifiedSeal(services, SIGNING_VECTOR);
  assertEqual('The Ed25519 signature', signature, SIGNING_VECTOR.signature);
  await createVerifiedSeal(services, await generateKeyMaterial(services));
}

export const CRYPTO_CHECKS = {
  hashing: { label: defineMessage('Hashes'), runCheck: checkHashing },
  encryption: { label: defineMessage('Encryption'), runCheck: checkEncryption },
  keyDerivation: { label: defineMessage('Backup keys'), runCheck: checkKeyDerivation },
  sealing: { label: defineMessage('Seals'), runCheck: checkSealing },
} satisfies Record<string, ContractCheck>;
