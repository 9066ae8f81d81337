import type { Certificate } from '../../domain/certificate/certificate';
import type { CertificateQr } from '../../domain/certificate/certificateQr';
import type { JobRecord } from '../../domain/job/jobRecord';

/** A certificate on this phone, with the job that holds it. */
export interface StoredCertificate {
  record: JobRecord;
  certificate: Certificate;
}

/** The QR equals the stored one, and every seal behind it was recomputed. */
export interface MatchedVerification extends StoredCertificate {
  status: 'matched';
  /** The job has a later version. */
  isSuperseded: boolean;
  /** Another phone's key sealed the certificate, so it came here in a backup. */
  isRestored: boolean;
}

/** The QR's own signature is valid, and a fault on this phone prevents the comparison. */
export interface InconclusiveVerification {
  status: 'inconclusive';
  reason: 'indexIncomplete' | 'recordUnreadable' | 'recordCorrupt' | PhotoFault;
  qr: CertificateQr;
}

export type PhotoFault = 'photoUnreadable' | 'photoAltered';

export interface ForeignVerification {
  status: 'foreign';
  qr: CertificateQr;
  /** This phone's fingerprint. Null before Setup. */
  ownKeyFingerprint: string | null;
  /** A restored copy of the certificate could be in one of them. */
  hasUnreadableJobs: boolean;
}

export type Verification =
  | MatchedVerification
  | InconclusiveVerification
  | ForeignVerification
  /** `original` is the intact certificate that the QR was derived from, when this phone has it. */
  | { status: 'altered'; original: Certificate | null }
  /** This phone's key signed the QR, and no job holds its certificate. */
  | { status: 'deleted'; qr: CertificateQr }
  | { status: 'newerFormat' }
  | { status: 'unrelated' };
