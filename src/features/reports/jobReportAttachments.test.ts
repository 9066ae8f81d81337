import { PDFDocument } from '@cantoo/pdf-lib';

import { buildPdf } from '../../../test/builders/buildPdf';
import type { JobScenario } from '../../../test/scenarios/JobScenario';
import { printJobReport } from '../../../test/scenarios/printJobReport';
import {
  buildImageFile,
  PHONE_APPROVAL,
  signOnPaper,
} from '../../../test/scenarios/remoteApprovals';
import { saveJobWithSentChangeOrder } from '../../../test/scenarios/saveJobWithSentChangeOrder';
import { checkPdfSeal } from '../../crypto/pdfSeal';
import type { Bytes } from '../../domain/bytes';
import { planReportVolumes } from '../../domain/report/reportVolumes';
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

describe('a returned PDF', () => {
  async function printReportWithPdf(bytes: Bytes) {
    const { services, job } = await saveJobWithSentChangeOrder();
    services.printer.printPdf.mockResolvedValue(await buildPdf(['Report']));
    await signOnPaper(job, { pages: [{ ...buildImageFile(bytes), mimeType: 'application/pdf' }] });
    return { services, ...(await printJobReport(job)) };
  }

  it('adds its pages to the report', async () => {
    const { pdfBytes } = await printReportWithPdf(await buildPdf(['Terms', 'Signature']));

    expect((await PDFDocument.load(pdfBytes.email)).getPageCount()).toBe(3);
  });

  it('is announced with its page count', async () => {
    const { html } = await printReportWithPdf(await buildPdf(['Terms', 'Signature']));

    expect(html).toContain('Its 2 pages follow at the end of this report.');
  });

  it("is covered by the report's seal", async () => {
    const { services, pdfBytes } = await printReportWithPdf(await buildPdf(['Signature']));

    expect(await checkPdfSeal(services, pdfBytes.email)).toMatchObject({ status: 'intact' });
  });

  it('gets its own volume when it is larger than one', async () => {
    const { job } = await saveJobWithSentChangeOrder();
    const file = buildImageFile(new Uint8Array(5_000_000));
    await signOnPaper(job, { pages: [{ ...file, mimeType: 'application/pdf' }] });

    expect(planReportVolumes(await job.loadRecord())).toMatchObject([
      { entries: [{ section: 'changeOrders' }] },
      { entries: [{ section: 'attachments' }] },
    ]);
  });

  it('is replaced by a notice when it is malformed', async () => {
    const { html } = await printReportWithPdf(new TextEncoder().encode('%PDF-1.4 truncated'));

    expect(html).toContain('The client returned a PDF that could not be copied here.');
  });
});

it('totals what is approved but not signed', async () => {
  const { job, changeOrder } = await saveJobWithSentChangeOrder();
  await job.store.dispatch(saveApprovalNotes(job.id, [changeOrder.id], PHONE_APPROVAL));

  expect(await renderReportHtml(job)).toContain('Approved, not signed: $500.00');
});
