import { attempt } from 'es-toolkit';
import type { Schema } from 'yup';
import type { CryptoServices } from '../../crypto/CryptoServices';
import { hashBytes } from '../../crypto/hash';
import type { Bytes } from '../../domain/bytes';
import type { Codecs } from '../../services/codecs';

export function encodeJsonEntry(codecs: Codecs, value: object): Bytes {
  return codecs.convertToBytes(JSON.stringify(value), 'utf8');
}

export function hashJsonEntry(services: CryptoServices, value: object): Promise<string> {
  return hashBytes(services, encodeJsonEntry(services.codecs, value));
}

export function parseJsonEntry(codecs: Codecs, bytes: Bytes): unknown {
  return JSON.parse(codecs.convertToText(bytes, 'utf8'));
}

/** Returns null unless `bytes` hold JSON that matches `schema` after `migrateValue`. */
export function decodeJsonEntry<Value>(
  codecs: Codecs,
  bytes: Bytes | null | undefined,
  schema: Schema<Value>,
  migrateValue = (value: Value): Value => value,
): Value | null {
  if (!bytes) return null;
  const [, value] = attempt(() =>
    schema.validateSync(migrateValue(parseJsonEntry(codecs, bytes) as Value), { strict: true }),
  );
  return value;
}
