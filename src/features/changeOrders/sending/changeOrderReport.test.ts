import { extractBodyText } from '../../../../test/documents/support/extractBodyText';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { type JobScenario, saveFirstJob } from '../../../../test/scenarios/JobScenario';
import {
  buildFlatTerms,
  createReportToSend,
  repriceChangeOrder,
  sendChangeOrders,
  signOnPaper,
} from '../../../../test/scenarios/remoteApprovals';
import { saveJobWithSentChangeOrder } from '../../../../test/scenarios/saveJobWithSentChangeOrder';
import { previewDocument } from '../../../common/printing/renderDocument';
import type { ChangeOrder } from '../../../domain/changeOrder/changeOrder';
import { listSignableReviews } from '../../../domain/changeOrder/sentContent';
import { updateJob } from '../../../store/jobThunks';
import { cancelChangeOrder } from '../changeOrderThunks';

async function readPrintedText(job: JobScenario, changeOrders: ChangeOrder[]) {
  const report = await createReportToSend(job, changeOrders);
  return extractBodyText((await job.store.dispatch(previewDocument(report, {}))).html);
}

/** On a job of 10,000.00, signs 1,000.00 and then 700.00, and voids the first. */
async function saveJobWithVoid() {
  const job = await saveFirstJob(createFakeServices(), { originalPriceMinor: 1_000_000 });
  const voided = await job.addChangeOrder(buildFlatTerms(100_000));
  await job.signPendingChangeOrders();
  const authorized = await job.addChangeOrder(buildFlatTerms(70_000));
  await job.signPendingChangeOrders();
  await job.store.dispatch(cancelChangeOrder(job.id, voided.id, 'voided', 'Counted twice'));
  return { job, voided, authorized };
}

it('records the content, total, time and route of a send', async () => {
  const { job } = await saveJobWithSentChangeOrder();

  expect(listSignableReviews(await job.loadRecord())).toMatchObject([
    {
      delivery: { route: 'text', totalMinor: 50_000, sentAtUtc: '2027-03-01T15:00:00.000Z' },
      review: { changeOrderContents: [{ number: 1, costs: { totalMinor: 50_000 } }] },
    },
  ]);
});

it('states the amount in a request for approval', async () => {
  const { job, changeOrder } = await saveJobWithSentChangeOrder();

  const { message } = await createReportToSend(job, [changeOrder]);

  expect(message.body).toContain('Please review change order 1 (+$500.00)');
});

describe('a signed copy after the void of an earlier change order', () => {
  it.each([
    'Totals at signing Original price $10,000.00 Earlier changes $1,000.00 This change $700.00 New total $11,700.00',
    'Current totals Change order 1 ($1,000.00) was voided on Mar 1, 2027',
    'Authorized changes $700.00 Current total $10,700.00',
  ])('prints "%s"', async (expectedText) => {
    const { job, authorized } = await saveJobWithVoid();

    expect(await readPrintedText(job, [authorized])).toContain(expectedText);
  });

  it('omits the reason of a void that another signature covers', async () => {
    const { job, authorized } = await saveJobWithVoid();

    expect(await readPrintedText(job, [authorized])).not.toContain('Counted twice');
  });
});

describe('a void notice', () => {
  it.each(['Void notice.', 'Reason: Counted twice', 'Current total $10,700.00'])(
    'prints "%s"',
    async (expectedText) => {
      const { job, voided } = await saveJobWithVoid();

      expect(await readPrintedText(job, [voided])).toContain(expectedText);
    },
  );

  it('states the voided amount and the current total in its message', async () => {
    const { job, voided } = await saveJobWithVoid();

    const { message } = await createReportToSend(job, [voided]);

    expect(message.body).toContain(
      'Change order 1 (+$1,000.00) has been voided. The job total is now $10,700.00.',
    );
  });
});

describe('a copy that was signed on paper', () => {
  it('is labelled so', async () => {
    const { job, changeOrder } = await saveJobWithSentChangeOrder();
    await signOnPaper(job);

    expect(await readPrintedText(job, [changeOrder])).toContain(
      'Signed on paper by Dana Whitfield.',
    );
  });

  it('has no second total while nothing has changed', async () => {
    const { job, changeOrder } = await saveJobWithSentChangeOrder();
    await signOnPaper(job);

    expect(await readPrintedText(job, [changeOrder])).not.toContain('Current totals');
  });
});

describe('the void notice of a change order that was sent and not signed', () => {
  async function saveJobWithVoidedOffer() {
    const { job, changeOrder } = await saveJobWithSentChangeOrder();
    await repriceChangeOrder(job, changeOrder, 90_000);
    await job.store.dispatch(cancelChangeOrder(job.id, changeOrder.id, 'voided', 'Not needed'));
    return { job, changeOrder };
  }

  it.each([
    'The contractor has withdrawn this change',
    'Change order 1 ($500.00) was voided',
    'Current total $10,000.00',
  ])('prints "%s"', async (expectedText) => {
    const { job, changeOrder } = await saveJobWithVoidedOffer();

    expect(await readPrintedText(job, [changeOrder])).toContain(expectedText);
  });

  it('has no signature line', async () => {
    const { job, changeOrder } = await saveJobWithVoidedOffer();

    expect(await readPrintedText(job, [changeOrder])).not.toContain('By signing');
  });
});

it('names a void in the copy of a page that was signed before the void was known', async () => {
  const job = await saveFirstJob(createFakeServices());
  const voided = await job.addChangeOrder(buildFlatTerms(35_000));
  const authorized = await job.addChangeOrder();
  await sendChangeOrders(job, [voided, authorized]);
  await job.store.dispatch(cancelChangeOrder(job.id, voided.id, 'voided', 'Not needed'));
  await signOnPaper(job);

  expect(await readPrintedText(job, [authorized])).toContain('Change order 1 ($350.00) was voided');
});

describe('a request for approval', () => {
  it('states the total with the change orders that were sent earlier', async () => {
    const { job } = await saveJobWithSentChangeOrder();
    const changeOrder = await job.addChangeOrder(buildFlatTerms(70_000));

    expect(await readPrintedText(job, [changeOrder])).toContain(
      'Not included: change order 1 (+$500.00), sent earlier and not yet signed. If you approve everything, the total is $11,200.00.',
    );
  });

  it('names the price that it replaces', async () => {
    const { job, changeOrder } = await saveJobWithSentChangeOrder();
    await repriceChangeOrder(job, changeOrder, 90_000);

    expect(await readPrintedText(job, [changeOrder])).toContain(
      'Change order 1 replaces the version of Mar 1, 2027 ($500.00).',
    );
  });

  it('names both parties above the signature line', async () => {
    const { job, changeOrder } = await saveJobWithSentChangeOrder();

    expect(await readPrintedText(job, [changeOrder])).toContain(
      'Authorization Ridgeline Roofing · Dana Whitfield',
    );
  });
});

it("states an earlier request in the job's corrected currency", async () => {
  const { job } = await saveJobWithSentChangeOrder();
  await job.store.dispatch(updateJob(job.id, { currency: 'JPY' }));

  const changeOrder = await job.addChangeOrder(buildFlatTerms(700));

  expect(await readPrintedText(job, [changeOrder])).toContain('change order 1 (+¥500)');
});
