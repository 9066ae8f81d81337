import { deleteDeliveries, recordDelivery } from '../../src/common/sharing/recordDelivery';
import { listSigningCopies } from '../../src/domain/certificate/signingCopies';
import { getById, type JobRecord } from '../../src/domain/job/jobRecord';
import type { RecordEntry } from '../../src/domain/job/recordEntries';
import { listPhotoPairs } from '../../src/domain/photo/photoPair';
import {
  cancelSigningCopy,
  issueSignedCopy,
} from '../../src/features/certificates/paper/paperThunks';
import {
  cancelChangeOrder,
  editChangeOrder,
} from '../../src/features/changeOrders/changeOrderThunks';
import {
  deleteApprovalNote,
  saveApprovalNotes,
} from '../../src/features/changeOrders/remote/remoteApprovalThunks';
import { deletePayment, savePayment } from '../../src/features/payments/paymentThunks';
import { saveReadingValidity } from '../../src/features/readings/readingThunks';
import { getToday } from '../../src/services/systemClock';
import { updateJob } from '../../src/store/jobThunks';
import {
  deletePhoto,
  saveCaption,
  saveCurrentAfter,
  saveMarkup,
} from '../../src/store/photoThunks';
import { buildTerms } from '../builders/buildChangeOrder';
import { buildTextShape } from '../builders/buildMarkup';
import { buildPayment } from '../builders/buildPayment';
import { mergeIntoPhone } from './jobCopies';
import { type JobScenario } from './JobScenario';
import { buildImageFile, createReportToSend, PHONE_APPROVAL, signOnPaper } from './remoteApprovals';
import { signCopyOf } from './saveJobWithSigningCopy';

interface ActionContext {
  job: JobScenario;
  otherJob: JobScenario;
  record: JobRecord;
  /** Selects the entry or the value that the action uses. */
  seed: number;
}

function selectId(entries: readonly RecordEntry[], seed: number) {
  return entries[seed % entries.length]?.id ?? 'absent';
}

function getSigningCopy(record: JobRecord) {
  const [signingCopy] = listSigningCopies(record);
  if (!signingCopy) throw new Error(`Job ${record.job.id} has no signing copy`);
  return signingCopy;
}

/** An action that the record does not allow rejects, and changes nothing. */
export const JOB_ACTIONS = {
  addBefore: ({ job }) => job.addPhoto({ kind: 'before' }),
  addAfter: ({ job, record, seed }) =>
    job.addPhoto({ kind: 'after', pairId: selectId(listPhotoPairs(record.photos), seed) }),
  deletePhoto: ({ job, record, seed }) =>
    job.store.dispatch(deletePhoto(job.id, selectId(record.photos, seed))),
  editCaption: ({ job, record, seed }) =>
    job.store.dispatch(saveCaption(job.id, selectId(record.photos, seed), `Caption ${seed}`)),
  editTitle: ({ job, seed }) => job.store.dispatch(updateJob(job.id, { title: `Title ${seed}` })),
  addReading: ({ job }) => job.addReading(),
  addChangeOrder: ({ job, record, seed }) =>
    job.addChangeOrder({}, [selectId(record.photos, seed)]),
  editChangeOrder: ({ job, record, seed }) =>
    job.store.dispatch(
      editChangeOrder(job.id, selectId(record.changeOrders, seed), {
        terms: buildTerms({ laborHours: seed }),
        photoIds: [],
      }),
    ),
  voidChangeOrder: ({ job, record, seed }) =>
    job.store.dispatch(
      cancelChangeOrder(job.id, selectId(record.changeOrders, seed), 'voided', `Reason ${seed}`),
    ),
  signChangeOrders: ({ job }) => job.signPendingChangeOrders(),
  issueCertificate: ({ job }) => job.issueCertificate(),
  editMarkup: ({ job, record, seed }) =>
    job.store.dispatch(
      saveMarkup(job.id, selectId(record.photos, seed), [buildTextShape(`${seed}`)]),
    ),
  chooseAfter: ({ job, record, seed }) =>
    job.store.dispatch(saveCurrentAfter(job.id, selectId(record.photos, seed))),
  invalidateReading: ({ job, record, seed }) =>
    job.store.dispatch(saveReadingValidity(job.id, selectId(record.readings, seed), seed % 3 > 0)),
  correctCurrency: ({ job, seed }) =>
    job.store.dispatch(updateJob(job.id, { currency: seed % 2 === 0 ? 'JPY' : 'KWD' })),
  addPayment: ({ job }) => job.store.dispatch(savePayment(job.id, buildPayment())),
  editPayment: async ({ job, record, seed }) => {
    const payment = getById(record.payments, selectId(record.payments, seed));
    await job.store.dispatch(savePayment(job.id, { ...payment, amountMinor: 1000 + seed }));
  },
  deletePayment: ({ job, record, seed }) =>
    job.store.dispatch(deletePayment(job.id, selectId(record.payments, seed))),
  sendChangeOrders: async ({ job, record, seed }) => {
    const { subjects = [] } = await createReportToSend(job, record.changeOrders);
    const outcome = { route: 'text', isConfirmed: seed % 3 === 0 } as const;
    await job.store.dispatch(recordDelivery(job.id, subjects, outcome));
  },
  deleteDelivery: ({ job, record, seed }) =>
    job.store.dispatch(deleteDeliveries(job.id, [selectId(record.deliveries, seed)])),
  signOnPaper: ({ job }) => signOnPaper(job),
  noteApproval: ({ job, record, seed }) =>
    job.store.dispatch(
      saveApprovalNotes(job.id, [selectId(record.changeOrders, seed)], PHONE_APPROVAL, [
        buildImageFile(),
      ]),
    ),
  removeApprovalNote: ({ job, record, seed }) =>
    job.store.dispatch(deleteApprovalNote(job.id, selectId(record.changeOrders, seed))),
  saveSigningCopy: ({ job }) => signCopyOf(job),
  cancelSigningCopy: async ({ job, record }) =>
    job.store.dispatch(cancelSigningCopy(getSigningCopy(record))),
  issueSignedCopy: async ({ job, record }) =>
    job.store.dispatch(
      issueSignedCopy(getSigningCopy(record), {
        signerName: 'Dana Whitfield',
        signedOn: getToday(job.services.clock),
        pages: [buildImageFile()],
      }),
    ),
  receiveCopy: ({ job, otherJob }) => mergeIntoPhone(otherJob, job),
} satisfies Record<string, (context: ActionContext) => Promise<unknown>>;

export type JobActionName = keyof typeof JOB_ACTIONS;
