import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { type JobScenario, saveFirstJob } from '../../../../test/scenarios/JobScenario';
import {
  buildImageFile,
  PHONE_APPROVAL,
  repriceChangeOrder,
  sendChangeOrders,
} from '../../../../test/scenarios/remoteApprovals';
import { saveJobWithSentChangeOrder } from '../../../../test/scenarios/saveJobWithSentChangeOrder';
import type { UnsealedFile } from '../../../common/attachment/attachmentSources';
import { isDeliveryRemovable } from '../../../domain/approval/delivery';
import { listReportedAttachments } from '../../../domain/approval/reportedAttachments';
import { calculatePendingTotals } from '../../../domain/changeOrder/approvalNotes';
import { formatApprovalNote } from '../../../domain/changeOrder/approvalText';
import type { ChangeOrder } from '../../../domain/changeOrder/changeOrder';
import { findLastSentVersion } from '../../../domain/changeOrder/sentContent';
import { getById } from '../../../domain/job/jobRecord';
import { MS_PER_DAY } from '../../../domain/time';
import { deleteApprovalNote, saveApprovalNotes } from './remoteApprovalThunks';

function noteApproval(
  job: JobScenario,
  changeOrders: ChangeOrder[],
  screenshots: UnsealedFile[] = [],
) {
  const ids = changeOrders.map(({ id }) => id);
  return job.store.dispatch(saveApprovalNotes(job.id, ids, PHONE_APPROVAL, screenshots));
}

async function readNoteText(job: JobScenario, { id }: ChangeOrder) {
  const record = await job.loadRecord();
  return formatApprovalNote(record, getById(record.changeOrders, id), 'en-US');
}

it('notes one yes and one screenshot on many change orders, which stay pending', async () => {
  const job = await saveFirstJob(createFakeServices());

  await noteApproval(
    job,
    [await job.addChangeOrder(), await job.addChangeOrder()],
    [buildImageFile()],
  );

  const { changeOrders, attachments } = await job.loadRecord();
  const expectedChangeOrder = {
    status: 'pending',
    approvalNote: { ...PHONE_APPROVAL, attachmentIds: [attachments[0]?.id] },
  };
  expect(changeOrders).toMatchObject([expectedChangeOrder, expectedChangeOrder]);
});

it('seals a screenshot to the sent content', async () => {
  const { job, changeOrder } = await saveJobWithSentChangeOrder();

  await noteApproval(job, [changeOrder], [buildImageFile()]);

  const { attachments, deliveries } = await job.loadRecord();
  expect(attachments).toMatchObject([
    { payload: { contentHashes: deliveries[0]?.contentHashes.slice(1) } },
  ]);
});

it('covers the sent 500.00 after an edit to 900.00', async () => {
  const { job, changeOrder } = await saveJobWithSentChangeOrder();
  await repriceChangeOrder(job, changeOrder, 90_000);

  await noteApproval(job, [changeOrder]);

  expect(await readNoteText(job, changeOrder)).toBe(
    'Dana approved by phone on Mar 1, 2027. The approval covers a different version, for $500.00. This note is not a signature.',
  );
});

it('covers 900.00 once the edit has been sent', async () => {
  const { job, changeOrder } = await saveJobWithSentChangeOrder();
  await repriceChangeOrder(job, changeOrder, 90_000);
  await sendChangeOrders(job, [changeOrder]);

  await noteApproval(job, [changeOrder]);

  expect(await readNoteText(job, changeOrder)).toContain('The approval covers $900.00, as sent.');
});

it('does not cover a version that was sent after the day of the yes', async () => {
  const { services, job, changeOrder } = await saveJobWithSentChangeOrder();
  await repriceChangeOrder(job, changeOrder, 90_000);
  services.clock.advanceTime(MS_PER_DAY);
  await sendChangeOrders(job, [changeOrder]);

  await noteApproval(job, [changeOrder]);

  expect(await readNoteText(job, changeOrder)).toContain('$500.00');
});

it('totals the approved amount separately from a later price', async () => {
  const { job, changeOrder } = await saveJobWithSentChangeOrder();
  await noteApproval(job, [changeOrder]);

  await repriceChangeOrder(job, changeOrder, 90_000);

  expect(calculatePendingTotals((await job.loadRecord()).changeOrders)).toEqual({
    pendingCount: 1,
    pendingMinor: 90_000,
    approvedCount: 1,
    approvedMinor: 50_000,
  });
});

it('keeps the screenshot of a note that is corrected', async () => {
  const { job, changeOrder } = await saveJobWithSentChangeOrder();
  await noteApproval(job, [changeOrder], [buildImageFile()]);

  await noteApproval(job, [changeOrder]);

  expect(listReportedAttachments(await job.loadRecord())).toMatchObject([
    { changeOrderNumbers: [1] },
  ]);
});

it('leaves the screenshot of a removed note out of the job report', async () => {
  const { job, changeOrder } = await saveJobWithSentChangeOrder();
  await noteApproval(job, [changeOrder], [buildImageFile()]);

  await job.store.dispatch(deleteApprovalNote(job.id, changeOrder.id));

  expect(listReportedAttachments(await job.loadRecord())).toEqual([]);
});

it('covers the chosen one of two versions that were sent on one day', async () => {
  const { job, changeOrder } = await saveJobWithSentChangeOrder();
  const firstVersion = findLastSentVersion(await job.loadRecord(), changeOrder.id);
  await repriceChangeOrder(job, changeOrder, 90_000);
  await sendChangeOrders(job, [changeOrder]);
  const chosenHashes = { [changeOrder.id]: String(firstVersion?.contentHash) };

  await job.store.dispatch(
    saveApprovalNotes(job.id, [changeOrder.id], { ...PHONE_APPROVAL, chosenHashes }),
  );

  expect((await job.loadRecord()).changeOrders).toMatchObject([
    { approvalNote: { totalMinor: 50_000 } },
  ]);
});

it('keeps only the send that a yes answers from being removed', async () => {
  const { job, changeOrder } = await saveJobWithSentChangeOrder();
  await noteApproval(job, [changeOrder]);

  await sendChangeOrders(job, [changeOrder]);

  const record = await job.loadRecord();
  expect(
    record.deliveries.map((delivery) =>
      isDeliveryRemovable(record, { ...delivery, isConfirmed: false }),
    ),
  ).toEqual([false, true]);
});
