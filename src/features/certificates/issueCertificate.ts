import { printDocument, type PrintedDocument } from '../../common/printing/printDocument';
import { getPrintFormat } from '../../common/printing/renderDocument';
import { hashBytes } from '../../crypto/hash';
import { addAttachments } from '../../domain/approval/sealedAttachment';
import type { Bytes } from '../../domain/bytes';
import type { Certificate, StoredPdf } from '../../domain/certificate/certificate';
import { assertContentIsCurrent, certifyJob } from '../../domain/certificate/jobCompletion';
import type { JobRecord } from '../../domain/job/jobRecord';
import { calculateBrandingChecksum } from '../../domain/profile/branding';
import type { Services } from '../../services/Services';
import type { TaskMonitor } from '../../services/TaskMonitor';
import { getFilePath } from '../../storage/paths';
import type { AppThunk } from '../../store/createAppStore';
import { loadJobRecord, updateJobRecord } from '../../store/jobRecordThunks';
import { selectSettings } from '../../store/sessionSlice';
import { assertPhotosAreIntact, assertPhotosArePrinted } from './issueChecks';
import { buildIssuedDocument, createPrintableCertificate } from './printableCertificate';
import {
  sealCertificate,
  type SealedCertificate,
  type SignedCertificateContent,
} from './sealCertificate';

async function createStoredPdf(
  services: Services,
  jobId: string,
  pdfBytes: Bytes,
): Promise<StoredPdf> {
  return {
    pdfPath: getFilePath(jobId, services.crypto.randomUUID()),
    pdfHash: await hashBytes(services, pdfBytes),
    byteCount: pdfBytes.length,
  };
}

/** What the client signed on paper is issued as it was sent, whatever has changed since. */
function assertIsIssuable(
  record: JobRecord,
  { content, signedPages }: SignedCertificateContent,
): void {
  if (!signedPages) assertContentIsCurrent(record, content);
}

function storeCertificate(
  sealed: SealedCertificate,
  { pdfBytes }: PrintedDocument,
  signed: SignedCertificateContent,
): AppThunk<Promise<Certificate>> {
  return async (dispatch, getState, { services }) => {
    const jobId = signed.content.job.id;
    const { attachments = [], newFiles = [] } = signed.signedPages ?? {};
    const certificate: Certificate = {
      ...sealed.certificate,
      printFormat: dispatch(getPrintFormat()),
      brandingChecksum: calculateBrandingChecksum(selectSettings(getState()).branding),
      pdf: await createStoredPdf(services, jobId, pdfBytes.email),
      textPdf: await createStoredPdf(services, jobId, pdfBytes.text),
    };

    function addCertificate(record: JobRecord): JobRecord {
      // Printing runs outside the write queue, so the record can have changed meanwhile.
      assertIsIssuable(record, signed);
      return certifyJob(addAttachments(record, attachments), certificate, sealed.signatures);
    }
    await dispatch(
      updateJobRecord(jobId, addCertificate, [
        { path: certificate.pdf.pdfPath, bytes: pdfBytes.email },
        { path: certificate.textPdf.pdfPath, bytes: pdfBytes.text },
        ...newFiles,
      ]),
    );
    return certificate;
  };
}

/** Seals, prints and stores the job's next certificate version, and marks the job certified. */
export function issueCertificate(
  signed: SignedCertificateContent,
  monitor: TaskMonitor = {},
): AppThunk<Promise<Certificate>> {
  return async (dispatch, _getState, { services, storage }) => {
    const { content } = signed;
    const record = await dispatch(loadJobRecord(content.job.id));
    assertIsIssuable(record, signed);
    await dispatch(assertPhotosAreIntact(record, content));

    const sealed = await sealCertificate(services, storage.unlocked.signingKey, signed);
    const signatures = [...record.signatures, ...sealed.signatures];
    const issuedDocument = buildIssuedDocument(sealed.certificate, signatures);
    const printable = createPrintableCertificate(record, issuedDocument);
    const printed = await dispatch(printDocument(printable, monitor));
    assertPhotosArePrinted(printed.unreadablePhotoIds);
    return dispatch(storeCertificate(sealed, printed, signed));
  };
}
