import { createFakeServices } from '../fakes/createFakeServices';
import { saveFirstJob } from './JobScenario';

export async function saveJobWithPair() {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await job.addPhotoPair();
  return { services, job };
}
