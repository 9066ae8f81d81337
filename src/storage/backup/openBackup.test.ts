import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeJpeg } from '../../../test/fakes/fakeJpeg';
import { createBackupBytes, launchPhone, openBackupBytes } from '../../../test/scenarios/backups';
import {
  flipEntryBit,
  setEncryptedField,
  setHeaderField,
} from '../../../test/scenarios/editedBackups';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import type { Bytes } from '../../domain/bytes';

async function createBackup() {
  const job = await saveFirstJob(createFakeServices());
  await job.addPhoto();
  return createBackupBytes(job);
}

async function openParts(...parts: Bytes[]) {
  return openBackupBytes(await launchPhone(), ...parts);
}

it.each([
  ['an empty file', new Uint8Array(0)],
  ['a photo', createFakeJpeg()],
  ['an empty tar file', new Uint8Array(1024)],
])('refuses %s as no backup', async (_name, bytes) => {
  await expect(openParts(bytes)).rejects.toMatchObject({ reason: 'notBackup' });
});

it.each([
  ['formatVersion', 'newerFormat', 3],
  ['kdf.iterationCount', 'excessiveIterationCount', 10_000_001],
  ['kdf.iterationCount', 'altered', 599_999],
  ['kdf.salt', 'altered', ''],
  ['kdf.salt', 'wrongPassphrase', '0'.repeat(32)],
  ['kdf.algorithm', 'altered', 'scrypt'],
])('refuses an edit of %s in both headers with reason %s', async (fieldPath, reason, value) => {
  const bytes = await setHeaderField(await createBackup(), fieldPath, value);

  await expect(openParts(bytes)).rejects.toMatchObject({ reason });
});

it('uses the copy of a header whose salt is damaged', async () => {
  const bytes = await setHeaderField(
    await createBackup(),
    'kdf.salt',
    '0'.repeat(32),
    'before-after-backup.json',
  );

  expect((await openParts(bytes)).jobs).toMatchObject([{ clientName: 'Dana Whitfield' }]);
});

it('lists the jobs of a part whose manifest is damaged', async () => {
  const bytes = await flipEntryBit(await createBackup(), 'manifest');

  expect((await openParts(bytes)).jobs).toMatchObject([{ clientName: 'Dana Whitfield' }]);
});

it('ignores an unrelated file beside a part', async () => {
  expect(await openParts(createFakeJpeg(), await createBackup())).toMatchObject({
    unreadablePartCount: 0,
  });
});

it('counts a part under another passphrase', async () => {
  const otherPart = await setHeaderField(await createBackup(), 'kdf.salt', '0'.repeat(32));

  expect(await openParts(otherPart, await createBackup())).toMatchObject({
    otherPassphrasePartCount: 1,
  });
});

it('opens two sets that have the same passphrase', async () => {
  expect((await openParts(await createBackup(), await createBackup())).jobs).toHaveLength(2);
});

it.each([
  ['privateKey', 'AAAA'],
  ['publicKey', '11qYAYKxCrfVS/7TyWQHOg7hcvPapiMlrwIaaPcHURo='],
])('drops a signing key whose %s does not match', async (fieldPath, value) => {
  const bytes = await setEncryptedField(await createBackup(), 'signing-key', fieldPath, value);

  expect((await openParts(bytes)).signingKey).toBeNull();
});

it.each([
  ['profile.currency', 'DOLLAR'],
  ['profile', undefined],
])('drops settings whose %s is %j', async (fieldPath, value) => {
  const bytes = await setEncryptedField(await createBackup(), 'settings', fieldPath, value);

  expect((await openParts(bytes)).settings).toBeNull();
});
