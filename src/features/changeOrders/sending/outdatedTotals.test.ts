import { createReportToSend, repriceChangeOrder } from '../../../../test/scenarios/remoteApprovals';
import { saveJobWithSentChangeOrder } from '../../../../test/scenarios/saveJobWithSentChangeOrder';
import { areTotalsOutdated } from '../../../domain/pdf/statusTotals';
import { cancelChangeOrder } from '../changeOrderThunks';

async function createRequest() {
  const { job, changeOrder } = await saveJobWithSentChangeOrder();
  const { summary } = await createReportToSend(job, [changeOrder]);
  const isOutdated = async () => areTotalsOutdated(await job.loadRecord(), summary);
  return { job, changeOrder, isOutdated };
}

it('leaves a request current after the client has signed it', async () => {
  const { job, isOutdated } = await createRequest();

  await job.signPendingChangeOrders();

  expect(await isOutdated()).toBe(false);
});

it.each(['voided', 'declined'] as const)('outdates a request that was %s', async (status) => {
  const { job, changeOrder, isOutdated } = await createRequest();

  await job.store.dispatch(cancelChangeOrder(job.id, changeOrder.id, status, 'Not needed'));

  expect(await isOutdated()).toBe(true);
});

it('outdates a request that was repriced', async () => {
  const { job, changeOrder, isOutdated } = await createRequest();

  await repriceChangeOrder(job, changeOrder, 90_000);

  expect(await isOutdated()).toBe(true);
});
