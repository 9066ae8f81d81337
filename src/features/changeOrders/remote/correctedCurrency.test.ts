import { PHONE_APPROVAL } from '../../../../test/scenarios/remoteApprovals';
import { saveJobWithSentChangeOrder } from '../../../../test/scenarios/saveJobWithSentChangeOrder';
import { formatApprovalNote, formatApprovedTotal } from '../../../domain/changeOrder/approvalText';
import { changeJobCurrency } from '../../../domain/job/jobCurrency';
import { getById } from '../../../domain/job/jobRecord';
import { mergeJobRecords } from '../../../domain/job/mergeJobRecords';
import { updateJobRecord } from '../../../store/jobRecordThunks';
import { saveApprovalNotes } from './remoteApprovalThunks';

/** A change order is sent at 500.00 USD and approved by phone. Its job is then corrected to JPY. */
async function saveJobWithCorrectedCurrency() {
  const { job, changeOrder } = await saveJobWithSentChangeOrder();
  await job.store.dispatch(saveApprovalNotes(job.id, [changeOrder.id], PHONE_APPROVAL));
  const earlierRecord = await job.loadRecord();
  const record = await job.store.dispatch(
    updateJobRecord(job.id, (storedRecord) => changeJobCurrency(storedRecord, 'JPY')),
  );
  return { earlierRecord, record, changeOrder: getById(record.changeOrders, changeOrder.id) };
}

it('keeps the corrected currency in a merge with the earlier record', async () => {
  const { earlierRecord, record } = await saveJobWithCorrectedCurrency();

  expect(mergeJobRecords(earlierRecord, record).job.currency).toBe('JPY');
});

it('keeps the typed number of the approved total', async () => {
  const { record } = await saveJobWithCorrectedCurrency();

  expect(formatApprovedTotal(record, 'en-US')).toBe('Approved, not signed: ¥500');
});

it('states the note in the currency that was sent', async () => {
  const { record, changeOrder } = await saveJobWithCorrectedCurrency();

  expect(formatApprovalNote(record, changeOrder, 'en-US')).toContain('$500.00');
});
