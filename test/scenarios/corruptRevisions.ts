import { getById } from '../../src/domain/job/jobRecord';
import { getRecordPath } from '../../src/storage/paths';
import { selectJobSummaries } from '../../src/store/jobListSlice';
import type { FakeServices } from '../fakes/createFakeServices';
import type { JobScenario } from './JobScenario';

export async function corruptRevision(
  { fileSystem }: FakeServices,
  job: JobScenario,
  offsetFromNewest = 0,
) {
  const { revision } = getById(selectJobSummaries(job.store.getState()), job.id);
  await fileSystem.corruptFile(getRecordPath(job.id, revision - offsetFromNewest));
}

export async function corruptAllRevisions(services: FakeServices, job: JobScenario) {
  await corruptRevision(services, job);
  await corruptRevision(services, job, 1);
}
