import { createReportToSend, repriceChangeOrder } from '../../../test/scenarios/remoteApprovals';
import { saveJobWithSentChangeOrder } from '../../../test/scenarios/saveJobWithSentChangeOrder';
import { listApprovalScopes } from '../../domain/changeOrder/approvalNotes';
import { mergeJobRecords } from '../../domain/job/mergeJobRecords';
import { deleteDeliveries, recordDelivery } from './recordDelivery';

/** A change order is sent at 500.00, edited to 900.00, and sent again with no reported outcome. */
async function saveJobWithUnconfirmedSend() {
  const { job, changeOrder } = await saveJobWithSentChangeOrder();
  await repriceChangeOrder(job, changeOrder, 90_000);
  const { subjects = [] } = await createReportToSend(job, [changeOrder]);
  const deliveryIds = await job.store.dispatch(
    recordDelivery(job.id, subjects, { route: 'text', isConfirmed: false }),
  );
  return { job, deliveryIds };
}

it('binds a yes to the earlier send after an unconfirmed one is deleted', async () => {
  const { job, deliveryIds } = await saveJobWithUnconfirmedSend();

  const record = await job.store.dispatch(deleteDeliveries(job.id, deliveryIds));

  expect(
    listApprovalScopes(record, record.changeOrders, { approvedOn: '2027-03-01' }),
  ).toMatchObject([{ totalMinor: 50_000 }]);
});

it('keeps a delivery deleted after a merge with a copy that has it', async () => {
  const { job, deliveryIds } = await saveJobWithUnconfirmedSend();
  const earlierRecord = await job.loadRecord();

  const record = await job.store.dispatch(deleteDeliveries(job.id, deliveryIds));

  expect(mergeJobRecords(earlierRecord, record).deliveries).toMatchObject([{ totalMinor: 50_000 }]);
});

it('refuses to delete a confirmed delivery', async () => {
  const { job } = await saveJobWithSentChangeOrder();
  const deliveryIds = (await job.loadRecord()).deliveries.map(({ id }) => id);

  await expect(job.store.dispatch(deleteDeliveries(job.id, deliveryIds))).rejects.toThrow(
    'cannot be changed or removed',
  );
});
