import { hashBytes } from '../../crypto/hash';
import {
  type Certificate,
  hasIssuedPdf,
  type StoredPdf,
} from '../../domain/certificate/certificate';
import type { Services } from '../../services/Services';
import { deleteTemporaryFile } from '../../storage/temporaryFiles';
import type { AppThunk } from '../../store/createAppStore';
import type { StoredCertificate } from './Verification';

export type PdfComparison =
  | { status: 'identical' }
  /** The file was issued for the same job, but not as the scanned version. */
  | { status: 'otherVersion'; version: number }
  | { status: 'different' };

function listPdfs({ pdf, textPdf }: Certificate): StoredPdf[] {
  return [pdf, textPdf];
}

async function findIssuingCertificate(
  services: Services,
  uri: string,
  certificates: readonly Certificate[],
): Promise<Certificate | undefined> {
  const fileByteCount = await services.fileSystem.getFileSize(uri);
  if (fileByteCount === null) throw new Error(`The picked file ${uri} does not exist`);
  // The user can pick a file of any size, so it is read only when its size matches.
  if (!certificates.flatMap(listPdfs).some(({ byteCount }) => byteCount === fileByteCount)) {
    return undefined;
  }
  const fileHash = await hashBytes(services, await services.fileSystem.readFile(uri));
  return certificates.find((certificate) => hasIssuedPdf(certificate, fileHash));
}

/** Compares a file that the user picks with the job's issued PDFs. Resolves null on cancel. */
export function comparePickedPdf({
  record,
  certificate,
}: StoredCertificate): AppThunk<Promise<PdfComparison | null>> {
  return async (_dispatch, _getState, { services }) => {
    const uri = await services.filePicker.pickFile('application/pdf');
    if (uri === null) return null;
    try {
      const match = await findIssuingCertificate(services, uri, record.certificates);
      if (!match) return { status: 'different' };
      if (match.id === certificate.id) return { status: 'identical' };
      return { status: 'otherVersion', version: match.payload.content.version };
    } finally {
      await deleteTemporaryFile(services, uri);
    }
  };
}
