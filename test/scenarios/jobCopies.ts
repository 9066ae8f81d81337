import { type JobRecord, listFilePaths } from '../../src/domain/job/jobRecord';
import { mergeJobRecords } from '../../src/domain/job/mergeJobRecords';
import { readEncryptedFile, writeEncryptedFile } from '../../src/storage/encryptedFiles';
import { jobSaved } from '../../src/store/jobActions';
import { selectLoadedJob } from '../../src/store/loadedJobsSlice';
import { createFakeServices } from '../fakes/createFakeServices';
import { JobScenario } from './JobScenario';
import { getUnlockedStorage, setUpStore } from './launchStore';

async function storeRecord({ store }: JobScenario, record: JobRecord) {
  const { jobs } = getUnlockedStorage(store);
  const base = selectLoadedJob(store.getState(), record.job.id) ?? null;
  store.dispatch(jobSaved(await jobs.saveJob({ record }, base)));
}

/** Copies the job's files, each encrypted under the key of `target`. */
async function copyFiles(source: JobScenario, target: JobScenario) {
  for (const path of listFilePaths(await source.loadRecord())) {
    const bytes = await readEncryptedFile(getUnlockedStorage(source.store), path);
    await writeEncryptedFile(getUnlockedStorage(target.store), { path, bytes });
  }
}

/** Puts a copy of `job` on a new phone, whose clock is `clockOffsetMs` ahead. */
export async function copyToNewPhone(job: JobScenario, clockOffsetMs = 0) {
  const services = createFakeServices();
  services.clock.advanceTime(clockOffsetMs);
  const copy = new JobScenario(services, await setUpStore(services), job.id);
  await copyFiles(job, copy);
  await storeRecord(copy, await job.loadRecord());
  return copy;
}

export async function mergeCopies(left: JobScenario, right: JobScenario) {
  return mergeJobRecords(await left.loadRecord(), await right.loadRecord());
}

export async function mergeIntoPhone(source: JobScenario, target: JobScenario) {
  await copyFiles(source, target);
  await storeRecord(target, await mergeCopies(target, source));
}
