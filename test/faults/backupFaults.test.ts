import { isEqual, noop } from 'es-toolkit';
import { saveDraft } from '../../src/common/drafts/draftThunks';
import { isRestoreIncomplete } from '../../src/domain/backup/restoreReport';
import { listFilePaths } from '../../src/domain/job/jobRecord';
import { startBackupSet, transferJob } from '../../src/features/backup/backupThunks';
import type { Services } from '../../src/services/Services';
import type { Attachment } from '../../src/services/sharing';
import { readDraft } from '../../src/storage/drafts';
import { readEncryptedFile } from '../../src/storage/encryptedFiles';
import type { AppStore } from '../../src/store/createAppStore';
import { loadJobRecord } from '../../src/store/jobRecordThunks';
import { selectKeyFingerprint } from '../../src/store/sessionSlice';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import {
  backUpJobs,
  createFastKey,
  launchPhone,
  loadStatus,
  movePickedDirectory,
  PICKED_DESTINATION,
  restorePickedDirectory,
  type RunningApp,
} from '../scenarios/backups';
import { type JobScenario, saveFirstJob } from '../scenarios/JobScenario';
import { getUnlockedStorage } from '../scenarios/launchStore';
import { repeatForEachFault, sweepStorageCalls } from './runFaultSweep';

const DRAFT = { text: 'Exhaust fan' };

/** A job with a photo in the first part, and a second photo and a draft that are in no part yet. */
async function saveChangedJob(services: FakeServices) {
  const job = await saveFirstJob(services);
  await job.addPhoto();
  await backUpJobs(job);
  await job.addPhoto();
  await job.store.dispatch(saveDraft({ jobId: job.id, formName: 'form' }, DRAFT));
  return job;
}

/** Whether `phone` has the record, files, draft and key of `job`. Rejects for an unreadable file. */
async function hasWholeJob(phone: RunningApp, job: JobScenario) {
  const storage = getUnlockedStorage(phone.store);
  const record = await phone.store.dispatch(loadJobRecord(job.id));
  await Promise.all(listFilePaths(record).map((path) => readEncryptedFile(storage, path)));
  return (
    isEqual(record, await job.loadRecord()) &&
    isEqual(await readDraft(storage, { jobId: job.id, formName: 'form' }), DRAFT) &&
    selectKeyFingerprint(phone.store.getState()) === selectKeyFingerprint(job.store.getState())
  );
}

/** Repeats a backup only if it failed and left work pending, then restores it onto a new phone. */
async function canRestoreAfterBackup(services: FakeServices, status: string, job: JobScenario) {
  const phone = await launchPhone(services);
  const isPending = (await loadStatus(phone)).pendingJobs.length > 0;
  if (isPending && status === 'rejected') await backUpJobs(phone);
  const newPhone = await launchPhone();
  await movePickedDirectory(services, newPhone.services);
  return !isRestoreIncomplete(await restorePickedDirectory(newPhone)) && hasWholeJob(newPhone, job);
}

async function transferToDirectory({ store, services }: RunningApp, jobId: string) {
  const key = await createFastKey();
  const sharePart = (file: Attachment) =>
    services.filePicker.copyToDirectory(file, PICKED_DESTINATION.uri).then(noop);
  const { omittedJobs } = await store.dispatch(transferJob(jobId, { key, sharePart }));
  if (omittedJobs.length > 0) throw new Error('The report lists an omitted job');
}

async function receiveTransfer(senderServices: FakeServices, status: string) {
  if (status === 'rejected') return 'rejected';
  const receiver = await saveFirstJob(createFakeServices());
  await movePickedDirectory(senderServices, receiver.services);
  return isRestoreIncomplete(await restorePickedDirectory(receiver)) ? 'incomplete' : 'complete';
}

describe('after a fault at any storage call', () => {
  it('a backup is complete if it claims to be, and otherwise once it is run again', async () => {
    const oldServices = createFakeServices();
    const job = await saveChangedJob(oldServices);

    const results = await sweepStorageCalls(
      { oldServices, operation: (store, services) => backUpJobs({ store, services }) },
      (services, status) => canRestoreAfterBackup(services, status, job),
    );

    expect(results).toEqual(repeatForEachFault([true]));
  });

  it('of starting a new set, the next backup is complete', async () => {
    const oldServices = createFakeServices();
    const job = await saveChangedJob(oldServices);
    const startSet = startBackupSet(await createFastKey(), PICKED_DESTINATION);

    const results = await sweepStorageCalls(
      { oldServices, operation: (store) => store.dispatch(startSet) },
      async (services) => {
        await backUpJobs(await launchPhone(services));
        return canRestoreAfterBackup(services, 'fulfilled', job);
      },
    );

    expect(results).toEqual(repeatForEachFault([true]));
  });

  it('a transfer is complete if it claims to be', async () => {
    const oldServices = createFakeServices();
    const job = await saveFirstJob(oldServices);
    await job.addPhoto();

    const results = await sweepStorageCalls(
      {
        oldServices,
        operation: (store, services) => transferToDirectory({ store, services }, job.id),
      },
      receiveTransfer,
    );

    expect(results).toEqual(repeatForEachFault(['complete', 'rejected']));
  });

  async function sweepRestore(oldServices: FakeServices, job: JobScenario) {
    await backUpJobs(job);
    await movePickedDirectory(job.services, oldServices);
    async function runRestore(store: AppStore, services: Services) {
      const report = await restorePickedDirectory({ store, services });
      if (isRestoreIncomplete(report)) {
        throw new Error('The report says that the restore is incomplete');
      }
    }
    return sweepStorageCalls({ oldServices, operation: runRestore }, async (services, status) => {
      const phone = await launchPhone(services);
      if (status === 'rejected') await restorePickedDirectory(phone);
      return hasWholeJob(phone, job);
    });
  }

  it('a restore onto a new phone is complete if it claims to be, and otherwise once it is run again', async () => {
    const job = await saveChangedJob(createFakeServices());

    expect(await sweepRestore(createFakeServices(), job)).toEqual(repeatForEachFault([true]));
  });

  it('a merge is complete if it claims to be, and otherwise once it is run again', async () => {
    const job = await saveChangedJob(createFakeServices());
    const phone = await launchPhone();
    await movePickedDirectory(job.services, phone.services);
    await restorePickedDirectory(phone);

    expect(await sweepRestore(phone.services, job)).toEqual(repeatForEachFault([true]));
  });
});
