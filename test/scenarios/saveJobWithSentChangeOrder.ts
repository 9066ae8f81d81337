import { createFakeServices } from '../fakes/createFakeServices';
import { saveFirstJob } from './JobScenario';
import { buildFlatTerms, sendChangeOrders } from './remoteApprovals';

/** A job of 10,000.00 with one change order, which was sent at 500.00. */
export async function saveJobWithSentChangeOrder() {
  const services = createFakeServices();
  const job = await saveFirstJob(services, { originalPriceMinor: 1_000_000 });
  const changeOrder = await job.addChangeOrder(buildFlatTerms(50_000));
  await sendChangeOrders(job, [changeOrder]);
  return { services, job, changeOrder };
}
