import { buildTerms } from '../../../test/builders/buildChangeOrder';
import { buildTextShape } from '../../../test/builders/buildMarkup';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { copyToNewPhone, mergeCopies, mergeIntoPhone } from '../../../test/scenarios/jobCopies';
import { type JobScenario, saveFirstJob } from '../../../test/scenarios/JobScenario';
import { markWorkComplete } from '../../features/certificates/certificateThunks';
import { cancelChangeOrder, editChangeOrder } from '../../features/changeOrders/changeOrderThunks';
import { saveReadingValidity } from '../../features/readings/readingThunks';
import { verifyQrText } from '../../features/verify/verifyQrText';
import { updateJob } from '../../store/jobThunks';
import { deletePhoto, saveCaption, saveMarkup } from '../../store/photoThunks';
import { sumAuthorizedMinor } from '../changeOrder/changeOrderCosts';
import type { ChangeOrderTerms } from '../changeOrder/changeOrderTerms';
import { listTwiceSignedChangeOrders } from '../changeOrder/twiceSignedChangeOrders';
import { listPhotoPairs } from '../photo/photoPair';
import { MS_PER_DAY } from '../time';
import { listReplacedTexts } from './replacedTexts';

const YEAR_MS = 365 * MS_PER_DAY;

function saveJobOnPhone() {
  return saveFirstJob(createFakeServices());
}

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

describe('job fields', () => {
  it('keeps edits to different fields', async () => {
    const left = await saveJobOnPhone();
    const right = await copyToNewPhone(left);
    await left.store.dispatch(updateJob(left.id, { title: 'Gutters' }));
    await right.store.dispatch(updateJob(left.id, { notes: 'Gate code 4411' }));

    expect((await mergeCopies(left, right)).job).toMatchObject({
      title: 'Gutters',
      notes: 'Gate code 4411',
    });
  });

  it('keeps the later of two edits to one field', async () => {
    const left = await saveJobOnPhone();
    const right = await copyToNewPhone(left, 1000);
    await left.store.dispatch(updateJob(left.id, { title: 'Roof' }));
    await right.store.dispatch(updateJob(left.id, { title: 'Gutters' }));

    expect((await mergeCopies(left, right)).job.title).toBe('Gutters');
  });

  it('keeps an edit that follows another on a phone whose clock is a year slow', async () => {
    const left = await saveJobOnPhone();
    await left.store.dispatch(updateJob(left.id, { title: 'Roof' }));
    const right = await copyToNewPhone(left, -YEAR_MS);
    await right.store.dispatch(updateJob(left.id, { title: 'Gutters' }));

    expect((await mergeCopies(left, right)).job.title).toBe('Gutters');
  });

  it('lists the text that it replaced', async () => {
    const left = await saveJobOnPhone();
    const right = await copyToNewPhone(left, 1000);
    await left.store.dispatch(updateJob(left.id, { title: 'Roof' }));
    await right.store.dispatch(updateJob(left.id, { title: 'Gutters' }));

    expect(
      listReplacedTexts(await left.loadRecord(), await mergeCopies(left, right)),
    ).toMatchObject([{ replacedText: 'Roof', currentText: 'Gutters' }]);
  });

  it('is certified when one copy has a certificate and the other was completed later', async () => {
    const left = await saveJobOnPhone();
    await left.addPhotoPair();
    const right = await copyToNewPhone(left, YEAR_MS);
    await left.issueCertificate();
    await right.store.dispatch(markWorkComplete(left.id, '2028-01-05'));

    expect((await mergeCopies(left, right)).job).toMatchObject({
      status: 'certified',
      completedOn: '2027-03-01',
    });
  });
});

describe('unsealed fields of a sealed entry', () => {
  it('keeps markup from one copy and a caption from the other', async () => {
    const left = await saveJobOnPhone();
    const photo = await left.addPhoto();
    const right = await copyToNewPhone(left, YEAR_MS);
    await left.store.dispatch(saveMarkup(left.id, photo.id, [buildTextShape('Rot')]));
    await right.store.dispatch(saveCaption(left.id, photo.id, 'North slope'));

    expect((await mergeCopies(left, right)).photos).toMatchObject([
      { caption: 'North slope', markup: [{ text: 'Rot' }] },
    ]);
  });

  it('lists the markup text that it replaced', async () => {
    const left = await saveJobOnPhone();
    const photo = await left.addPhoto();
    const right = await copyToNewPhone(left, YEAR_MS);
    await left.store.dispatch(saveMarkup(left.id, photo.id, [buildTextShape('Rot')]));
    await right.store.dispatch(saveMarkup(left.id, photo.id, [buildTextShape('Leak')]));

    expect(
      listReplacedTexts(await left.loadRecord(), await mergeCopies(left, right)),
    ).toMatchObject([{ replacedText: 'Rot', currentText: 'Leak' }]);
  });

  it('keeps a reading invalid that a slow phone marked', async () => {
    const left = await saveJobOnPhone();
    const reading = await left.addReading();
    const right = await copyToNewPhone(left, -YEAR_MS);
    await right.store.dispatch(saveReadingValidity(left.id, reading.id, true));

    expect((await mergeCopies(left, right)).readings).toMatchObject([{ isInvalid: true }]);
  });

  it('distinguishes two pairs that got one number', async () => {
    const left = await saveJobOnPhone();
    const right = await copyToNewPhone(left);
    await left.addPhotoPair();
    await right.addPhotoPair();

    expect(listPhotoPairs((await mergeCopies(left, right)).photos)).toMatchObject([
      { numberText: '1' },
      { numberText: '1-2' },
    ]);
  });
});

describe('a deleted photo', () => {
  it('stays deleted', async () => {
    const left = await saveJobOnPhone();
    const photo = await left.addPhoto();
    const right = await copyToNewPhone(left);
    await left.store.dispatch(deletePhoto(left.id, photo.id));

    expect((await mergeCopies(left, right)).photos).toEqual([]);
  });

  it('returns when the other copy has signed it', async () => {
    const left = await saveJobOnPhone();
    const photo = await left.addPhoto();
    const right = await copyToNewPhone(left);
    await left.store.dispatch(deletePhoto(left.id, photo.id));
    await right.addChangeOrder({}, [photo.id]);
    await right.signPendingChangeOrders();

    expect((await mergeCopies(left, right)).photos).toMatchObject([{ id: photo.id }]);
  });

  it('leaves a pending change order of the other copy', async () => {
    const left = await saveJobOnPhone();
    const photo = await left.addPhoto();
    const right = await copyToNewPhone(left);
    await left.store.dispatch(deletePhoto(left.id, photo.id));
    await right.addChangeOrder({}, [photo.id]);

    expect((await mergeCopies(left, right)).changeOrders).toMatchObject([{ photoIds: [] }]);
  });

  it('returns ahead of the After that a slow phone shot for it', async () => {
    const left = await saveJobOnPhone();
    const before = await left.addPhoto({ kind: 'before' });
    const right = await copyToNewPhone(left, -YEAR_MS);
    await left.store.dispatch(deletePhoto(left.id, before.id));
    const after = await right.addPhoto({ kind: 'after', pairId: before.stamp.pairId });

    expect((await mergeCopies(left, right)).photos).toMatchObject([
      { id: before.id },
      { id: after.id },
    ]);
  });
});

describe('one change order', () => {
  async function saveCopiesWithChangeOrder() {
    const left = await saveJobOnPhone();
    const { id } = await left.addChangeOrder();
    return { left, right: await copyToNewPhone(left, YEAR_MS), changeOrderId: id };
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
  const left = await saveJobOnPhone();
  const right = await copyToNewPhone(left);
  await left.addChangeOrder();
  await right.addChangeOrder();
  await mergeIntoPhone(right, left);

  expect((await left.addChangeOrder()).number).toBe(2);
});

it('verifies both certificates that share a version', async () => {
  const left = await saveJobOnPhone();
  await left.addPhotoPair();
  const right = await copyToNewPhone(left);
  const certificates = [await left.issueCertificate(), await right.issueCertificate()];
  await mergeIntoPhone(right, left);

  const verifications = await Promise.all(
    certificates.map(({ qrText }) => left.store.dispatch(verifyQrText(qrText))),
  );

  expect(verifications).toMatchObject([{ status: 'matched' }, { status: 'matched' }]);
});
