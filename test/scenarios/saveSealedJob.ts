import type { JobDetails } from '../../src/domain/job/job';
import { createFakeServices } from '../fakes/createFakeServices';
import { saveFirstJob } from './JobScenario';

/** A new phone whose one job has every kind of seal: a pair, a signed change order with a photo, a certificate. */
export async function saveSealedJob(details: Partial<JobDetails> = {}) {
  const services = createFakeServices();
  const job = await saveFirstJob(services, details);
  const { before, after } = await job.addPhotoPair();
  const changeOrderPhoto = await job.addPhoto({ kind: 'unexpected' });
  await job.addChangeOrder({}, [changeOrderPhoto.id]);
  await job.signPendingChangeOrders();
  const certificate = await job.issueCertificate();
  return {
    services,
    job,
    store: job.store,
    photos: { before, after, changeOrderPhoto },
    certificate,
  };
}
