import type { JobRecord } from '../../src/domain/job/jobRecord';
import { JobScenario } from './JobScenario';
import { getUnlockedStorage, launchStore } from './launchStore';

/** Stores `record` without the checks of `updateJobRecord`, and relaunches. */
export async function replaceRecord(
  { services, store, id }: JobScenario,
  record: JobRecord,
): Promise<JobScenario> {
  const { jobs } = getUnlockedStorage(store);
  await jobs.saveJob({ record }, await jobs.readJob(id));
  return new JobScenario(services, await launchStore(services), id);
}
