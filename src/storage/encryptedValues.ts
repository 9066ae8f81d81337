import { decryptBytes, encryptBytes } from '../crypto/encryption';
import type { StorageContext } from './StorageContext';
import { parseVersionedJson, serializeVersionedJson } from './versionedJson';

/** Android stores a larger value, but cannot read it back. */
const MAX_VALUE_LENGTH = 2_000_000;

export async function writeEncryptedValue(
  { services, encryptionKey }: StorageContext,
  key: string,
  value: unknown,
): Promise<void> {
  const { codecs, keyValueStore } = services;
  const plaintext = codecs.convertToBytes(serializeVersionedJson(value), 'utf8');
  const ciphertext = await encryptBytes(services, encryptionKey, key, plaintext);
  const storedText = codecs.convertToText(ciphertext, 'base64');
  if (storedText.length > MAX_VALUE_LENGTH) {
    throw new RangeError(
      `The value of key ${key} has ${storedText.length} characters, more than ${MAX_VALUE_LENGTH}`,
    );
  }
  await keyValueStore.setItem(key, storedText);
}

/**
 * Resolves null when the value is unrecoverable: absent, or failing authentication. Only values
 * that can be derived or entered again are kept here. A failed read rejects.
 */
export async function readEncryptedValue(
  { services, encryptionKey }: StorageContext,
  key: string,
): Promise<unknown> {
  const { codecs, keyValueStore } = services;
  const storedText = await keyValueStore.getItem(key);
  if (storedText === null) return null;
  const ciphertext = codecs.convertToBytes(storedText, 'base64');
  const plaintext = await decryptBytes(services, encryptionKey, key, ciphertext).catch(() => null);
  return plaintext && parseVersionedJson(codecs.convertToText(plaintext, 'utf8'));
}
