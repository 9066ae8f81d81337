import Papa from 'papaparse';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { type JobScenario, saveFirstJob } from '../../../test/scenarios/JobScenario';
import { updateJobRecord } from '../../store/jobRecordThunks';
import { exportBookkeeping } from './bookkeepingThunks';

async function exportRows({ store }: JobScenario, title: string) {
  const { files } = await store.dispatch(exportBookkeeping('en-US'));
  const text = String(files.find((file) => file.title === title)?.text);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

async function savePartlyPaidJob() {
  const job = await saveFirstJob(createFakeServices(), { originalPriceMinor: 500_000 });
  await job.addChangeOrder();
  await job.signPendingChangeOrders();
  await job.addChangeOrder({ kind: 'credit' });
  const payment = { id: 'payment', paidOn: '2027-02-20', amountMinor: 100_000, note: 'Check 114' };
  await job.store.dispatch(
    updateJobRecord(job.id, (record) => ({ ...record, payments: [payment] })),
  );
  return job;
}

it('exports a job with its balance', async () => {
  expect(await exportRows(await savePartlyPaidJob(), 'Jobs')).toMatchObject([
    {
      'Original price': '5000.00',
      'Authorized changes': '207.50',
      Paid: '1000.00',
      Balance: '4207.50',
    },
  ]);
});

it('exports each change order with its status and signed total', async () => {
  expect(await exportRows(await savePartlyPaidJob(), 'Change orders')).toMatchObject([
    { Status: 'Authorized', Total: '207.50', Signed: '2027-03-01' },
    { Status: 'Pending', Total: '-207.50', Signed: '' },
  ]);
});

it('exports a payment with its job', async () => {
  expect(await exportRows(await savePartlyPaidJob(), 'Payments')).toMatchObject([
    { Client: 'Dana Whitfield', Date: '2027-02-20', Amount: '1000.00', Note: 'Check 114' },
  ]);
});

it('keeps a client name that starts like a formula as text', async () => {
  const job = await saveFirstJob(createFakeServices(), { clientName: '=SUM(A1)' });

  expect(await exportRows(job, 'Jobs')).toMatchObject([{ Client: "'=SUM(A1)" }]);
});

it('counts a job whose record is unreadable', async () => {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  await services.fileSystem.corruptFile(`records/${job.id}.1`);

  expect((await job.store.dispatch(exportBookkeeping('en-US'))).damagedJobCount).toBe(1);
});
