/**
 * The fixtures were written in format version 1, and every later release must open them. Never
 * regenerate them. Their keys protect nothing else.
 */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';

import { hasChangedSinceIssue } from '../../src/domain/certificate/certificateChanges';
import { formatApprovalNote } from '../../src/domain/changeOrder/approvalText';
import { getById, listFilePaths } from '../../src/domain/job/jobRecord';
import { restoreBackup } from '../../src/features/backup/restoreThunks';
import { readIssuedPdf } from '../../src/features/certificates/certificateThunks';
import { comparePickedPdf } from '../../src/features/verify/comparePickedPdf';
import { verifyQrText } from '../../src/features/verify/verifyQrText';
import { readEncryptedFile } from '../../src/storage/encryptedFiles';
import { selectJobSummaries } from '../../src/store/jobListSlice';
import { loadJobRecord } from '../../src/store/jobRecordThunks';
import { checkPhotoSeal } from '../../src/store/photoThunks';
import { selectProfile } from '../../src/store/sessionSlice';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import expectedRecord from '../fixtures/version1/expected-record.json';
import { renderApp } from '../renderApp';
import {
  createPartBytes,
  launchPhone,
  restoreBackupBytes,
  type RunningApp,
  writePickedFile,
} from '../scenarios/backups';
import { JobScenario } from '../scenarios/JobScenario';
import { getUnlockedStorage, launchStore } from '../scenarios/launchStore';
import { readStoredRecord } from '../scenarios/readStoredRecord';
import { buildFlatTerms } from '../scenarios/remoteApprovals';
import { setPickedFile } from '../scenarios/setPickedFile';
import { FIXTURE_PASSPHRASE, installFixtureStore } from './fixtureFiles';
import { verifyCertificates } from './verifyCertificates';

/** Version 2 renamed two unsealed fields of a change order. */
const MIGRATED_RECORD = JSON.parse(
  JSON.stringify(expectedRecord)
    .replaceAll('"closure":', '"cancellation":')
    .replaceAll('"closedAtUtc":', '"cancelledAtUtc":'),
) as object;

function installStore() {
  return installFixtureStore('version1');
}

async function restoreFixtureBackup({ services, store }: RunningApp) {
  const bytes = readFileSync(path.join(__dirname, '../fixtures/version1/backup.tar'));
  await store.dispatch(restoreBackup(await writePickedFile(services, bytes), FIXTURE_PASSPHRASE));
}

async function installBackup() {
  const phone = await launchPhone();
  await restoreFixtureBackup(phone);
  return phone.services;
}

async function openJob(services: FakeServices) {
  return new JobScenario(services, await launchStore(services), expectedRecord.job.id);
}

/** Adds a photo and a change order, has the client sign all that is pending, and issues version 2. */
async function continueJob(job: JobScenario) {
  const photo = await job.addPhoto({ kind: 'unexpected' });
  await job.addChangeOrder(buildFlatTerms(50_000), [photo.id]);
  await job.signPendingChangeOrders();
  return job.issueCertificate();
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

  it('has not changed since its certificate was issued', async () => {
    const record = await readStoredRecord(await installFixture(), expectedRecord.job.id);

    expect(hasChangedSinceIssue(record)).toBe(false);
  });

  it('certifies its old and new change orders together', async () => {
    const certificate = await continueJob(await openJob(await installFixture()));

    expect(certificate.payload.content.items.map(({ content }) => content.number)).toEqual([
      1, 3, 4,
    ]);
  });

  it('verifies both certificates after a re-issue', async () => {
    const job = await openJob(await installFixture());

    await continueJob(job);

    expect(await verifyCertificates(job)).toEqual(['matched', 'matched']);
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
  const job = await openJob(services);
  await continueJob(job);
  const previousRecord = await job.loadRecord();

  await restoreFixtureBackup(job);

  expect(await readStoredRecord(services, job.id)).toEqual(previousRecord);
});

describe('the version 1 job, continued on two phones and merged', () => {
  let services: FakeServices;
  let job: JobScenario;

  beforeAll(async () => {
    const otherJob = await openJob(await installStore());
    await continueJob(otherJob);
    services = await installBackup();
    job = await openJob(services);
    await job.addPhoto();
    await restoreBackupBytes(job, await createPartBytes(otherJob));
  });

  it("has its three photos and each phone's new one, all intact", async () => {
    const { photos } = await job.loadRecord();

    const statuses = await Promise.all(
      photos.map((photo) => job.store.dispatch(checkPhotoSeal(photo))),
    );

    expect(statuses).toEqual(['intact', 'intact', 'intact', 'intact', 'intact']);
  });

  it('verifies both certificates', async () => {
    expect(await verifyCertificates(job)).toEqual(['matched', 'matched']);
  });

  it('resumes the version 1 draft of the other phone', async () => {
    await renderApp({ services, url: `/jobs/${job.id}/change-orders/new` });

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue(
      'Replace the exhaust fan',
    );
  });
});

it('repairs the corrupt newest revision of the version 1 store from the version 1 backup', async () => {
  const services = await installStore();
  await services.fileSystem.corruptFile(`records/${expectedRecord.job.id}.14`);
  const store = await launchStore(services);

  await restoreFixtureBackup({ services, store });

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
