import { isPlainObject, isString } from 'es-toolkit';
import { mixed, object, type ObjectSchema } from 'yup';
import type { SigningKeyMaterial } from '../../../crypto/keys';
import { KDF_ALGORITHM, MIN_ITERATION_COUNT } from '../../../crypto/passphraseKey';
import { UUID_PATTERN } from '../../../domain/uuid';
import type { JobDrafts } from '../../drafts';
import {
  BACKUP_FORMAT_VERSION,
  type EarlierJob,
  type PartHeader,
  type PartManifest,
  type Version1Manifest,
} from '../backupFormat';
import {
  createEnumSchema,
  createListSchema,
  dateSchema,
  integerSchema,
  textSchema,
} from './fieldSchemas';

const partIdSchema = textSchema.matches(/^[0-9a-f]{16}$/);

// These three can have thousands of elements, for which one predicate is far cheaper than a schema each.
const jobIdsSchema = mixed(
  (value): value is string[] =>
    Array.isArray(value) && value.every((id) => typeof id === 'string' && UUID_PATTERN.test(id)),
).defined();
const integersByKeySchema = mixed(
  (value): value is Record<string, number> =>
    isPlainObject(value) && Object.values(value).every(Number.isSafeInteger),
).defined();

const earlierJobsSchema = mixed(
  (value): value is EarlierJob[] =>
    Array.isArray(value) &&
    value.every(
      (job) => isPlainObject(job) && [job.id, job.clientName, job.partId].every(isString),
    ),
);

export const formatVersionSchema = object({ formatVersion: integerSchema }).defined();

export const headerSchema: ObjectSchema<PartHeader> = object({
  formatVersion: integerSchema.min(1).max(BACKUP_FORMAT_VERSION),
  kdf: object({
    algorithm: createEnumSchema<typeof KDF_ALGORITHM>([KDF_ALGORITHM]),
    iterationCount: integerSchema.min(MIN_ITERATION_COUNT),
    salt: textSchema.matches(/^[0-9a-f]{32}$/),
  }).defined(),
  partId: partIdSchema.optional(),
}).defined();

export const manifestSchema: ObjectSchema<PartManifest> = object({
  kind: createEnumSchema(['set', 'transfer']),
  partId: partIdSchema,
  partNumber: integerSchema.min(1),
  createdAtUtc: dateSchema,
  logicalTimeMs: integerSchema,
  earlierParts: integersByKeySchema,
  earlierJobs: earlierJobsSchema,
  deletedJobIds: jobIdsSchema,
  jobs: createListSchema(
    object({
      id: textSchema.matches(UUID_PATTERN),
      clientName: textSchema,
      title: textSchema,
      fileSizes: integersByKeySchema,
    }).defined(),
  ),
}).defined();

export const version1ManifestSchema: ObjectSchema<Version1Manifest> = object({
  createdAtUtc: dateSchema,
  jobIds: jobIdsSchema,
}).defined();

export const signingKeySchema: ObjectSchema<SigningKeyMaterial> = object({
  privateKey: textSchema,
  publicKey: textSchema,
}).defined();

export const jobDraftsSchema = mixed((value): value is JobDrafts => isPlainObject(value)).defined();
