import { createFakeJpeg } from '../../../../test/fakes/fakeJpeg';
import {
  saveJobWithSigningCopy,
  signCopyOf,
} from '../../../../test/scenarios/saveJobWithSigningCopy';
import type { PaperSignatureValues } from '../../../common/attachment/sealAttachments';
import { hasChangedSinceIssue } from '../../../domain/certificate/certificateChanges';
import { calculateFinalPriceMinor } from '../../../domain/certificate/certificateTotals';
import { listSigningCopies } from '../../../domain/certificate/signingCopies';
import { mergeJobRecords } from '../../../domain/job/mergeJobRecords';
import { jobRecordSchema } from '../../../storage/backup/schemas/jobRecordSchema';
import { selectJobSummaries } from '../../../store/jobListSlice';
import { updateJob } from '../../../store/jobThunks';
import { deletePhotos } from '../../../store/photoThunks';
import { verifyQrText } from '../../verify/verifyQrText';
import { cancelSigningCopy, issueSignedCopy } from './paperThunks';

function buildPaperValues(): PaperSignatureValues {
  const page = { id: 'page', mimeType: 'image/jpeg', bytes: createFakeJpeg() } as const;
  return { signerName: 'Dana Whitfield', signedOn: '2027-03-05', pages: [page] };
}

it('leaves the job open while the copy waits', async () => {
  const { job } = await saveJobWithSigningCopy();

  expect((await job.loadRecord()).job.status).toBe('open');
});

it('issues a certificate that verifies', async () => {
  const { job, signingCopy } = await saveJobWithSigningCopy();

  const { qrText } = await job.store.dispatch(issueSignedCopy(signingCopy, buildPaperValues()));

  expect((await job.store.dispatch(verifyQrText(qrText))).status).toBe('matched');
});

it("stores the contractor's signature once", async () => {
  const { job, signingCopy } = await saveJobWithSigningCopy();

  await job.store.dispatch(issueSignedCopy(signingCopy, buildPaperValues()));

  expect((await job.loadRecord()).signatures).toMatchObject([
    { payload: { role: 'contractor' } },
    { payload: { role: 'client', method: 'paper' } },
  ]);
});

it('issues the sent total, as changed since issue, after a later change order', async () => {
  const { job, signingCopy } = await saveJobWithSigningCopy();
  await job.addChangeOrder();
  await job.signPendingChangeOrders();

  const { payload } = await job.store.dispatch(issueSignedCopy(signingCopy, buildPaperValues()));

  expect(calculateFinalPriceMinor(payload.content)).toBe(480_000);
  expect(hasChangedSinceIssue(await job.loadRecord())).toBe(true);
});

it('refuses to issue one copy twice', async () => {
  const { job, signingCopy } = await saveJobWithSigningCopy();
  await job.store.dispatch(issueSignedCopy(signingCopy, buildPaperValues()));

  await expect(
    job.store.dispatch(issueSignedCopy(signingCopy, buildPaperValues())),
  ).rejects.toThrow('content differs');
});

it('keeps an earlier copy beside a corrected one', async () => {
  const { job, signingCopy } = await saveJobWithSigningCopy();
  await job.store.dispatch(updateJob(job.id, { address: '418 Alder Lane' }));

  const correctedCopy = await signCopyOf(job);

  expect(listSigningCopies(await job.loadRecord())).toEqual([signingCopy, correctedCopy]);
});

it('lists no copy once the client has signed on the phone instead', async () => {
  const { job } = await saveJobWithSigningCopy();

  await job.issueCertificate();

  expect(listSigningCopies(await job.loadRecord())).toEqual([]);
});

it('stores a waiting copy in a record that a backup accepts', async () => {
  const { job } = await saveJobWithSigningCopy();

  expect(jobRecordSchema.isValidSync(await job.loadRecord(), { strict: true })).toBe(true);
});

it('makes Verify report a damaged signed page as a fault of the phone', async () => {
  const { services, job, signingCopy } = await saveJobWithSigningCopy();
  const { qrText } = await job.store.dispatch(issueSignedCopy(signingCopy, buildPaperValues()));
  const { attachments } = await job.loadRecord();
  await services.fileSystem.corruptFile(String(attachments[0]?.filePath));

  expect(await job.store.dispatch(verifyQrText(qrText))).toHaveProperty(
    'reason',
    'signedPageInvalid',
  );
});

it('refuses to delete a photo of a waiting copy', async () => {
  const { job, pair } = await saveJobWithSigningCopy();

  await expect(job.store.dispatch(deletePhotos(job.id, [pair.after.id]))).rejects.toThrow(
    'referenced',
  );
});

describe('a cancelled copy', () => {
  it('is no longer listed', async () => {
    const { job, signingCopy } = await saveJobWithSigningCopy();

    const record = await job.store.dispatch(cancelSigningCopy(signingCopy));

    expect(listSigningCopies(record)).toEqual([]);
  });

  it('stays cancelled after a merge with an earlier record', async () => {
    const { job, signingCopy } = await saveJobWithSigningCopy();
    const earlierRecord = await job.loadRecord();

    const record = await job.store.dispatch(cancelSigningCopy(signingCopy));

    expect(listSigningCopies(mergeJobRecords(earlierRecord, record))).toEqual([]);
  });

  it('is listed again when the contractor signs the same content', async () => {
    const { job, signingCopy } = await saveJobWithSigningCopy();
    await job.store.dispatch(cancelSigningCopy(signingCopy));

    const newCopy = await signCopyOf(job);

    expect(listSigningCopies(await job.loadRecord())).toEqual([newCopy]);
  });
});

it('counts the waiting copy as a pending signature in the job list', async () => {
  const { job } = await saveJobWithSigningCopy();

  expect(selectJobSummaries(job.store.getState())).toMatchObject([{ pendingCount: 1 }]);
});
