import { buildProfile } from '../../../test/builders/buildProfile';
import { KEY_FINGERPRINT } from '../../../test/builders/constants';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { type JobScenario, saveFirstJob } from '../../../test/scenarios/JobScenario';
import type { ChangeOrder } from '../../domain/changeOrder/changeOrder';
import { updateJob } from '../../store/jobThunks';
import { closeChangeOrder } from '../changeOrders/changeOrderThunks';
import { listChangeOrderGroups } from './changeOrderGroups';

async function listGroups(job: JobScenario, changeOrders: ChangeOrder[]) {
  const ids = changeOrders.map(({ id }) => id);
  return listChangeOrderGroups(await job.loadRecord(), ids, buildProfile(), KEY_FINGERPRINT);
}

it('lists the pending items, then one group for each signature', async () => {
  const job = await saveFirstJob(createFakeServices());
  const firstSigned = [await job.addChangeOrder(), await job.addChangeOrder()];
  await job.signPendingChangeOrders();
  const secondSigned = await job.addChangeOrder();
  await job.signPendingChangeOrders();
  const pending = await job.addChangeOrder();

  const groups = await listGroups(job, [...firstSigned, secondSigned, pending]);

  const itemNumbers = groups.map(({ items }) => items.map(({ content }) => content.number));
  expect(itemNumbers).toEqual([[4], [1, 2], [3]]);
});

it('totals only the named pending items', async () => {
  const job = await saveFirstJob(createFakeServices());
  const item = await job.addChangeOrder();
  await job.addChangeOrder();

  const [group] = await listGroups(job, [item]);

  expect(group?.summary.thisChangeMinor).toBe(20_750);
});

it('keeps a signed group as it was signed after the job is edited', async () => {
  const job = await saveFirstJob(createFakeServices(), { clientName: 'Dana Whitfield' });
  const item = await job.addChangeOrder();
  await job.signPendingChangeOrders();
  await job.store.dispatch(updateJob(job.id, { clientName: 'Dana Reyes' }));

  const [group] = await listGroups(job, [item]);

  expect(group?.summary.job.clientName).toBe('Dana Whitfield');
});

it('leaves out a declined item', async () => {
  const job = await saveFirstJob(createFakeServices());
  const item = await job.addChangeOrder();
  await job.store.dispatch(closeChangeOrder(job.id, item.id, 'declined', 'Too expensive'));

  expect(await listGroups(job, [item])).toEqual([]);
});

it('adds a voided item that the same signature covers', async () => {
  const job = await saveFirstJob(createFakeServices());
  const item = await job.addChangeOrder();
  const voidedItem = await job.addChangeOrder();
  await job.signPendingChangeOrders();
  await job.store.dispatch(closeChangeOrder(job.id, voidedItem.id, 'voided', 'Not needed'));

  const [group] = await listGroups(job, [item]);

  expect(group?.items.map(({ changeOrder }) => changeOrder.status)).toEqual([
    'authorized',
    'voided',
  ]);
});
