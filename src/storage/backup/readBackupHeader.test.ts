import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeJpeg } from '../../../test/fakes/fakeJpeg';
import { createBackupBytes, writePickedFile } from '../../../test/scenarios/backups';
import { editEntries, setHeaderField } from '../../../test/scenarios/editedBackups';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import type { Bytes } from '../../domain/bytes';
import { readBackupHeader } from './readBackupHeader';

async function createBackup() {
  return createBackupBytes(await saveFirstJob(createFakeServices()));
}

async function readHeader(bytes: Bytes) {
  const services = createFakeServices();
  return readBackupHeader(services, await writePickedFile(services, bytes));
}

it('reads the version and the key derivation parameters', async () => {
  expect(await readHeader(await createBackup())).toEqual({
    formatVersion: 1,
    kdf: { algorithm: 'PBKDF2-HMAC-SHA256', iterationCount: 600_000, salt: expect.any(String) },
  });
});

it.each([
  ['an empty file', new Uint8Array(0)],
  ['a photo', createFakeJpeg()],
  ['an empty tar file', new Uint8Array(1024)],
])('refuses %s as no backup', async (_name, bytes) => {
  await expect(readHeader(bytes)).rejects.toMatchObject({ reason: 'notBackup' });
});

it('refuses a tar file that starts with another entry', async () => {
  const bytes = await editEntries(await createBackup(), (entries) => entries.slice(1));

  await expect(readHeader(bytes)).rejects.toMatchObject({ reason: 'notBackup' });
});

it('refuses a file that ends inside a tar block', async () => {
  const bytes = (await createBackup()).slice(0, -1);

  await expect(readHeader(bytes)).rejects.toMatchObject({ reason: 'truncated' });
});

it.each([
  ['formatVersion', 'newerFormat', 2],
  ['kdf.iterationCount', 'excessiveIterationCount', 10_000_001],
  ['kdf.iterationCount', 'altered', 599_999],
  ['kdf.salt', 'altered', ''],
  ['kdf.algorithm', 'altered', 'scrypt'],
  ['padding', 'excessiveSize', 'x'.repeat(4096)],
])('refuses an edit of %s with reason %s', async (fieldPath, reason, value) => {
  const bytes = await setHeaderField(await createBackup(), fieldPath, value);

  await expect(readHeader(bytes)).rejects.toMatchObject({ reason });
});
