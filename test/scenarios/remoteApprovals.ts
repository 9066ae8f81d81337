import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import type { UnsealedFile } from '../../src/common/attachment/attachmentSources';
import { recordDelivery } from '../../src/common/sharing/recordDelivery';
import type { ApprovalDetails } from '../../src/domain/changeOrder/approvalNotes';
import type { ChangeOrder } from '../../src/domain/changeOrder/changeOrder';
import type { ChangeOrderTerms } from '../../src/domain/changeOrder/changeOrderTerms';
import { listSignableReviews } from '../../src/domain/changeOrder/sentContent';
import { editChangeOrder } from '../../src/features/changeOrders/changeOrderThunks';
import { signChangeOrdersOnPaper } from '../../src/features/changeOrders/remote/remoteApprovalThunks';
import { listChangeOrderGroups } from '../../src/features/changeOrders/sending/changeOrderGroups';
import { createChangeOrderReport } from '../../src/features/changeOrders/sending/changeOrderReport';
import { getToday } from '../../src/services/systemClock';
import { selectKeyFingerprint, selectProfile } from '../../src/store/sessionSlice';
import { buildTerms } from '../builders/buildChangeOrder';
import { createFakeJpeg } from '../fakes/fakeJpeg';
import type { JobScenario } from './JobScenario';

export const PHONE_APPROVAL: ApprovalDetails = {
  approverName: 'Dana',
  method: 'phone',
  approvedOn: '2027-03-01',
};

export function buildImageFile(bytes = createFakeJpeg()): UnsealedFile {
  return { id: randomUUID(), mimeType: 'image/jpeg', bytes };
}

export function buildFlatTerms(flatPriceMinor: number): ChangeOrderTerms {
  return buildTerms({ flatPriceMinor, laborHours: 0, materials: [] });
}

export function repriceChangeOrder(
  job: JobScenario,
  { id, photoIds }: ChangeOrder,
  flatPriceMinor: number,
) {
  return job.store.dispatch(
    editChangeOrder(job.id, id, { terms: buildFlatTerms(flatPriceMinor), photoIds }),
  );
}

/** Builds the document that the send screen shows for `changeOrders`. */
export async function createReportToSend(job: JobScenario, changeOrders: readonly ChangeOrder[]) {
  const record = await job.loadRecord();
  const state = job.store.getState();
  const ids = changeOrders.map(({ id }) => id);
  const groups = listChangeOrderGroups(
    record,
    ids,
    selectProfile(state),
    selectKeyFingerprint(state),
  );
  const createdOn = getToday(job.services.clock);
  return createChangeOrderReport(record, selectProfile(state), { groups, createdOn }, 'en-US');
}

/** Records that `changeOrders` were sent by text. */
export async function sendChangeOrders(job: JobScenario, changeOrders: readonly ChangeOrder[]) {
  const { subjects = [] } = await createReportToSend(job, changeOrders);
  await job.store.dispatch(recordDelivery(job.id, subjects, { route: 'text', isConfirmed: true }));
}

/** Attaches the returned pages to the newest send that can still be signed. */
export async function signOnPaper(
  job: JobScenario,
  { pages = [buildImageFile()], shouldKeepEdits = true } = {},
) {
  const [sentReview] = listSignableReviews(await job.loadRecord());
  if (!sentReview) throw new Error(`Job ${job.id} has no signable review`);
  const values = { signerName: 'Dana Whitfield', signedOn: getToday(job.services.clock), pages };
  const [signature] = await job.store.dispatch(
    signChangeOrdersOnPaper(job.id, [sentReview], values, shouldKeepEdits),
  );
  assert(signature);
  return signature;
}
