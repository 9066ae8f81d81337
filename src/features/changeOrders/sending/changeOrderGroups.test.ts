import { buildProfile } from '../../../../test/builders/buildProfile';
import { KEY_FINGERPRINT } from '../../../../test/builders/constants';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { type JobScenario, saveFirstJob } from '../../../../test/scenarios/JobScenario';
import type { ChangeOrder } from '../../../domain/changeOrder/changeOrder';
import { updateJob } from '../../../store/jobThunks';
import { cancelChangeOrder } from '../changeOrderThunks';
import { listChangeOrderGroups } from './changeOrderGroups';

async function listGroups(job: JobScenario, changeOrders: ChangeOrder[]) {
  const ids = changeOrders.map(({ id }) => id);
  return listChangeOrderGroups(await job.loadRecord(), ids, buildProfile(), KEY_FINGERPRINT);
}

it('lists the pending change orders, then one group for each signature', async () => {
  const job = await saveFirstJob(createFakeServices());
  const firstSigned = [await job.addChangeOrder(), await job.addChangeOrder()];
  await job.signPendingChangeOrders();
  const secondSigned = await job.addChangeOrder();
  await job.signPendingChangeOrders();
  const pending = await job.addChangeOrder();

  const groups = await listGroups(job, [...firstSigned, secondSigned, pending]);

  const changeOrderNumbers = groups.map(({ entries }) =>
    entries.map(({ content }) => content.number),
  );
  expect(changeOrderNumbers).toEqual([[4], [1, 2], [3]]);
});

it('totals only the named pending change orders', async () => {
  const job = await saveFirstJob(createFakeServices());
  const changeOrder = await job.addChangeOrder();
  await job.addChangeOrder();

  const [group] = await listGroups(job, [changeOrder]);

  expect(group?.summary.thisChangeMinor).toBe(20_750);
});

it('keeps a signed group as it was signed after the job is edited', async () => {
  const job = await saveFirstJob(createFakeServices(), { clientName: 'Dana Whitfield' });
  const changeOrder = await job.addChangeOrder();
  await job.signPendingChangeOrders();
  await job.store.dispatch(updateJob(job.id, { clientName: 'Dana Reyes' }));

  const [group] = await listGroups(job, [changeOrder]);

  expect(group?.summary.job.clientName).toBe('Dana Whitfield');
});

it('leaves out a declined change order', async () => {
  const job = await saveFirstJob(createFakeServices());
  const changeOrder = await job.addChangeOrder();
  await job.store.dispatch(cancelChangeOrder(job.id, changeOrder.id, 'declined', 'Too expensive'));

  expect(await listGroups(job, [changeOrder])).toEqual([]);
});

it('adds a voided change order that the same signature covers', async () => {
  const job = await saveFirstJob(createFakeServices());
  const item = await job.addChangeOrder();
  const voidedChangeOrder = await job.addChangeOrder();
  await job.signPendingChangeOrders();
  await job.store.dispatch(cancelChangeOrder(job.id, voidedChangeOrder.id, 'voided', 'Not needed'));

  const [group] = await listGroups(job, [item]);

  expect(group?.entries.map(({ changeOrder }) => changeOrder.status)).toEqual([
    'authorized',
    'voided',
  ]);
});
