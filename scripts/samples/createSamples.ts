import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';

import { createNodeServices } from '../../dev/node/createNodeServices';
import { printPdf } from '../../dev/node/printPdf';
import { printDocument } from '../../src/common/printing/printDocument';
import type { Bytes } from '../../src/domain/bytes';
import type { Certificate } from '../../src/domain/certificate/certificate';
import { readIssuedPdf } from '../../src/features/certificates/certificateThunks';
import { listChangeOrderGroups } from '../../src/features/changeOrders/sending/changeOrderGroups';
import { createChangeOrderReport } from '../../src/features/changeOrders/sending/changeOrderReport';
import { exportEvidence } from '../../src/features/evidence/evidenceThunks';
import { getToday } from '../../src/services/systemClock';
import { selectKeyFingerprint, selectProfile } from '../../src/store/sessionSlice';
import { updateSettings } from '../../src/store/settingsThunks';
import { createFakeClock } from '../../test/fakes/fakeClock';
import { type JobScenario, saveJob } from '../../test/scenarios/JobScenario';
import { setUpStore } from '../../test/scenarios/launchStore';
import { printJobReport } from '../../test/scenarios/printJobReport';
import type { PhotoSource } from './photoSources';
import {
  PENDING_CHANGE_ORDER,
  SAMPLE_CHANGE_ORDERS,
  SAMPLE_JOB,
  SAMPLE_LOGO_SVG,
  SAMPLE_PROFILE,
} from './sampleContent';
import { SampleJob } from './SampleJob';

export type SampleFileName =
  | 'certificate.pdf'
  | 'certificate-14-items.pdf'
  | 'certificate-14-items-text.pdf'
  | 'change-order.pdf'
  | 'job-report.pdf'
  | 'evidence.zip';

export interface Samples {
  files: Record<SampleFileName, Bytes>;
  /** The stored records of the certificates with one and with 14 change orders. */
  shortCertificate: Certificate;
  longCertificate: Certificate;
}

async function printChangeOrder(scenario: JobScenario, changeOrderId: string): Promise<Bytes> {
  const { store, services } = scenario;
  const record = await scenario.loadRecord();
  const profile = selectProfile(store.getState());
  const keyFingerprint = selectKeyFingerprint(store.getState());
  const report = createChangeOrderReport(
    record,
    profile,
    {
      groups: listChangeOrderGroups(record, [changeOrderId], profile, keyFingerprint),
      createdOn: getToday(services.clock),
    },
    'en-US',
  );
  return (await store.dispatch(printDocument(report))).pdfBytes.email;
}

async function runSampleJobs(storageDirectory: string, takePhoto: PhotoSource): Promise<Samples> {
  const clock = createFakeClock();
  const nodeServices = createNodeServices(storageDirectory);
  // Playwright's test runner cannot load the default printer, which is imported dynamically.
  const services = { ...nodeServices, clock, printer: { ...nodeServices.printer, printPdf } };
  const store = await setUpStore(services, SAMPLE_PROFILE);
  const logoPng = await sharp(Buffer.from(SAMPLE_LOGO_SVG)).png().toBuffer();
  await store.dispatch(
    updateSettings({ branding: { accentName: 'teal', logoPngBase64: logoPng.toString('base64') } }),
  );
  const startJob = async (): Promise<SampleJob> =>
    new SampleJob(await saveJob(services, store, SAMPLE_JOB), takePhoto, clock.advanceTime);

  const shortJob = await startJob();
  const shortCertificate = await shortJob.recordWork(SAMPLE_CHANGE_ORDERS.slice(0, 1));
  const pendingChangeOrder = await shortJob.addChangeOrder(PENDING_CHANGE_ORDER);
  const evidenceZip = await store.dispatch(exportEvidence(shortJob.scenario.id));
  const shortJobFiles = {
    'certificate.pdf': await store.dispatch(readIssuedPdf(shortCertificate.pdf)),
    'change-order.pdf': await printChangeOrder(shortJob.scenario, pendingChangeOrder.id),
    'job-report.pdf': (await printJobReport(shortJob.scenario)).pdfBytes.email,
    'evidence.zip': await services.fileSystem.readFile(evidenceZip.uri),
  };

  const longJob = await startJob();
  const longCertificate = await longJob.recordWork(SAMPLE_CHANGE_ORDERS);
  const longJobFiles = {
    'certificate-14-items.pdf': await store.dispatch(readIssuedPdf(longCertificate.pdf)),
    'certificate-14-items-text.pdf': await store.dispatch(readIssuedPdf(longCertificate.textPdf)),
  };
  return { files: { ...shortJobFiles, ...longJobFiles }, shortCertificate, longCertificate };
}

/** Does two jobs through the app's own thunks, in temporary storage, and returns their documents. */
export async function createSamples(takePhoto: PhotoSource): Promise<Samples> {
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'samples-'));
  try {
    return await runSampleJobs(storageDirectory, takePhoto);
  } finally {
    await rm(storageDirectory, { recursive: true, force: true });
  }
}
