import { buildSignatureInput } from '../../../test/builders/buildSignature';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeJpeg } from '../../../test/fakes/fakeJpeg';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { readStoredRecord } from '../../../test/scenarios/readStoredRecord';
import { hashBytes } from '../../crypto/hash';
import { buildCertificateContent } from '../../domain/certificate/certificateContent';
import { writeEncryptedFile } from '../../storage/encryptedFiles';
import { updateJob } from '../../store/jobThunks';
import { selectKeyFingerprint, selectProfile } from '../../store/sessionSlice';
import { readIssuedPdf, reopenJob } from './certificateThunks';
import { issueCertificate } from './issueCertificate';

/** Saves a job with a pair and one authorized change order, and signs its certificate content. */
async function prepareIssue() {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  const { pairId, before, after } = await job.addPhotoPair();
  const changeOrderPhoto = await job.addPhoto({ kind: 'unexpected' });
  await job.addChangeOrder({}, [changeOrderPhoto.id]);
  await job.signPendingChangeOrders();
  const { store } = job;
  const content = buildCertificateContent(
    await job.loadRecord(),
    {
      pair: { id: pairId, before, after, numberText: '1', earlierAfters: [] },
      texts: { workSummary: '', warranty: '', outstandingItems: '' },
      completedOn: '2027-02-26',
    },
    selectProfile(store.getState()),
    selectKeyFingerprint(store.getState()),
  );
  const signed = {
    content,
    contractorSignature: buildSignatureInput({ role: 'contractor' }),
    clientSignature: buildSignatureInput({ role: 'client' }),
  };
  return { services, store, job, signed, before, after, changeOrderPhoto };
}

it('certifies an open job with the signed completion date', async () => {
  const { services, store, job, signed } = await prepareIssue();

  await store.dispatch(issueCertificate(signed));

  expect((await readStoredRecord(services, job.id)).job).toMatchObject({
    status: 'certified',
    completedOn: '2027-02-26',
  });
});

it('stores the PDF under its hash', async () => {
  const { services, store, signed } = await prepareIssue();

  const { pdf } = await store.dispatch(issueCertificate(signed));

  expect(await hashBytes(services, await store.dispatch(readIssuedPdf(pdf)))).toBe(pdf.pdfHash);
});

it('makes reopening the job impossible', async () => {
  const { store, job, signed } = await prepareIssue();

  await store.dispatch(issueCertificate(signed));

  await expect(store.dispatch(reopenJob(job.id))).rejects.toThrow('has status certified');
});

it.each([
  { field: 'contractorSignature', role: 'client' },
  { field: 'clientSignature', role: 'contractor' },
] as const)('refuses a $field whose role is $role', async ({ field, role }) => {
  const { store, signed } = await prepareIssue();

  const issue = store.dispatch(
    issueCertificate({ ...signed, [field]: buildSignatureInput({ role }) }),
  );

  await expect(issue).rejects.toThrow('role must be');
});

it('refuses content whose total differs from the record', async () => {
  const { store, signed } = await prepareIssue();
  const content = { ...signed.content, totalMinor: 1 };

  await expect(store.dispatch(issueCertificate({ ...signed, content }))).rejects.toThrow(
    'content differs',
  );
});

it('refuses a version that is already issued', async () => {
  const { store, signed } = await prepareIssue();
  await store.dispatch(issueCertificate(signed));

  await expect(store.dispatch(issueCertificate(signed))).rejects.toThrow('content differs');
});

it('refuses content when the job changes during printing', async () => {
  const { services, store, job, signed } = await prepareIssue();
  services.printer.printPdf.mockImplementationOnce(async () => {
    await store.dispatch(updateJob(job.id, { clientName: 'Dana Reyes' }));
    return new Uint8Array(1000);
  });

  await expect(store.dispatch(issueCertificate(signed))).rejects.toThrow('content differs');
});

it('refuses a pair whose original was replaced', async () => {
  const { store, signed, after } = await prepareIssue();
  await store.dispatch((_dispatch, _getState, { storage }) =>
    writeEncryptedFile(storage.unlocked, { path: after.filePath, bytes: createFakeJpeg() }),
  );

  await expect(store.dispatch(issueCertificate(signed))).rejects.toMatchObject({
    userMessage: expect.stringContaining('The original After photo no longer matches its seal.'),
  });
});

it('refuses a pair whose original is unreadable', async () => {
  const { services, store, signed, before } = await prepareIssue();
  await services.fileSystem.corruptFile(before.filePath);

  await expect(store.dispatch(issueCertificate(signed))).rejects.toMatchObject({
    userMessage: expect.stringContaining('The original Before photo could not be read.'),
  });
});

it('names the change order whose original is unreadable', async () => {
  const { services, store, signed, changeOrderPhoto } = await prepareIssue();
  await services.fileSystem.corruptFile(changeOrderPhoto.filePath);

  await expect(store.dispatch(issueCertificate(signed))).rejects.toMatchObject({
    userMessage: expect.stringContaining('The photo of change order 1 could not be read.'),
  });
});
