import type { Bytes } from '../../domain/bytes';
import type { Certificate } from '../../domain/certificate/certificate';
import type { CertificateQr } from '../../domain/certificate/certificateQr';
import type { JobRecord } from '../../domain/job/jobRecord';
import type { PdfSealPayload } from '../../domain/pdf/pdfSealPayload';

/** What the user gave Verify to check. */
export type VerificationSource = { kind: 'qr'; text: string } | { kind: 'pdf'; bytes: Bytes };

export type SourceKind = VerificationSource['kind'];

/** What a QR or PDF with a valid signature states about itself. */
export type SignedClaim = { qr: CertificateQr } | { pdf: PdfSealPayload };

/** A certificate on this phone, with the job that holds it. */
export interface StoredCertificate {
  record: JobRecord;
  certificate: Certificate;
}

/** The QR or PDF equals the stored one, and every seal behind it was recomputed. */
export interface MatchedVerification extends StoredCertificate {
  status: 'matched';
  /** The job has a later version. */
  isSuperseded: boolean;
  /** Another phone's key sealed the certificate, so it came here in a backup. */
  isRestored: boolean;
}

export type FileFault = 'photoUnreadable' | 'photoAltered' | 'signedPageInvalid';

export type InconclusiveReason =
  'indexIncomplete' | 'recordUnreadable' | 'recordCorrupt' | FileFault;

export type ForeignVerification = SignedClaim & {
  status: 'foreign';
  /** This phone's fingerprint. Null before Setup. */
  ownKeyFingerprint: string | null;
  /** A restored copy of the certificate could be in one of them. */
  hasUnreadableJobs: boolean;
};

export type Verification =
  | MatchedVerification
  | ForeignVerification
  /** A fault on this phone prevents the comparison. */
  | ({ status: 'inconclusive'; reason: InconclusiveReason } & SignedClaim)
  /** This phone's key sealed a certificate that no job holds. */
  | ({ status: 'deleted' } & SignedClaim)
  /** This phone's key sealed a PDF of a kind that is never stored, such as a job report. */
  | { status: 'ownPdf'; pdf: PdfSealPayload; changedRecord: JobRecord | null }
  /** `original` is the intact certificate that the source was derived from, when this phone has it. */
  | { status: 'altered'; original: Certificate | null }
  | { status: 'newerFormat' }
  /** A QR of something else, or a file with no seal. */
  | { status: 'unrelated' };
