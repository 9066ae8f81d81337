import { noop } from 'es-toolkit';
import { applyBackup, listDefaultJobIds } from '../../src/features/backup/applyBackup';
import { createFakeServices } from '../fakes/createFakeServices';
import { backUpJobs, movePickedDirectory, openPickedDirectory } from './backups';
import { saveFirstJob } from './JobScenario';
import { setUpStore } from './launchStore';

/** A phone that is set up, and whose restore of one job was stopped as soon as it began. */
export async function interruptRestore() {
  const oldJob = await saveFirstJob(createFakeServices());
  await backUpJobs(oldJob);
  const services = createFakeServices();
  const phone = { services, store: await setUpStore(services) };
  await movePickedDirectory(oldJob.services, services);
  const backup = await openPickedDirectory(phone);
  const controller = new AbortController();
  const monitor = { signal: controller.signal, onStage: () => controller.abort() };
  await phone.store.dispatch(applyBackup(backup, listDefaultJobIds(backup), monitor)).catch(noop);
  return phone;
}
