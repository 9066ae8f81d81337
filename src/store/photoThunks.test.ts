import { buildTextShape } from '../../test/builders/buildMarkup';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { type JobScenario, saveFirstJob } from '../../test/scenarios/JobScenario';
import { getById } from '../domain/job/jobRecord';
import { listPhotoPairs } from '../domain/photo/photoPair';
import { cancelChangeOrder } from '../features/changeOrders/changeOrderThunks';
import { checkPhotoSeal, deletePhoto, saveCaption, saveMarkup } from './photoThunks';

async function saveJobWithPhoto() {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  return { services, job, photo: await job.addPhoto({ kind: 'unexpected' }) };
}

describe('checkPhotoSeal', () => {
  it('reports a stored photo as intact', async () => {
    const { job, photo } = await saveJobWithPhoto();

    expect(await job.store.dispatch(checkPhotoSeal(photo))).toBe('intact');
  });

  it('reports a photo with an edited caption as intact', async () => {
    const { job, photo } = await saveJobWithPhoto();
    await job.store.dispatch(saveCaption(job.id, photo.id, 'North slope'));
    const captionedPhoto = getById((await job.loadRecord()).photos, photo.id);

    expect(await job.store.dispatch(checkPhotoSeal(captionedPhoto))).toBe('intact');
  });

  it('reports an edited stamp as altered', async () => {
    const { job, photo } = await saveJobWithPhoto();
    const editedPhoto = { ...photo, stamp: { ...photo.stamp, lat: 0 } };

    expect(await job.store.dispatch(checkPhotoSeal(editedPhoto))).toBe('altered');
  });

  it("reports another photo's original as altered", async () => {
    const { job, photo } = await saveJobWithPhoto();
    const { filePath } = await job.addPhoto();

    expect(await job.store.dispatch(checkPhotoSeal({ ...photo, filePath }))).toBe('altered');
  });

  it('reports a corrupt original as unreadable', async () => {
    const { services, job, photo } = await saveJobWithPhoto();
    await services.fileSystem.corruptFile(photo.filePath);

    expect(await job.store.dispatch(checkPhotoSeal(photo))).toBe('unreadable');
  });
});

describe('deletePhoto', () => {
  it("deletes the photo's files", async () => {
    const { services, job, photo } = await saveJobWithPhoto();

    await job.store.dispatch(deletePhoto(job.id, photo.id));

    expect(services.fileSystem.listUris('file:///documents/files/')).toEqual([]);
  });

  it('removes the photo from an unsigned change order', async () => {
    const { job, photo } = await saveJobWithPhoto();
    const otherPhoto = await job.addPhoto({ kind: 'unexpected' });
    await job.addChangeOrder({}, [photo.id, otherPhoto.id]);

    await job.store.dispatch(deletePhoto(job.id, photo.id));

    expect((await job.loadRecord()).changeOrders).toMatchObject([{ photoIds: [otherPhoto.id] }]);
  });

  it('rejects a photo of a signed change order, even a voided one', async () => {
    const { job, photo } = await saveJobWithPhoto();
    const changeOrder = await job.addChangeOrder({}, [photo.id]);
    await job.signPendingChangeOrders();
    await job.store.dispatch(cancelChangeOrder(job.id, changeOrder.id, 'voided', 'Not needed'));

    await expect(job.store.dispatch(deletePhoto(job.id, photo.id))).rejects.toMatchObject({
      userMessage: 'The client signed or received change order 1, so its photos stay on record.',
    });
  });

  it.each(['before', 'after'] as const)("rejects a certificate's %s photo", async (kind) => {
    const job = await saveFirstJob(createFakeServices());
    const pair = await job.addPhotoPair();
    await job.issueCertificate();

    await expect(job.store.dispatch(deletePhoto(job.id, pair[kind].id))).rejects.toMatchObject({
      userMessage: 'The photos on version 1 of the signed certificate stay on record.',
    });
  });

  it('rejects a Before photo that has an After photo', async () => {
    const job = await saveFirstJob(createFakeServices());
    const { before } = await job.addPhotoPair();

    await expect(job.store.dispatch(deletePhoto(job.id, before.id))).rejects.toMatchObject({
      userMessage: 'An After photo needs its Before. Delete every After photo of the pair first.',
    });
  });

  it('deletes a Before photo when only another pair has an After photo', async () => {
    const job = await saveFirstJob(createFakeServices());
    const { before, after } = await job.addPhotoPair();
    const unpairedBefore = await job.addPhoto({ kind: 'before' });

    await job.store.dispatch(deletePhoto(job.id, unpairedBefore.id));

    expect((await job.loadRecord()).photos).toEqual([before, after]);
  });

  it('restores the earlier After photo when a reshoot is deleted', async () => {
    const job = await saveFirstJob(createFakeServices());
    const { pairId, after } = await job.addPhotoPair();
    const reshoot = await job.addPhoto({ kind: 'after', pairId });

    await job.store.dispatch(deletePhoto(job.id, reshoot.id));

    expect(listPhotoPairs((await job.loadRecord()).photos)).toMatchObject([{ after }]);
  });
});

describe('saveMarkup', () => {
  async function listSignedPhotos(job: JobScenario) {
    const { signedContents } = await job.loadRecord();
    return Object.values(signedContents)
      .filter((content) => content.type === 'changeOrder')
      .flatMap(({ photos }) => photos);
  }

  it('leaves signed content with the markup that the signer saw', async () => {
    const { job, photo } = await saveJobWithPhoto();
    await job.store.dispatch(saveMarkup(job.id, photo.id, [buildTextShape('Signed')]));
    await job.addChangeOrder({}, [photo.id]);
    await job.signPendingChangeOrders();

    await job.store.dispatch(saveMarkup(job.id, photo.id, [buildTextShape('Later')]));

    expect(await listSignedPhotos(job)).toMatchObject([{ markup: [{ text: 'Signed' }] }]);
  });

  it('omits cleared markup from signed content', async () => {
    const { job, photo } = await saveJobWithPhoto();
    await job.store.dispatch(saveMarkup(job.id, photo.id, []));
    await job.addChangeOrder({}, [photo.id]);

    await job.signPendingChangeOrders();

    expect((await listSignedPhotos(job)).map(Object.keys)).toEqual([
      ['stamp', 'sealHash', 'caption'],
    ]);
  });
});
