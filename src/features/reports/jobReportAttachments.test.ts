import { buildProfile } from '../../../test/builders/buildProfile';
import { KEY_FINGERPRINT } from '../../../test/builders/constants';
import { type JobScenario } from '../../../test/scenarios/JobScenario';
import {
  buildImageFile,
  PHONE_APPROVAL,
  saveJobWithSentChangeOrder,
  signOnPaper,
} from '../../../test/scenarios/remoteApprovals';
import { previewDocument } from '../../common/printing/renderDocument';
import { saveApprovalNotes } from '../changeOrders/remote/remoteApprovalThunks';
import { createJobReport } from './jobReport';

async function renderReportHtml(job: JobScenario) {
  const report = createJobReport(
    await job.loadRecord(),
    buildProfile(),
    KEY_FINGERPRINT,
    job.services.clock.getCurrentTime(),
  );
  return (await job.store.dispatch(previewDocument(report, {}))).html;
}

it('prints the page that the client signed', async () => {
  const { job } = await saveJobWithSentChangeOrder();
  await signOnPaper(job);

  expect(await renderReportHtml(job)).toMatch(
    /<img src="data:image\/jpeg[^"]+" alt="Signed on paper: change order 1"/,
  );
});

it('refers to the evidence ZIP for a returned PDF', async () => {
  const { job } = await saveJobWithSentChangeOrder();
  await signOnPaper(job, { pages: [{ ...buildImageFile(), mimeType: 'application/pdf' }] });

  expect(await renderReportHtml(job)).toContain('The client returned a PDF');
});

it('totals what is approved but not signed', async () => {
  const { job, changeOrder } = await saveJobWithSentChangeOrder();
  await job.store.dispatch(saveApprovalNotes(job.id, [changeOrder.id], PHONE_APPROVAL));

  expect(await renderReportHtml(job)).toContain('Approved, not signed: $500.00');
});
