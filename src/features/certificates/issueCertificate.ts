import { hashBytes } from '../../crypto/hash';
import type { CertificateDocument } from '../../documents/documentInputs';
import type { Bytes } from '../../domain/bytes';
import type { Certificate, StoredPdf } from '../../domain/certificate';
import type { JobRecord } from '../../domain/jobRecord';
import type { Services } from '../../services/Services';
import { getFilePath } from '../../storage/paths';
import type { AppThunk } from '../../store/createAppStore';
import { loadJobRecord, updateJobRecord } from '../../store/jobRecordThunks';
import { printCertificate } from './printCertificate';
import { sealCertificate, type SignedCertificateContent } from './sealCertificate';

async function describePdf(services: Services, jobId: string, pdfBytes: Bytes): Promise<StoredPdf> {
  return {
    pdfPath: getFilePath(jobId, services.crypto.randomUUID()),
    pdfHash: await hashBytes(services, pdfBytes),
    byteCount: pdfBytes.length,
  };
}

/** Seals, prints and stores the job's next certificate version, and marks the job certified. */
export function issueCertificate(signed: SignedCertificateContent): AppThunk<Promise<Certificate>> {
  return async (dispatch, _getState, { services, storage }) => {
    const { version, completedOn, job } = signed.content;
    const record = await dispatch(loadJobRecord(job.id));
    const sealed = await sealCertificate(services, storage.unlocked.signingKey, signed);
    const { payload, seal, qrText } = sealed.certificate;
    const certificateDocument: CertificateDocument = {
      ...signed,
      itemSignatures: record.signatures,
      issue: {
        issuedAtUtc: payload.issuedAtUtc,
        utcOffsetMinutes: payload.utcOffsetMinutes,
        payloadHash: seal.sealHash,
        qrText,
      },
    };
    const pdfBytes = await dispatch(printCertificate(record, certificateDocument, 'email'));
    const textPdfBytes = await dispatch(printCertificate(record, certificateDocument, 'text'));
    const certificate: Certificate = {
      ...sealed.certificate,
      pdf: await describePdf(services, job.id, pdfBytes),
      textPdf: await describePdf(services, job.id, textPdfBytes),
    };

    function addCertificate(current: JobRecord): JobRecord {
      if (version !== current.certificates.length + 1)
        throw new Error(`version ${version} is already issued`);
      return {
        ...current,
        job: { ...current.job, status: 'certified', completedOn },
        signatures: [...current.signatures, ...sealed.signatures],
        certificates: [...current.certificates, certificate],
      };
    }
    await dispatch(
      updateJobRecord(job.id, addCertificate, [
        { path: certificate.pdf.pdfPath, bytes: pdfBytes },
        { path: certificate.textPdf.pdfPath, bytes: textPdfBytes },
      ]),
    );
    return certificate;
  };
}
