import { corruptAllRevisions, corruptRevision } from '../../../test/scenarios/corruptRevisions';
import { deleteJobIndex } from '../../../test/scenarios/deleteJobIndex';
import { editQr } from '../../../test/scenarios/editedQrs';
import { getUnlockedStorage, launchStore } from '../../../test/scenarios/launchStore';
import { replaceStoredFile } from '../../../test/scenarios/replaceStoredFile';
import { saveSealedJob } from '../../../test/scenarios/saveSealedJob';
import { serializeQr } from '../../domain/certificate/certificateQr';
import { verifyQrText } from './verifyQrText';

describe('a fault on this phone', () => {
  const CORRUPTIONS = [
    ['the newest revision', corruptRevision],
    ['every revision', corruptAllRevisions],
  ] as const;
  const PHOTO_NAMES = ['before', 'after', 'changeOrderPhoto'] as const;

  it.each(CORRUPTIONS)('is reported when %s is unreadable', async (_description, corruptRecord) => {
    const { services, store, job, certificate } = await saveSealedJob();
    await corruptRecord(services, job);

    expect(await store.dispatch(verifyQrText(certificate.qrText))).toHaveProperty(
      'reason',
      'recordUnreadable',
    );
  });

  it.each(CORRUPTIONS)(
    'is reported when the index is lost and %s is unreadable',
    async (_description, corruptRecord) => {
      const { services, job, certificate } = await saveSealedJob();
      await corruptRecord(services, job);
      await deleteJobIndex(services);
      const store = await launchStore(services);

      expect(await store.dispatch(verifyQrText(certificate.qrText))).toHaveProperty(
        'reason',
        'indexIncomplete',
      );
    },
  );

  it('is reported when the revision that supersedes the certificate is unreadable', async () => {
    const { services, store, job, certificate } = await saveSealedJob();
    await job.issueCertificate();
    await corruptRevision(services, job);

    expect(await store.dispatch(verifyQrText(certificate.qrText))).toHaveProperty(
      'reason',
      'recordUnreadable',
    );
  });

  it('is reported when the repair of a lost index has failed', async () => {
    const { services, certificate } = await saveSealedJob();
    await deleteJobIndex(services);
    const listDirectory = jest.spyOn(services.fileSystem, 'listDirectory');
    listDirectory.mockRejectedValue(new Error('EIO'));
    const store = await launchStore(services);
    listDirectory.mockRestore();

    expect(await store.dispatch(verifyQrText(certificate.qrText))).toHaveProperty(
      'reason',
      'indexIncomplete',
    );
  });

  it('is reported when the stored QR is the one that was edited', async () => {
    const { store, job, certificate } = await saveSealedJob();
    const certificates = [
      { ...certificate, qrText: serializeQr(editQr(certificate, { totalMinor: 1 })) },
    ];
    const { jobs } = getUnlockedStorage(store);
    const storedJob = await jobs.readJob(job.id);
    await jobs.saveJob({ record: { ...storedJob.record, certificates } }, storedJob);

    expect(await store.dispatch(verifyQrText(certificate.qrText))).toHaveProperty(
      'reason',
      'recordCorrupt',
    );
  });

  it.each(PHOTO_NAMES)('is reported when the original of %s is unreadable', async (photoName) => {
    const { services, store, photos, certificate } = await saveSealedJob();
    await services.fileSystem.corruptFile(photos[photoName].filePath);

    expect(await store.dispatch(verifyQrText(certificate.qrText))).toHaveProperty(
      'reason',
      'photoUnreadable',
    );
  });

  it.each(PHOTO_NAMES)('is reported when the original of %s was replaced', async (photoName) => {
    const { store, photos, certificate } = await saveSealedJob();
    await store.dispatch(replaceStoredFile(photos[photoName].filePath));

    expect(await store.dispatch(verifyQrText(certificate.qrText))).toHaveProperty(
      'reason',
      'photoAltered',
    );
  });
});
