import type { Schema } from 'yup';

import type { Bytes } from '../../domain/bytes';
import type { Codecs } from '../../services/codecs';
import { InvalidBackupError, type InvalidBackupReason } from './backupErrors';

export function encodeJsonEntry(codecs: Codecs, value: object): Bytes {
  return codecs.convertToBytes(JSON.stringify(value), 'utf8');
}

/** Returns the value exactly as parsed: strict validation casts nothing, so seals still verify. */
export function decodeJsonEntry<Value>(
  codecs: Codecs,
  bytes: Bytes,
  schema: Schema<Value>,
  failureReason: InvalidBackupReason = 'invalidContent',
  migrateValue = (value: Value): Value => value,
): Value {
  try {
    return schema.validateSync(
      migrateValue(JSON.parse(codecs.convertToText(bytes, 'utf8')) as Value),
      { strict: true },
    );
  } catch (error) {
    throw new InvalidBackupError(failureReason, 'An entry does not match its schema', error);
  }
}
