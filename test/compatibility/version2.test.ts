/**
 * The fixtures were written in format version 2, and every later release must open them. Never
 * regenerate them. Their keys protect nothing else, and each of their PDFs is one blank page.
 */
import { derivePassphraseKey } from '../../src/crypto/passphraseKey';
import { hasChangedSinceIssue } from '../../src/domain/certificate/certificateChanges';
import { listSigningCopies } from '../../src/domain/certificate/signingCopies';
import { sumAuthorizedMinor } from '../../src/domain/changeOrder/changeOrderCosts';
import { getById, listFilePaths } from '../../src/domain/job/jobRecord';
import { applyBackup, listDefaultJobIds } from '../../src/features/backup/applyBackup';
import { openPickedBackup } from '../../src/features/backup/restoreThunks';
import { readIssuedPdf } from '../../src/features/certificates/certificateThunks';
import { verifyPdf } from '../../src/features/verify/verifyPdf';
import type { Services } from '../../src/services/Services';
import { readAllDrafts } from '../../src/storage/drafts';
import { readEncryptedFile } from '../../src/storage/encryptedFiles';
import { selectJobSummaries } from '../../src/store/jobListSlice';
import { selectSettings } from '../../src/store/sessionSlice';
import expectedDrafts from '../fixtures/version2/expected-drafts.json';
import expectedRecord from '../fixtures/version2/expected-record.json';
import expectedSettings from '../fixtures/version2/expected-settings.json';
import expectedSignOffRecord from '../fixtures/version2/expected-sign-off-record.json';
import {
  backUpJobs,
  launchPhone,
  loadStatus,
  PICKED_DESTINATION,
  type RunningApp,
} from '../scenarios/backups';
import { JobScenario } from '../scenarios/JobScenario';
import { getUnlockedStorage, launchStore } from '../scenarios/launchStore';
import { readStoredRecord } from '../scenarios/readStoredRecord';
import { signOnPaper } from '../scenarios/remoteApprovals';
import { FIXTURE_PASSPHRASE, installFixtureStore, listFixtureFiles } from './fixtureFiles';
import { verifyCertificates } from './verifyCertificates';

async function copyBackupSet({ fileSystem }: Services) {
  for (const { name, content } of listFixtureFiles('version2', 'backup')) {
    await fileSystem.writeFile(PICKED_DESTINATION.uri + name, content);
  }
}

async function restoreBackupSet({ services, store }: RunningApp) {
  await copyBackupSet(services);
  const files = await services.filePicker.listFiles(PICKED_DESTINATION.uri);
  const backup = await store.dispatch(
    openPickedBackup({ files, destination: PICKED_DESTINATION }, (kdf) =>
      derivePassphraseKey(services, FIXTURE_PASSPHRASE, kdf),
    ),
  );
  return store.dispatch(applyBackup(backup, listDefaultJobIds(backup)));
}

async function openStoredJob() {
  const { services, store } = await launchPhone(await installFixtureStore('version2'));
  return new JobScenario(services, store, expectedRecord.job.id);
}

async function openRestoredJob() {
  const phone = await launchPhone();
  await restoreBackupSet(phone);
  return new JobScenario(phone.services, await launchStore(phone.services), expectedRecord.job.id);
}

describe.each([
  ['store', openStoredJob],
  ['backup set', openRestoredJob],
])('the version 2 %s', (_name, openJob) => {
  let job: JobScenario;
  let signOffJob: JobScenario;

  beforeAll(async () => {
    job = await openJob();
    signOffJob = new JobScenario(job.services, job.store, expectedSignOffRecord.job.id);
  });

  it('has every setting', () => {
    expect(selectSettings(job.store.getState())).toMatchObject(expectedSettings);
  });

  it('lists the two jobs that were not deleted', () => {
    expect(selectJobSummaries(job.store.getState())).toMatchObject([
      { clientName: '山田太郎' },
      { clientName: 'José Muñoz', authorizedTotalMinor: 79_331 },
    ]);
  });

  it('has both records whole', async () => {
    expect([await job.loadRecord(), await signOffJob.loadRecord()]).toMatchObject([
      expectedRecord,
      expectedSignOffRecord,
    ]);
  });

  it('has its three drafts', async () => {
    const draftsByJobId = await readAllDrafts(getUnlockedStorage(job.store));

    expect(draftsByJobId.get(job.id)).toEqual(expectedDrafts);
  });

  it('has all 27 photo, attachment and PDF files', async () => {
    const storage = getUnlockedStorage(job.store);
    const filePaths = listFilePaths(await job.loadRecord());

    const files = await Promise.all(filePaths.map((path) => readEncryptedFile(storage, path)));

    expect(files).toHaveLength(27);
  });

  it('verifies the certificate that was signed on paper', async () => {
    expect(await verifyCertificates(job)).toEqual(['matched']);
  });

  it('verifies the work sign-off', async () => {
    expect(await verifyCertificates(signOffJob)).toEqual(['matched']);
  });

  it('verifies the sealed PDF', async () => {
    const { certificates } = await job.loadRecord();
    const { pdf } = getById(certificates, String(expectedRecord.certificates[0]?.id));
    const bytes = await job.store.dispatch(readIssuedPdf(pdf));

    expect(await job.store.dispatch(verifyPdf(bytes))).toMatchObject({ status: 'matched' });
  });

  it('has not changed since its certificate was issued', async () => {
    expect(hasChangedSinceIssue(await job.loadRecord())).toBe(false);
  });

  it('waits for the signing copy that was not cancelled', async () => {
    expect(listSigningCopies(await job.loadRecord())).toMatchObject([
      { content: { workSummary: 'Baño renovado y sellado.' } },
    ]);
  });

  it('counts as backed up', async () => {
    expect((await loadStatus(job)).pendingJobs).toEqual([]);
  });
});

it('authorizes on paper what the version 2 store had sent', async () => {
  const job = await openStoredJob();

  await signOnPaper(job);

  expect(sumAuthorizedMinor((await job.loadRecord()).changeOrders)).toBe(91_331);
});

it('verifies both certificates after the version 2 store re-issues', async () => {
  const job = await openStoredJob();

  await job.issueCertificate();

  expect(await verifyCertificates(job)).toEqual(['matched', 'matched']);
});

it('adds only the changed job to the version 2 backup set', async () => {
  const job = await openStoredJob();
  await copyBackupSet(job.services);
  await job.addPhoto();

  expect(await backUpJobs(job)).toMatchObject({ partCount: 1, jobCount: 1, missingPartCount: 0 });
});

it('merges the version 2 backup set with later work on the version 2 store', async () => {
  const job = await openStoredJob();
  await job.addPhoto();
  const previousRecord = await job.loadRecord();

  await restoreBackupSet(job);

  expect(await readStoredRecord(job.services, job.id)).toEqual(previousRecord);
});
