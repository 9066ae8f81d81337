import { buildTextShape } from '../../../test/builders/buildMarkup';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { copyToNewPhone, mergeCopies, mergeIntoPhone } from '../../../test/scenarios/jobCopies';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { markWorkComplete } from '../../features/certificates/certificateThunks';
import { saveReadingValidity } from '../../features/readings/readingThunks';
import { verifyQrText } from '../../features/verify/verifyQrText';
import { updateJob } from '../../store/jobThunks';
import { deletePhoto, saveCaption, saveMarkup } from '../../store/photoThunks';
import { listPhotoPairs } from '../photo/photoPair';
import { MS_PER_DAY } from '../time';
import { listReplacedTexts } from './replacedTexts';

const YEAR_MS = 365 * MS_PER_DAY;

describe('job fields', () => {
  it('keeps edits to different fields', async () => {
    const left = await saveFirstJob(createFakeServices());
    const right = await copyToNewPhone(left);
    await left.store.dispatch(updateJob(left.id, { title: 'Gutters' }));
    await right.store.dispatch(updateJob(left.id, { notes: 'Gate code 4411' }));

    expect((await mergeCopies(left, right)).job).toMatchObject({
      title: 'Gutters',
      notes: 'Gate code 4411',
    });
  });

  it('keeps the later of two edits to one field', async () => {
    const left = await saveFirstJob(createFakeServices());
    const right = await copyToNewPhone(left, 1000);
    await left.store.dispatch(updateJob(left.id, { title: 'Roof' }));
    await right.store.dispatch(updateJob(left.id, { title: 'Gutters' }));

    expect((await mergeCopies(left, right)).job.title).toBe('Gutters');
  });

  it('keeps an edit that follows another on a phone whose clock is a year slow', async () => {
    const left = await saveFirstJob(createFakeServices());
    await left.store.dispatch(updateJob(left.id, { title: 'Roof' }));
    const right = await copyToNewPhone(left, -YEAR_MS);
    await right.store.dispatch(updateJob(left.id, { title: 'Gutters' }));

    expect((await mergeCopies(left, right)).job.title).toBe('Gutters');
  });

  it('lists the text that it replaced', async () => {
    const left = await saveFirstJob(createFakeServices());
    const right = await copyToNewPhone(left, 1000);
    await left.store.dispatch(updateJob(left.id, { title: 'Roof' }));
    await right.store.dispatch(updateJob(left.id, { title: 'Gutters' }));

    expect(
      listReplacedTexts(await left.loadRecord(), await mergeCopies(left, right)),
    ).toMatchObject([{ replacedText: 'Roof', currentText: 'Gutters' }]);
  });

  it('is certified when one copy has a certificate and the other was completed later', async () => {
    const left = await saveFirstJob(createFakeServices());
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
    const left = await saveFirstJob(createFakeServices());
    const photo = await left.addPhoto();
    const right = await copyToNewPhone(left, YEAR_MS);
    await left.store.dispatch(saveMarkup(left.id, photo.id, [buildTextShape('Rot')]));
    await right.store.dispatch(saveCaption(left.id, photo.id, 'North slope'));

    expect((await mergeCopies(left, right)).photos).toMatchObject([
      { caption: 'North slope', markup: [{ text: 'Rot' }] },
    ]);
  });

  it('lists the markup text that it replaced', async () => {
    const left = await saveFirstJob(createFakeServices());
    const photo = await left.addPhoto();
    const right = await copyToNewPhone(left, YEAR_MS);
    await left.store.dispatch(saveMarkup(left.id, photo.id, [buildTextShape('Rot')]));
    await right.store.dispatch(saveMarkup(left.id, photo.id, [buildTextShape('Leak')]));

    expect(
      listReplacedTexts(await left.loadRecord(), await mergeCopies(left, right)),
    ).toMatchObject([{ replacedText: 'Rot', currentText: 'Leak' }]);
  });

  it('keeps a reading invalid that a slow phone marked', async () => {
    const left = await saveFirstJob(createFakeServices());
    const reading = await left.addReading();
    const right = await copyToNewPhone(left, -YEAR_MS);
    await right.store.dispatch(saveReadingValidity(left.id, reading.id, true));

    expect((await mergeCopies(left, right)).readings).toMatchObject([{ isInvalid: true }]);
  });

  it('distinguishes two pairs that got one number', async () => {
    const left = await saveFirstJob(createFakeServices());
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
    const left = await saveFirstJob(createFakeServices());
    const photo = await left.addPhoto();
    const right = await copyToNewPhone(left);
    await left.store.dispatch(deletePhoto(left.id, photo.id));

    expect((await mergeCopies(left, right)).photos).toEqual([]);
  });

  it('returns when the other copy has signed it', async () => {
    const left = await saveFirstJob(createFakeServices());
    const photo = await left.addPhoto();
    const right = await copyToNewPhone(left);
    await left.store.dispatch(deletePhoto(left.id, photo.id));
    await right.addChangeOrder({}, [photo.id]);
    await right.signPendingChangeOrders();

    expect((await mergeCopies(left, right)).photos).toMatchObject([{ id: photo.id }]);
  });

  it('leaves a pending change order of the other copy', async () => {
    const left = await saveFirstJob(createFakeServices());
    const photo = await left.addPhoto();
    const right = await copyToNewPhone(left);
    await left.store.dispatch(deletePhoto(left.id, photo.id));
    await right.addChangeOrder({}, [photo.id]);

    expect((await mergeCopies(left, right)).changeOrders).toMatchObject([{ photoIds: [] }]);
  });

  it('returns ahead of the After that a slow phone shot for it', async () => {
    const left = await saveFirstJob(createFakeServices());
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

it('verifies both certificates that share a version', async () => {
  const left = await saveFirstJob(createFakeServices());
  await left.addPhotoPair();
  const right = await copyToNewPhone(left);
  const certificates = [await left.issueCertificate(), await right.issueCertificate()];
  await mergeIntoPhone(right, left);

  const verifications = await Promise.all(
    certificates.map(({ qrText }) => left.store.dispatch(verifyQrText(qrText))),
  );

  expect(verifications).toMatchObject([{ status: 'matched' }, { status: 'matched' }]);
});
