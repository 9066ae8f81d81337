import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { copyToNewPhone, mergeCopies, mergeIntoPhone } from '../../../test/scenarios/jobCopies';
import { type JobScenario, saveFirstJob } from '../../../test/scenarios/JobScenario';
import {
  PHONE_APPROVAL,
  repriceChangeOrder,
  sendChangeOrders,
  signOnPaper,
} from '../../../test/scenarios/remoteApprovals';
import { saveJobWithSentChangeOrder } from '../../../test/scenarios/saveJobWithSentChangeOrder';
import { saveJobWithSigningCopy, signCopyOf } from '../../../test/scenarios/saveJobWithSigningCopy';
import { cancelSigningCopy } from '../../features/certificates/paper/paperThunks';
import { cancelChangeOrder } from '../../features/changeOrders/changeOrderThunks';
import { saveApprovalNotes } from '../../features/changeOrders/remote/remoteApprovalThunks';
import { listSigningCopies } from '../certificate/signingCopies';
import type { ChangeOrder } from '../changeOrder/changeOrder';
import { MS_PER_DAY } from '../time';
import { listReplacedTexts } from './replacedTexts';

const YEAR_MS = 365 * MS_PER_DAY;

/** Two copies of a job whose change order was sent at 500.00. The clock of `right` is a year ahead. */
async function saveSentCopies() {
  const { job: left, changeOrder } = await saveJobWithSentChangeOrder();
  return { left, right: await copyToNewPhone(left, YEAR_MS), changeOrder };
}

function noteApproval({ id, store }: JobScenario, changeOrder: ChangeOrder) {
  return store.dispatch(saveApprovalNotes(id, [changeOrder.id], PHONE_APPROVAL));
}

describe('a paper signature', () => {
  it('wins over a later edit, and keeps its page', async () => {
    const { left, right, changeOrder } = await saveSentCopies();
    await signOnPaper(left);
    await repriceChangeOrder(right, changeOrder, 70_000);

    expect(await mergeCopies(left, right)).toMatchObject({
      changeOrders: [{ status: 'authorized', totalMinor: 50_000 }],
      attachments: [{ payload: { kind: 'signedPage' } }],
    });
  });

  it('authorizes content that the other phone sent', async () => {
    const { left, right, changeOrder } = await saveSentCopies();
    await repriceChangeOrder(right, changeOrder, 70_000);
    await sendChangeOrders(right, [changeOrder]);
    await mergeIntoPhone(right, left);

    await signOnPaper(left);

    expect((await left.loadRecord()).changeOrders).toMatchObject([
      { status: 'authorized', totalMinor: 70_000 },
    ]);
  });

  it('lists the reason of the decline that it replaced', async () => {
    const { left, right, changeOrder } = await saveSentCopies();
    await left.store.dispatch(cancelChangeOrder(left.id, changeOrder.id, 'declined', 'Too costly'));
    await signOnPaper(right);

    expect(
      listReplacedTexts(await left.loadRecord(), await mergeCopies(left, right)),
    ).toMatchObject([{ replacedText: 'Too costly' }]);
  });
});

describe('an approval note, when the other copy changed the terms', () => {
  it('stays at the amount that was sent', async () => {
    const { left, right, changeOrder } = await saveSentCopies();
    await noteApproval(left, changeOrder);
    await repriceChangeOrder(right, changeOrder, 70_000);

    expect((await mergeCopies(left, right)).changeOrders).toMatchObject([
      { totalMinor: 70_000, approvalNote: { totalMinor: 50_000 } },
    ]);
  });

  it('is removed if nothing was sent', async () => {
    const left = await saveFirstJob(createFakeServices());
    const changeOrder = await left.addChangeOrder({ description: 'Replace the fascia' });
    const right = await copyToNewPhone(left);
    await noteApproval(left, changeOrder);
    await repriceChangeOrder(right, changeOrder, changeOrder.totalMinor);

    expect((await mergeCopies(left, right)).changeOrders).toMatchObject([{ approvalNote: null }]);
  });
});

describe('a signing copy', () => {
  it('waits for its page on the other phone too', async () => {
    const left = await saveFirstJob(createFakeServices());
    const right = await copyToNewPhone(left);
    const signingCopy = await signCopyOf(left);

    expect(listSigningCopies(await mergeCopies(right, left))).toEqual([signingCopy]);
  });

  it('stays cancelled', async () => {
    const { job: left, signingCopy } = await saveJobWithSigningCopy();
    const right = await copyToNewPhone(left, YEAR_MS);
    await left.store.dispatch(cancelSigningCopy(signingCopy));

    expect(listSigningCopies(await mergeCopies(left, right))).toEqual([]);
  });
});
