import { noop } from 'es-toolkit';
import { deleteDeliveries, recordDelivery } from '../../src/common/sharing/recordDelivery';
import { rememberSigner } from '../../src/common/signaturePad/signerThunks';
import { saveSignatureDraft } from '../../src/features/certificates/builder/signatureDraft';
import {
  cancelSigningCopy,
  issueSignedCopy,
} from '../../src/features/certificates/paper/paperThunks';
import {
  deleteApprovalNote,
  saveApprovalNotes,
} from '../../src/features/changeOrders/remote/remoteApprovalThunks';
import {
  loadSuggestions,
  saveSuggestionRemoval,
} from '../../src/features/changeOrders/suggestions/suggestionThunks';
import { deletePayment, recordPayment } from '../../src/features/payments/paymentThunks';
import { saveReadingValidity } from '../../src/features/readings/readingThunks';
import { writeAlignment } from '../../src/storage/alignments';
import { readSuggestionIndex } from '../../src/storage/suggestions';
import { importPhotos } from '../../src/store/importThunks';
import { deleteJob } from '../../src/store/jobThunks';
import { deleteAllData } from '../../src/store/launchThunks';
import { deletePhoto, saveCurrentAfter, saveMarkup } from '../../src/store/photoThunks';
import { updateSettings } from '../../src/store/settingsThunks';
import { buildTextShape } from '../builders/buildMarkup';
import { buildPayment } from '../builders/buildPayment';
import { buildSignatureInput } from '../builders/buildSignature';
import type { FakeServices } from '../fakes/createFakeServices';
import { MARKER, PDF_HEADER } from '../leaks/findPlaintext';
import { saveFirstJob, saveJob } from '../scenarios/JobScenario';
import { getUnlockedStorage } from '../scenarios/launchStore';
import {
  buildImageFile,
  createReportToSend,
  PHONE_APPROVAL,
  sendChangeOrders,
  signOnPaper,
} from '../scenarios/remoteApprovals';
import { signCopyOf } from '../scenarios/saveJobWithSigningCopy';

const CONTRACTOR_SIGNATURE = buildSignatureInput({ role: 'contractor', signerName: MARKER });

/** Stores a job on which each of `JOB_WRITES` can run, beside another job. */
export async function saveWritableJob(services: FakeServices) {
  const job = await saveFirstJob(services, { clientName: MARKER });
  const reading = await job.addReading();
  const { before, after } = await job.addPhotoPair();
  const photo = await job.addPhoto();
  const changeOrder = await job.addChangeOrder({ description: MARKER });
  const { subjects = [] } = await createReportToSend(job, [changeOrder]);
  const deliveryIds = await job.store.dispatch(
    recordDelivery(job.id, subjects, { route: 'text', isConfirmed: false }),
  );
  await job.store.dispatch(saveApprovalNotes(job.id, [changeOrder.id], PHONE_APPROVAL));
  const payment = await job.store.dispatch(recordPayment(job.id, buildPayment()));
  const signingCopy = await signCopyOf(job);
  await job.store.dispatch(loadSuggestions('USD', noop));
  const otherJob = await saveJob(services, job.store, { clientName: 'Other client' });
  await otherJob.addChangeOrder({ description: `${MARKER} not indexed` });
  return {
    services,
    job,
    reading,
    before,
    after,
    photo,
    changeOrder,
    deliveryIds,
    payment,
    signingCopy,
  };
}

export type JobWrite = (context: Awaited<ReturnType<typeof saveWritableJob>>) => Promise<unknown>;

const PHOTO_WRITES: Record<string, JobWrite> = {
  'keeping a photo': ({ job }) => job.addPhoto(),
  'importing a photo': async ({ job, services }) => {
    services.photoLibrary.selectFiles([{ fileName: `${MARKER}.heic` }]);
    const target = { jobId: job.id, kind: 'progress' } as const;
    const { failures } = await job.store.dispatch(importPhotos(target, 1));
    if (failures.length > 0) throw new Error('importPhotos reported a failure');
  },
  'deleting a photo': ({ job, photo }) => job.store.dispatch(deletePhoto(job.id, photo.id)),
  'saving markup': ({ job, after }) =>
    job.store.dispatch(saveMarkup(job.id, after.id, [buildTextShape(MARKER)])),
  'choosing an After': ({ job, after }) => job.store.dispatch(saveCurrentAfter(job.id, after.id)),
  'caching an alignment': ({ job, before, after }) =>
    writeAlignment(
      getUnlockedStorage(job.store),
      { jobId: job.id, beforeId: before.id, afterId: after.id },
      null,
    ),
};

const APPROVAL_WRITES: Record<string, JobWrite> = {
  signing: ({ job }) => job.signPendingChangeOrders({ signerName: MARKER }),
  'recording a delivery': ({ job, changeOrder }) => sendChangeOrders(job, [changeOrder]),
  'deleting a delivery': ({ job, deliveryIds }) =>
    job.store.dispatch(deleteDeliveries(job.id, deliveryIds)),
  'attaching signed pages': ({ job, services }) => {
    const bytes = services.codecs.convertToBytes(PDF_HEADER, 'utf8');
    const pdfFile = {
      id: services.crypto.randomUUID(),
      mimeType: 'application/pdf',
      bytes,
    } as const;
    return signOnPaper(job, { pages: [buildImageFile(), pdfFile] });
  },
  'noting an approval with a screenshot': ({ job, changeOrder }) =>
    job.store.dispatch(
      saveApprovalNotes(job.id, [changeOrder.id], { ...PHONE_APPROVAL, approverName: MARKER }, [
        buildImageFile(),
      ]),
    ),
  'deleting an approval note': ({ job, changeOrder }) =>
    job.store.dispatch(deleteApprovalNote(job.id, changeOrder.id)),
};

const CERTIFICATE_WRITES: Record<string, JobWrite> = {
  issuing: ({ job }) => job.issueCertificate({ warranty: MARKER }),
  'saving a signing copy': ({ job }) => signCopyOf(job),
  'cancelling a signing copy': ({ job, signingCopy }) =>
    job.store.dispatch(cancelSigningCopy(signingCopy)),
  'issuing a signed copy': ({ job, signingCopy }) =>
    job.store.dispatch(
      issueSignedCopy(signingCopy, {
        signerName: MARKER,
        signedOn: '2027-03-01',
        pages: [buildImageFile()],
      }),
    ),
  'saving a signature draft': ({ job, signingCopy }) =>
    job.store.dispatch(
      saveSignatureDraft(signingCopy.content, { contractor: CONTRACTOR_SIGNATURE, client: null }),
    ),
};

/** Every write that a user's action causes. The fault sweep and the plaintext search run each one. */
export const JOB_WRITES: Record<string, JobWrite> = {
  ...PHOTO_WRITES,
  ...APPROVAL_WRITES,
  ...CERTIFICATE_WRITES,
  'creating a job': ({ job }) => saveJob(job.services, job.store, { clientName: `New ${MARKER}` }),
  'adding a reading': ({ job }) => job.addReading({}, MARKER),
  'invalidating a reading': ({ job, reading }) =>
    job.store.dispatch(saveReadingValidity(job.id, reading.id, true)),
  'recording a payment': ({ job }) =>
    job.store.dispatch(recordPayment(job.id, buildPayment({ note: MARKER }))),
  'deleting a payment': ({ job, payment }) => job.store.dispatch(deletePayment(job.id, payment.id)),
  'indexing suggestions': ({ job }) => job.store.dispatch(loadSuggestions('USD', noop)),
  'removing a suggestion': async ({ job }) => {
    const { suggestions } = await readSuggestionIndex(getUnlockedStorage(job.store));
    const [suggestion] = suggestions;
    if (!suggestion) throw new Error('The suggestion index is empty');
    await job.store.dispatch(saveSuggestionRemoval(suggestion, true));
  },
  'saving the signature': ({ job }) =>
    job.store.dispatch(rememberSigner(CONTRACTOR_SIGNATURE, true)),
  'saving the logo': ({ job }) =>
    job.store.dispatch(
      updateSettings({ branding: { accentName: 'teal', logoPngBase64: btoa(MARKER) } }),
    ),
  'deleting a job': ({ job }) => job.store.dispatch(deleteJob(job.id)),
  'deleting all data': ({ job }) => job.store.dispatch(deleteAllData()),
};
