import { saveSealedJob } from '../../../test/scenarios/saveSealedJob';
import { PICKED_URI, setPickedFile } from '../../../test/scenarios/setPickedFile';
import { readIssuedPdf } from '../certificates/certificateThunks';
import { comparePickedPdf } from './comparePickedPdf';

async function setUpComparison() {
  const sealedJob = await saveSealedJob();
  const { store, job, certificate } = sealedJob;
  const comparePdf = async () =>
    store.dispatch(comparePickedPdf({ record: await job.loadRecord(), certificate }));
  return { ...sealedJob, comparePdf };
}

it.each(['pdf', 'textPdf'] as const)('finds the issued %s identical', async (pdfName) => {
  const { services, store, certificate, comparePdf } = await setUpComparison();
  await setPickedFile(services, await store.dispatch(readIssuedPdf(certificate[pdfName])));

  expect(await comparePdf()).toEqual({ status: 'identical' });
});

it('finds a PDF with one changed byte different', async () => {
  const { services, store, certificate, comparePdf } = await setUpComparison();
  await setPickedFile(services, (await store.dispatch(readIssuedPdf(certificate.pdf))).with(20, 0));

  expect(await comparePdf()).toEqual({ status: 'different' });
});

it("names the version of the job's other PDF", async () => {
  const { services, store, job, comparePdf } = await setUpComparison();
  const { pdf } = await job.issueCertificate();
  await setPickedFile(services, await store.dispatch(readIssuedPdf(pdf)));

  expect(await comparePdf()).toEqual({ status: 'otherVersion', version: 2 });
});

it('does not read a file of another size', async () => {
  const { services, comparePdf } = await setUpComparison();
  await setPickedFile(services, new Uint8Array(5));
  const readFile = jest.spyOn(services.fileSystem, 'readFile');

  await comparePdf();

  expect(readFile).not.toHaveBeenCalled();
});

it('deletes the picked copy', async () => {
  const { services, comparePdf } = await setUpComparison();
  await setPickedFile(services, new Uint8Array(5));

  await comparePdf();

  expect(services.fileSystem.files.has(PICKED_URI)).toBe(false);
});

it('deletes the picked copy after a failed read', async () => {
  const { services, certificate, comparePdf } = await setUpComparison();
  await setPickedFile(services, new Uint8Array(certificate.pdf.byteCount));
  jest.spyOn(services.fileSystem, 'readFile').mockRejectedValue(new Error('EIO'));

  await expect(comparePdf()).rejects.toThrow('EIO');

  expect(services.fileSystem.files.has(PICKED_URI)).toBe(false);
});

it('resolves null when the picker is cancelled', async () => {
  const { comparePdf } = await setUpComparison();

  expect(await comparePdf()).toBeNull();
});
