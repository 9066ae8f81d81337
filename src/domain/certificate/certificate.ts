import type { ChangeOrderContent } from '../changeOrder/changeOrderContent';
import type { JobSnapshot } from '../job/job';
import type { PaperSize } from '../pdf/paperSize';
import type { PhotoSnapshot } from '../photo/photo';
import type { DisplayFormat } from '../photo/stampText';
import type { Business } from '../profile/profile';
import type { PayloadHeader, Seal } from '../seal';
import type { IsoDate } from '../time';

/** The optional texts of page 1. Omitted text is the empty string. */
export interface CertificateTexts {
  workSummary: string;
  warranty: string;
  outstandingItems: string;
}

/** An authorized change order, exactly as the client signed it. */
export interface CertifiedChangeOrder {
  content: ChangeOrderContent;
  /** The seal hash of the client's signature, which covers its name, strokes and time. */
  signatureSealHash: string;
}

/** Everything printed except the two signatures, the issue time and the QR. Both parties sign its hash. */
export interface CertificateContent extends PayloadHeader<'certificateContent'>, CertificateTexts {
  /** The same for every version of one job's certificate. */
  certificateNumber: string;
  /** Counts from 1. */
  version: number;
  business: Business;
  job: JobSnapshot;
  /** The date of the job's first photo. */
  startedOn: IsoDate;
  completedOn: IsoDate;
  completionStatement: string;
  beforePhoto: PhotoSnapshot;
  afterPhoto: PhotoSnapshot;
  items: CertifiedChangeOrder[];
  /** The sum of `items`. */
  totalMinor: number;
}

export interface CertificatePayload extends PayloadHeader<'certificate'> {
  certId: string;
  content: CertificateContent;
  contractorSignatureSealHash: string;
  clientSignatureSealHash: string;
  issuedAtUtc: string;
  utcOffsetMinutes: number;
}

/** The settings that decide how sealed values are printed. */
export interface PrintFormat extends DisplayFormat {
  paperSize: PaperSize;
}

export interface StoredPdf {
  pdfPath: string;
  /** SHA-256 of the PDF bytes, in hex. */
  pdfHash: string;
  byteCount: number;
}

/** An issued certificate. It never changes. `seal.sealHash` is the QR's `payloadHash`. */
export interface Certificate {
  id: string;
  payload: CertificatePayload;
  seal: Seal;
  /** The exact text of the printed QR. */
  qrText: string;
  printFormat: PrintFormat;
  pdf: StoredPdf;
  /** The same content with smaller photos, for a text message. */
  textPdf: StoredPdf;
}
