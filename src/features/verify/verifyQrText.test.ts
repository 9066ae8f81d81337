import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { corruptAllRevisions } from '../../../test/scenarios/corruptRevisions';
import { deleteJobIndex } from '../../../test/scenarios/deleteJobIndex';
import { editQr, signWithOtherKey } from '../../../test/scenarios/editedQrs';
import { saveFirstJob, saveJob } from '../../../test/scenarios/JobScenario';
import { launchStore, setUpStore } from '../../../test/scenarios/launchStore';
import { replaceSigningKey } from '../../../test/scenarios/replaceSigningKey';
import { saveJobWithSharedVersion } from '../../../test/scenarios/saveJobWithSharedVersion';
import { saveSealedJob } from '../../../test/scenarios/saveSealedJob';
import { type QrSummary, serializeQr } from '../../domain/certificate/certificateQr';
import { createAppStore } from '../../store/createAppStore';
import { deleteJob, updateJob } from '../../store/jobThunks';
import { launchApp } from '../../store/launchThunks';
import { selectKeyFingerprint } from '../../store/sessionSlice';
import { verifyQrText } from './verifyQrText';

const OTHER_CERT_ID = '11111111-2222-4333-8444-555555555555';
const QR_EDITS: Partial<QrSummary>[] = [
  { totalMinor: 1 },
  { clientName: 'Lee Chen' },
  { currency: 'CAD' },
  { issuedOn: '2020-01-01' },
  { businessName: 'Summit Roofing' },
  { payloadHash: '0'.repeat(64) },
  { certId: OTHER_CERT_ID },
  { certId: OTHER_CERT_ID, clientName: 'Another client' },
];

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
    await deleteJobIndex(services);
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
    [{ formatVersion: 3 }, 'altered'],
    [{ formatVersion: 3, certId: OTHER_CERT_ID }, 'newerFormat'],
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
    await deleteJobIndex(services);
    const { store } = await replaceSigningKey(job);

    expect(await store.dispatch(verifyQrText(certificate.qrText))).toMatchObject({
      status: 'foreign',
      hasUnreadableJobs: true,
    });
  });
});

it('matches a work sign-off that has no photo', async () => {
  const job = await saveFirstJob(createFakeServices());
  const { qrText } = await job.issueCertificate();

  expect((await job.store.dispatch(verifyQrText(qrText))).status).toBe('matched');
});

it.each([0, 1] as const)(
  'matches certificate %i of two with one version, as not superseded',
  async (index) => {
    const { job, certificates } = await saveJobWithSharedVersion();

    expect(await job.store.dispatch(verifyQrText(certificates[index].qrText))).toMatchObject({
      status: 'matched',
      isSuperseded: false,
    });
  },
);
