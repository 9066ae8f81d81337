import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import {
  buildFlatTerms,
  createReportToSend,
  sendChangeOrders,
  signOnPaper,
} from '../../../test/scenarios/remoteApprovals';
import { replaceRecord } from '../../../test/scenarios/replaceRecord';
import { mergeJobRecords } from '../../domain/job/mergeJobRecords';
import { calculateBalance } from '../../domain/payment/balance';
import { verifyQrText } from '../verify/verifyQrText';
import { listChangeOrderTags } from './changeOrderTags';
import { cancelChangeOrder } from './changeOrderThunks';

/** The merge of two copies of a job of 10,000.00, each with its own change order 1: 100.00 and 250.00. */
async function saveJobWithSharedNumber() {
  const services = createFakeServices();
  const firstCopy = await saveFirstJob(services, { originalPriceMinor: 1_000_000 });
  await firstCopy.addPhotoPair();
  const commonRecord = await firstCopy.loadRecord();
  const first = await firstCopy.addChangeOrder(buildFlatTerms(10_000));
  const firstRecord = await firstCopy.loadRecord();

  services.clock.advanceTime(60_000);
  const secondCopy = await replaceRecord(firstCopy, commonRecord);
  const second = await secondCopy.addChangeOrder(buildFlatTerms(25_000));

  const mergedRecord = mergeJobRecords(firstRecord, await secondCopy.loadRecord());
  return { job: await replaceRecord(secondCopy, mergedRecord), first, second };
}

describe('two change orders with one number', () => {
  it('are tagged with their positions', async () => {
    const { job, second } = await saveJobWithSharedNumber();

    expect(listChangeOrderTags(await job.loadRecord(), second, 'en-US')).toEqual([
      'Same number: 2 of 2',
    ]);
  });

  it('are both counted in a request for approval', async () => {
    const { job, first, second } = await saveJobWithSharedNumber();

    const { message } = await createReportToSend(job, [first, second]);

    expect(message.body).toContain('change orders 1 (×2) (+$350.00)');
  });

  it('are authorized separately by a page that covers only one', async () => {
    const { job, second } = await saveJobWithSharedNumber();
    await sendChangeOrders(job, [second]);

    await signOnPaper(job);

    expect((await job.loadRecord()).changeOrders).toMatchObject([
      { totalMinor: 10_000, status: 'pending' },
      { totalMinor: 25_000, status: 'authorized' },
    ]);
  });

  it('are voided separately', async () => {
    const { job, first } = await saveJobWithSharedNumber();
    await job.signPendingChangeOrders();

    await job.store.dispatch(cancelChangeOrder(job.id, first.id, 'voided', 'Entered twice'));

    expect(calculateBalance(await job.loadRecord()).balanceMinor).toBe(1_025_000);
  });

  it('are both on a certificate that verifies', async () => {
    const { job } = await saveJobWithSharedNumber();
    await job.signPendingChangeOrders();

    const { qrText } = await job.issueCertificate();

    expect(await job.store.dispatch(verifyQrText(qrText))).toMatchObject({
      status: 'matched',
      certificate: { payload: { content: { totalMinor: 35_000 } } },
    });
  });
});
