import fc from 'fast-check';

import { JOB_ID } from '../../../test/builders/constants';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createBackupBytes, validateBackupBytes } from '../../../test/scenarios/backups';
import {
  editEntries,
  editEntryBytes,
  setEncryptedField,
} from '../../../test/scenarios/editedBackups';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import type { Bytes } from '../../domain/bytes';
import type { InvalidBackupError } from './backupErrors';

/** Its entries are the header, manifest, signing key, settings, one record and three files. */
async function createBackup() {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhoto();
  return createBackupBytes(job);
}

function getFailureReason(bytes: Bytes) {
  return validateBackupBytes(createFakeServices(), bytes).then(
    () => null,
    (error: unknown) => (error as InvalidBackupError).reason,
  );
}

it('accepts a backup that another tool has unpacked and packed in the same order', async () => {
  const bytes = await editEntries(await createBackup(), (entries) => entries);

  expect(await getFailureReason(bytes)).toBeNull();
});

it('refuses a file that is truncated at any offset', async () => {
  const bytes = await createBackup();

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), async (byteCount) => {
      expect(await getFailureReason(bytes.slice(0, byteCount))).toBe('truncated');
    }),
    { seed: 1, numRuns: 40 },
  );
});

it('refuses a file that lacks only the end-of-archive marker', async () => {
  const bytes = (await createBackup()).slice(0, -1024);

  expect(await getFailureReason(bytes)).toBe('truncated');
});

it.each(['manifest', 'signing-key', 'settings', 'records/', 'files/'])(
  'refuses an altered %s entry',
  async (namePrefix) => {
    const backup = await editEntryBytes(await createBackup(), namePrefix, ({ bytes }) =>
      bytes.fill(0, -16),
    );

    expect(await getFailureReason(backup)).toBe('altered');
  },
);

it('refuses an altered tar header', async () => {
  const bytes = (await createBackup()).with(1024, 0x78);

  expect(await getFailureReason(bytes)).toBe('altered');
});

it.each([
  ['the manifest', 1],
  ['a record', 4],
  ['the first file', 5],
  ['the last file', 7],
])('refuses a backup without %s', async (_name, index) => {
  const bytes = await editEntries(await createBackup(), (entries) => entries.toSpliced(index, 1));

  expect(await getFailureReason(bytes)).toBe('missingEntry');
});

it.each([
  ['../records/other', 4],
  ['/absolute', 5],
  [`records/${JOB_ID}`, 8],
])('refuses an added entry %s at index %d', async (name, index) => {
  const bytes = await editEntries(await createBackup(), (entries) =>
    entries.toSpliced(index, 0, { name, bytes: Uint8Array.of(1) }),
  );

  expect(await getFailureReason(bytes)).toBe('unexpectedEntry');
});

it.each([
  ['manifest', 'jobIds[0]', '../settings'],
  ['signing-key', 'privateKey', 'AAAA'],
  ['signing-key', 'publicKey', '11qYAYKxCrfVS/7TyWQHOg7hcvPapiMlrwIaaPcHURo='],
  ['settings', 'profile.currency', 'DOLLAR'],
  ['settings', 'profile', undefined],
  ['records/', 'photos', null],
  ['records/', 'job.updatedAt', 'yesterday'],
  ['records/', 'photos[0].stamp.zoom', '0'],
  ['records/', 'signedContents.hash', { type: 'changeOrder' }],
  ['records/', 'job.id', JOB_ID],
  ['records/', 'photos[0].stamp.jobId', JOB_ID],
  ['records/', 'photos[0].filePath', `files/${JOB_ID}/${JOB_ID}`],
])('refuses a %s entry whose %s is %j', async (namePrefix, fieldPath, value) => {
  const bytes = await setEncryptedField(await createBackup(), namePrefix, fieldPath, value);

  expect(await getFailureReason(bytes)).toBe('invalidContent');
});

it("refuses a file path that starts in its job's directory and leaves it", async () => {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhoto();
  const backup = await createBackupBytes(job);
  const path = `files/${job.id}/../../records/${JOB_ID}.9`;

  const bytes = await setEncryptedField(backup, 'records/', 'photos[0].filePath', path);

  expect(await getFailureReason(bytes)).toBe('invalidContent');
});
