import { number, object, type ObjectSchema } from 'yup';

import type { SigningKeyMaterial } from '../../../crypto/keys';
import { KDF_ALGORITHM, MIN_ITERATION_COUNT } from '../../../crypto/passphraseKey';
import { UUID_PATTERN } from '../../../domain/uuid';
import { BACKUP_FORMAT_VERSION, type BackupHeader, type BackupManifest } from '../backupFormat';
import {
  createEnumSchema,
  createListSchema,
  dateSchema,
  integerSchema,
  textSchema,
} from './fieldSchemas';

export const formatVersionSchema = object({ formatVersion: integerSchema }).defined();

export const headerSchema: ObjectSchema<BackupHeader> = object({
  formatVersion: number<typeof BACKUP_FORMAT_VERSION>().defined().oneOf([BACKUP_FORMAT_VERSION]),
  kdf: object({
    algorithm: createEnumSchema<typeof KDF_ALGORITHM>([KDF_ALGORITHM]),
    iterationCount: integerSchema.min(MIN_ITERATION_COUNT),
    salt: textSchema.matches(/^[0-9a-f]{32}$/),
  }).defined(),
}).defined();

export const manifestSchema: ObjectSchema<BackupManifest> = object({
  createdAtUtc: dateSchema,
  range: object({ fromDate: dateSchema, toDate: dateSchema }).nullable().defined(),
  jobIds: createListSchema(textSchema.matches(UUID_PATTERN)),
}).defined();

export const signingKeySchema: ObjectSchema<SigningKeyMaterial> = object({
  privateKey: textSchema,
  publicKey: textSchema,
}).defined();
