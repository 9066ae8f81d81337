import { omit, pick } from 'es-toolkit';

import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import { type JobScenario, saveJob } from '../../../test/scenarios/JobScenario';
import { launchStore, setUpStore } from '../../../test/scenarios/launchStore';
import { replaceSigningKey } from '../../../test/scenarios/replaceSigningKey';
import { replaceStoredFile } from '../../../test/scenarios/replaceStoredFile';
import { saveSealedJob } from '../../../test/scenarios/saveSealedJob';
import { generateKeyMaterial, importSigningKey } from '../../crypto/keys';
import { createSeal } from '../../crypto/seal';
import type { Certificate } from '../../domain/certificate';
import { type CertificateQr, type QrSummary, serializeQr } from '../../domain/certificateQr';
import { getById } from '../../domain/jobRecord';
import { getRecordPath } from '../../storage/paths';
import { createAppStore } from '../../store/createAppStore';
import { selectJobSummaries } from '../../store/jobListSlice';
import { updateJobRecord } from '../../store/jobRecordThunks';
import { selectKeyFingerprint } from '../../store/sessionSlice';
import { deleteJob, updateJob } from '../jobs/jobThunks';
import { launchApp } from '../launch/launchThunks';
import { verifyQrText } from './verifyQrText';

const OTHER_CERT_ID = '11111111-2222-4333-8444-555555555555';
const QR_EDITS: Partial<QrSummary>[] = [
  { totalMinor: 1 },
  { clientName: 'Lee Chen' },
  { currency: 'CAD' },
  { issuedAtUtc: '2020-01-01T00:00:00.000Z' },
  { payloadHash: '0'.repeat(64) },
  { certId: OTHER_CERT_ID },
  { certId: OTHER_CERT_ID, clientName: 'Another client' },
];

function editQr({ qrText }: Certificate, changes: Partial<CertificateQr>): CertificateQr {
  return { ...(JSON.parse(qrText) as CertificateQr), ...changes };
}

async function signWithOtherKey(certificate: Certificate, changes: Partial<QrSummary>) {
  const services = createFakeServices();
  const key = await importSigningKey(services, await generateKeyMaterial(services));
  const qr = editQr(certificate, { ...pick(key, ['publicKey', 'keyFingerprint']), ...changes });
  const { signature } = await createSeal(services, key, omit(qr, ['signature']));
  return serializeQr({ ...qr, signature });
}

async function corruptRevision(
  { fileSystem }: FakeServices,
  job: JobScenario,
  offsetFromNewest = 0,
) {
  const { revision } = getById(selectJobSummaries(job.store.getState()), job.id);
  await fileSystem.corruptFile(getRecordPath(job.id, revision - offsetFromNewest));
}

async function corruptAllRevisions(services: FakeServices, job: JobScenario) {
  await corruptRevision(services, job);
  await corruptRevision(services, job, 1);
}

describe('a certificate on this phone', () => {
  it('matches its QR', async () => {
    const { store, certificate } = await saveSealedJob();

    expect(await store.dispatch(verifyQrText(certificate.qrText))).toMatchObject({
      status: 'matched',
      certificate,
      isSuperseded: false,
      isRestored: false,
    });
  });

  it('still matches after the job is edited', async () => {
    const { store, job, certificate } = await saveSealedJob();
    await store.dispatch(updateJob(job.id, { clientName: 'Lee Chen' }));

    expect((await store.dispatch(verifyQrText(certificate.qrText))).status).toBe('matched');
  });

  it('is superseded by a later version', async () => {
    const { store, job, certificate } = await saveSealedJob();
    await job.issueCertificate();

    expect(await store.dispatch(verifyQrText(certificate.qrText))).toMatchObject({
      status: 'matched',
      isSuperseded: true,
    });
  });

  it('is restored when another key sealed it', async () => {
    const { job, certificate } = await saveSealedJob();
    const { store } = await replaceSigningKey(job);

    expect(await store.dispatch(verifyQrText(certificate.qrText))).toMatchObject({
      status: 'matched',
      isRestored: true,
    });
  });

  it('matches when scanned while a lost index is being rebuilt', async () => {
    const { services, certificate } = await saveSealedJob();
    services.keyValueStore.values.clear();
    const store = createAppStore(services);

    const [, verification] = await Promise.all([
      store.dispatch(launchApp()),
      store.dispatch(verifyQrText(certificate.qrText)),
    ]);

    expect(verification.status).toBe('matched');
  });

  it('is found without reading another job', async () => {
    const { services, store, certificate } = await saveSealedJob();
    const otherJob = await saveJob(services, store);
    const readFile = jest.spyOn(services.fileSystem, 'readFile');

    await store.dispatch(verifyQrText(certificate.qrText));

    expect(readFile).not.toHaveBeenCalledWith(expect.stringContaining(otherJob.id));
  });

  it('is reported as deleted after its job is deleted', async () => {
    const { store, job, certificate } = await saveSealedJob();
    await store.dispatch(deleteJob(job.id));

    expect((await store.dispatch(verifyQrText(certificate.qrText))).status).toBe('deleted');
  });
});

describe('a changed QR', () => {
  it.each(QR_EDITS)('is altered on a phone without keys after the edit %j', async (changes) => {
    const { certificate } = await saveSealedJob();
    const otherStore = await launchStore(createFakeServices());
    const text = serializeQr(editQr(certificate, changes));

    expect((await otherStore.dispatch(verifyQrText(text))).status).toBe('altered');
  });

  it.each([{}, ...QR_EDITS])('is altered when another key signs the edit %j', async (changes) => {
    const { store, certificate } = await saveSealedJob();
    const text = await signWithOtherKey(certificate, changes);

    expect(await store.dispatch(verifyQrText(text))).toEqual({
      status: 'altered',
      original: certificate,
    });
  });

  it("is altered when another key signs a new certificate under this phone's fingerprint", async () => {
    const { store, certificate } = await saveSealedJob();
    const text = await signWithOtherKey(certificate, {
      certId: OTHER_CERT_ID,
      payloadHash: '0'.repeat(64),
      keyFingerprint: certificate.payload.keyFingerprint,
    });

    expect((await store.dispatch(verifyQrText(text))).status).toBe('altered');
  });

  it.each([
    [{ signature: '' }, 'altered'],
    [{ formatVersion: 2 }, 'altered'],
    [{ formatVersion: 2, certId: OTHER_CERT_ID }, 'newerFormat'],
  ])('with %j is %s', async (changes, expectedStatus) => {
    const { store, certificate } = await saveSealedJob();
    const text = serializeQr(editQr(certificate, changes));

    expect((await store.dispatch(verifyQrText(text))).status).toBe(expectedStatus);
  });
});

describe("another phone's certificate", () => {
  it('is foreign before Setup', async () => {
    const { certificate } = await saveSealedJob();
    const store = await launchStore(createFakeServices());

    expect(await store.dispatch(verifyQrText(certificate.qrText))).toMatchObject({
      status: 'foreign',
      ownKeyFingerprint: null,
    });
  });

  it('is foreign after Setup', async () => {
    const { certificate } = await saveSealedJob();
    const store = await setUpStore(createFakeServices());

    expect(await store.dispatch(verifyQrText(certificate.qrText))).toMatchObject({
      status: 'foreign',
      ownKeyFingerprint: selectKeyFingerprint(store.getState()),
      hasUnreadableJobs: false,
    });
  });

  it('is foreign on a phone that has certified the same client', async () => {
    const { certificate } = await saveSealedJob();
    const { store } = await saveSealedJob();

    expect((await store.dispatch(verifyQrText(certificate.qrText))).status).toBe('foreign');
  });

  it('is flagged when an unreadable job could hold it', async () => {
    const { services, job, certificate } = await saveSealedJob();
    await corruptAllRevisions(services, job);
    services.keyValueStore.values.clear();
    const { store } = await replaceSigningKey(job);

    expect(await store.dispatch(verifyQrText(certificate.qrText))).toMatchObject({
      status: 'foreign',
      hasUnreadableJobs: true,
    });
  });
});

describe('a fault on this phone', () => {
  const CORRUPTIONS = [
    ['the newest revision', corruptRevision],
    ['every revision', corruptAllRevisions],
  ] as const;
  const PHOTO_NAMES = ['before', 'after', 'itemPhoto'] as const;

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
      services.keyValueStore.values.clear();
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
    services.keyValueStore.values.clear();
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
    await store.dispatch(updateJobRecord(job.id, (record) => ({ ...record, certificates })));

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
      'photoCorrupt',
    );
  });
});
