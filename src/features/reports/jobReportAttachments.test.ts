import type { JobScenario } from '../../../test/scenarios/JobScenario';
import { printJobReport } from '../../../test/scenarios/printJobReport';
import {
  buildImageFile,
  PHONE_APPROVAL,
  signOnPaper,
} from '../../../test/scenarios/remoteApprovals';
import { saveJobWithSentChangeOrder } from '../../../test/scenarios/saveJobWithSentChangeOrder';
import { saveApprovalNotes } from '../changeOrders/remote/remoteApprovalThunks';

async function renderReportHtml(job: JobScenario) {
  return (await printJobReport(job)).html;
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
