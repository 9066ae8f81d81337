import { buildTerms } from '../../../test/builders/buildChangeOrder';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { copyToNewPhone, mergeCopies, mergeIntoPhone } from '../../../test/scenarios/jobCopies';
import { type JobScenario, saveFirstJob } from '../../../test/scenarios/JobScenario';
import { cancelChangeOrder, editChangeOrder } from '../../features/changeOrders/changeOrderThunks';
import { sumAuthorizedMinor } from '../changeOrder/changeOrderCosts';
import type { ChangeOrderTerms } from '../changeOrder/changeOrderTerms';
import { listTwiceSignedChangeOrders } from '../changeOrder/twiceSignedChangeOrders';
import { MS_PER_DAY } from '../time';

function editTerms(
  { id, store }: JobScenario,
  changeOrderId: string,
  terms: Partial<ChangeOrderTerms>,
) {
  return store.dispatch(
    editChangeOrder(id, changeOrderId, { terms: buildTerms(terms), photoIds: [] }),
  );
}

function voidChangeOrder({ id, store }: JobScenario, changeOrderId: string) {
  return store.dispatch(cancelChangeOrder(id, changeOrderId, 'voided', 'Not needed'));
}

describe('one change order', () => {
  async function saveCopiesWithChangeOrder() {
    const left = await saveFirstJob(createFakeServices());
    const { id } = await left.addChangeOrder();
    return { left, right: await copyToNewPhone(left, 365 * MS_PER_DAY), changeOrderId: id };
  }

  it('has the total of the terms that win', async () => {
    const { left, right, changeOrderId } = await saveCopiesWithChangeOrder();
    await editTerms(left, changeOrderId, { laborHours: 9 });
    await editTerms(right, changeOrderId, { description: 'Replace the fascia' });

    expect((await mergeCopies(left, right)).changeOrders).toMatchObject([{ totalMinor: 20_750 }]);
  });

  it('keeps the signed terms over a later edit', async () => {
    const { left, right, changeOrderId } = await saveCopiesWithChangeOrder();
    await left.signPendingChangeOrders();
    await editTerms(right, changeOrderId, { laborHours: 9 });

    expect((await mergeCopies(left, right)).changeOrders).toMatchObject([
      { status: 'authorized', totalMinor: 20_750 },
    ]);
  });

  it('is voided when one copy with the same signature is', async () => {
    const { left, right, changeOrderId } = await saveCopiesWithChangeOrder();
    await right.signPendingChangeOrders();
    await mergeIntoPhone(right, left);
    await voidChangeOrder(left, changeOrderId);

    expect((await mergeCopies(left, right)).changeOrders).toMatchObject([{ status: 'voided' }]);
  });

  describe('signed separately on each phone', () => {
    async function mergeSeparateSignatures() {
      const { left, right } = await saveCopiesWithChangeOrder();
      await left.signPendingChangeOrders();
      await right.signPendingChangeOrders();
      return mergeCopies(left, right);
    }

    it('keeps both signatures', async () => {
      expect((await mergeSeparateSignatures()).signatures).toHaveLength(2);
    });

    it('counts once', async () => {
      expect(sumAuthorizedMinor((await mergeSeparateSignatures()).changeOrders)).toBe(20_750);
    });

    it('is listed as signed twice', async () => {
      expect(listTwiceSignedChangeOrders(await mergeSeparateSignatures())).toMatchObject([
        { number: 1 },
      ]);
    });
  });
});

it('numbers the next change order after two that share the highest number', async () => {
  const left = await saveFirstJob(createFakeServices());
  const right = await copyToNewPhone(left);
  await left.addChangeOrder();
  await right.addChangeOrder();
  await mergeIntoPhone(right, left);

  expect((await left.addChangeOrder()).number).toBe(2);
});
