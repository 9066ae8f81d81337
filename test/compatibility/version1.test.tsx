/**
 * The fixtures were written in format version 1, and every later release must open them. Never
 * regenerate them. Their keys protect nothing else.
 */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';

import { formatApprovalNote } from '../../src/domain/changeOrder/approvalText';
import { getById, listFilePaths } from '../../src/domain/job/jobRecord';
import { restoreBackup } from '../../src/features/backup/restoreThunks';
import { readIssuedPdf } from '../../src/features/certificates/certificateThunks';
import { comparePickedPdf } from '../../src/features/verify/comparePickedPdf';
import { verifyQrText } from '../../src/features/verify/verifyQrText';
import { readEncryptedFile } from '../../src/storage/encryptedFiles';
import { selectJobSummaries } from '../../src/store/jobListSlice';
import { loadJobRecord } from '../../src/store/jobRecordThunks';
import { selectProfile } from '../../src/store/sessionSlice';
import { createFakeServices } from '../fakes/createFakeServices';
import expectedRecord from '../fixtures/version1/expected-record.json';
import { renderApp } from '../renderApp';
import { writePickedFile } from '../scenarios/backups';
import { JobScenario } from '../scenarios/JobScenario';
import { getUnlockedStorage, launchStore } from '../scenarios/launchStore';
import { readStoredRecord } from '../scenarios/readStoredRecord';
import { setPickedFile } from '../scenarios/setPickedFile';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/version1');
const FIXTURE_PASSPHRASE = 'copper flashing on the ridge';

/** Version 2 renamed two unsealed fields of a change order. */
const MIGRATED_RECORD = JSON.parse(
  JSON.stringify(expectedRecord)
    .replaceAll('"closure":', '"cancellation":')
    .replaceAll('"closedAtUtc":', '"cancelledAtUtc":'),
) as object;

function listFixtureFiles(subdirectory: string) {
  const directory = path.join(FIXTURE_DIRECTORY, 'store', subdirectory);
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .map((filePath) => ({
      name: decodeURIComponent(path.relative(directory, filePath).replaceAll(path.sep, '/')),
      content: readFileSync(filePath),
    }));
}

async function installStore() {
  const services = createFakeServices();
  const { fileSystem, keyValueStore, secureStore } = services;
  for (const { name, content } of listFixtureFiles('documents')) {
    await fileSystem.writeFile(fileSystem.documentDirectoryUri + name, content);
  }
  for (const { name, content } of listFixtureFiles('key-value-store')) {
    await keyValueStore.setItem(name, content.toString());
  }
  for (const { name, content } of listFixtureFiles('secure-store')) {
    await secureStore.setItem(name, content.toString());
  }
  return services;
}

async function installBackup() {
  const services = createFakeServices();
  const store = await launchStore(services);
  const uri = await writePickedFile(
    services,
    readFileSync(path.join(FIXTURE_DIRECTORY, 'backup.tar')),
  );
  await store.dispatch(restoreBackup(uri, FIXTURE_PASSPHRASE));
  return services;
}

describe.each([
  ['store', installStore],
  ['backup', installBackup],
])('the version 1 %s', (_name, installFixture) => {
  it('has its business details', async () => {
    const store = await launchStore(await installFixture());

    expect(selectProfile(store.getState())).toMatchObject({
      businessName: 'Ridgeline Remodeling',
      defaultRate: 8500,
    });
  });

  it('lists both jobs', async () => {
    const store = await launchStore(await installFixture());

    expect(selectJobSummaries(store.getState())).toMatchObject([
      { clientName: 'José Muñoz', authorizedTotalMinor: 21_083 },
      { clientName: '山田太郎' },
    ]);
  });

  it('has the whole record', async () => {
    const services = await installFixture();

    expect(await readStoredRecord(services, expectedRecord.job.id)).toMatchObject(MIGRATED_RECORD);
  });

  it('describes its approval note', async () => {
    const record = await readStoredRecord(await installFixture(), expectedRecord.job.id);

    expect(
      record.changeOrders.map((changeOrder) => formatApprovalNote(record, changeOrder, 'en-US')),
    ).toEqual([
      null,
      null,
      'José Muñoz approved by text on Mar 1, 2027. This note is not a signature.',
    ]);
  });

  it('has all 11 photo and PDF files', async () => {
    const services = await installFixture();
    const storage = getUnlockedStorage(await launchStore(services));
    const filePaths = listFilePaths(await readStoredRecord(services, expectedRecord.job.id));

    const files = await Promise.all(
      filePaths.map((filePath) => readEncryptedFile(storage, filePath)),
    );

    expect(files).toHaveLength(11);
  });

  it('verifies its certificate under the same key', async () => {
    const store = await launchStore(await installFixture());

    const verification = await store.dispatch(
      verifyQrText(String(expectedRecord.certificates[0]?.qrText)),
    );

    expect(verification).toMatchObject({ status: 'matched', isRestored: false });
  });
});

it('resumes the draft in the version 1 store', async () => {
  await renderApp({
    services: await installStore(),
    url: `/jobs/${expectedRecord.job.id}/change-orders/new`,
  });

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Replace the exhaust fan');
});

it('merges the version 1 backup with later work on the version 1 store', async () => {
  const services = await installStore();
  const job = new JobScenario(services, await launchStore(services), expectedRecord.job.id);
  await job.addPhoto();
  const previousRecord = await job.loadRecord();
  const uri = await writePickedFile(
    services,
    readFileSync(path.join(FIXTURE_DIRECTORY, 'backup.tar')),
  );

  await job.store.dispatch(restoreBackup(uri, FIXTURE_PASSPHRASE));

  expect(await readStoredRecord(services, job.id)).toEqual(previousRecord);
});

it('repairs the corrupt newest revision of the version 1 store from the version 1 backup', async () => {
  const services = await installStore();
  await services.fileSystem.corruptFile(`records/${expectedRecord.job.id}.14`);
  const store = await launchStore(services);
  const uri = await writePickedFile(
    services,
    readFileSync(path.join(FIXTURE_DIRECTORY, 'backup.tar')),
  );

  await store.dispatch(restoreBackup(uri, FIXTURE_PASSPHRASE));

  expect(await readStoredRecord(services, expectedRecord.job.id)).toMatchObject(MIGRATED_RECORD);
});

it('finds the unsealed version 1 PDF identical by its hash', async () => {
  const services = await installStore();
  const store = await launchStore(services);
  const record = await store.dispatch(loadJobRecord(expectedRecord.job.id));
  const certificate = getById(record.certificates, String(expectedRecord.certificates[0]?.id));
  await setPickedFile(services, await store.dispatch(readIssuedPdf(certificate.pdf)));

  const comparison = await store.dispatch(comparePickedPdf({ record, certificate }));

  expect(comparison).toEqual({ status: 'identical' });
});

it('accepts the version 1 QR on another phone', async () => {
  const store = await launchStore(createFakeServices());

  const verification = await store.dispatch(
    verifyQrText(String(expectedRecord.certificates[0]?.qrText)),
  );

  expect(verification).toMatchObject({ status: 'foreign', qr: { totalMinor: 21_083 } });
});
