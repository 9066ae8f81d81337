import { buildDocumentSummary } from '../../../test/builders/buildDocumentSummary';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { getUnlockedStorage, launchStore, setUpStore } from '../../../test/scenarios/launchStore';
import { saveSealedJob } from '../../../test/scenarios/saveSealedJob';
import { sealPdf } from '../../crypto/pdfSeal';
import type { DocumentSummary } from '../../domain/pdf/documentSummary';
import { deleteJob } from '../../store/jobThunks';
import { readIssuedPdf } from '../certificates/certificateThunks';
import { getVerdict } from './verdicts';
import { verifyPdf } from './verifyPdf';

async function issuePdf() {
  const sealedJob = await saveSealedJob({ originalPriceMinor: 480_000 });
  const pdfBytes = await sealedJob.store.dispatch(readIssuedPdf(sealedJob.certificate.pdf));
  return { ...sealedJob, pdfBytes };
}

/** Seals a page of its own with the key of a new phone. */
async function sealOnNewPhone(summary: DocumentSummary) {
  const services = createFakeServices();
  const store = await setUpStore(services);
  const { signingKey } = getUnlockedStorage(store);
  return { store, pdfBytes: await sealPdf(services, signingKey, new Uint8Array(100), summary) };
}

describe("a certificate's PDF", () => {
  it('matches on the phone that issued it', async () => {
    const { store, certificate, pdfBytes } = await issuePdf();

    expect(await store.dispatch(verifyPdf(pdfBytes))).toMatchObject({
      status: 'matched',
      certificate,
    });
  });

  it('gives its parties, date and totals on a phone before Setup', async () => {
    const { pdfBytes } = await issuePdf();
    const store = await launchStore(createFakeServices());

    expect(await store.dispatch(verifyPdf(pdfBytes))).toMatchObject({
      status: 'foreign',
      pdf: {
        kind: 'certificate',
        businessName: 'Ridgeline Roofing',
        clientName: 'Dana Whitfield',
        date: '2027-03-01',
        totals: [
          { name: 'originalPrice', amountMinor: 480_000 },
          { name: 'authorizedChanges', amountMinor: 20_750 },
          { name: 'finalPrice', amountMinor: 500_750 },
        ],
      },
    });
  });

  it('is altered with one changed byte', async () => {
    const { store, pdfBytes } = await issuePdf();

    expect((await store.dispatch(verifyPdf(pdfBytes.with(20, 0)))).status).toBe('altered');
  });

  it("is altered when another key seals other pages under the certificate's id", async () => {
    const { store, certificate } = await issuePdf();
    const issue = { certId: certificate.id, version: 1, payloadHash: certificate.seal.sealHash };
    const { pdfBytes } = await sealOnNewPhone(buildDocumentSummary({ kind: 'certificate', issue }));

    expect(await store.dispatch(verifyPdf(pdfBytes))).toEqual({
      status: 'altered',
      original: certificate,
    });
  });

  it('cannot be checked once another app has saved it without the seal', async () => {
    const { store, pdfBytes } = await issuePdf();
    const printedBytes = pdfBytes.slice(0, Buffer.from(pdfBytes).indexOf('%BeforeAfter-seal'));

    const verification = await store.dispatch(verifyPdf(printedBytes));

    expect(getVerdict(verification, 'pdf', 'en-US').title).toBe('This PDF cannot be checked');
  });

  it('is reported as deleted after its job is deleted', async () => {
    const { store, job, pdfBytes } = await issuePdf();
    await store.dispatch(deleteJob(job.id));

    expect((await store.dispatch(verifyPdf(pdfBytes))).status).toBe('deleted');
  });
});

describe('a job report', () => {
  it('is verified on the phone that sealed it', async () => {
    const { store, pdfBytes } = await sealOnNewPhone(buildDocumentSummary());

    expect((await store.dispatch(verifyPdf(pdfBytes))).status).toBe('ownPdf');
  });

  it('is foreign on another phone with the same business name', async () => {
    const { pdfBytes } = await sealOnNewPhone(buildDocumentSummary());
    const store = await setUpStore(createFakeServices());

    expect((await store.dispatch(verifyPdf(pdfBytes))).status).toBe('foreign');
  });
});
