import type { ChangeOrderContent } from '../changeOrder/changeOrderContent';
import type { JobSnapshot } from '../job/job';
import type { PaperSize } from '../pdf/paperSize';
import type { PhotoSnapshot } from '../photo/photo';
import type { DisplayFormat } from '../photo/stampText';
import type { Business } from '../profile/profile';
import type { EnvReading } from '../reading/reading';
import type { PayloadHeader, Seal } from '../seal';
import type { Language } from '../text/language';
import { getLocalDate, type IsoDate } from '../time';

/** The typed texts that every content has. Omitted text is the empty string. */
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

export interface CertifiedPair {
  beforePhoto: PhotoSnapshot;
  afterPhoto: PhotoSnapshot;
}

/** What had been paid when the content was signed. A later payment does not change it. */
export interface CertifiedBalance {
  paidMinor: number;
  /** Negative when the client has overpaid. */
  dueMinor: number;
  /** Empty when omitted. */
  paymentInstructions: string;
}

/** A certificate needs a Before and After pair. A work sign-off has any photos, or none. */
export type CertificateKind = 'certificate' | 'workSignOff';

/**
 * Everything printed except the two signatures, the issue time and the QR. Both parties sign its
 * hash. An optional field is absent when it would be empty. Only a work sign-off lacks the pair.
 */
export interface CertificateContent
  extends PayloadHeader<'certificateContent'>, CertificateTexts, Partial<CertifiedPair> {
  /** Absent means "certificate". */
  kind?: 'workSignOff';
  /** The language in which it was signed, and is always printed. Absent means English. */
  language?: Language;
  /** The same for every version of one job's certificate. */
  certificateNumber: string;
  /** Counts from 1. Two certificates share a version when two phones issued them separately. */
  version: number;
  business: Business;
  job: JobSnapshot;
  /** See `findStartDate`. */
  startedOn: IsoDate | null;
  completedOn: IsoDate;
  completionStatement: string;
  terms?: string;
  furtherPairs?: CertifiedPair[];
  signOffPhotos?: PhotoSnapshot[];
  readings?: EnvReading[];
  items: CertifiedChangeOrder[];
  /** The sum of `items`. */
  totalMinor: number;
  balance?: CertifiedBalance;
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
  /** Identifies the logo and accent of the stored PDFs. Version 1 had neither. */
  brandingChecksum?: number;
  pdf: StoredPdf;
  /** The same content with smaller photos, for a text message. */
  textPdf: StoredPdf;
}

export function getCertificateKind({ kind }: CertificateContent): CertificateKind {
  return kind ?? 'certificate';
}

/** Returns the local date of issue, which the paper prints. */
export function getIssueDate({
  issuedAtUtc,
  utcOffsetMinutes,
}: Pick<CertificatePayload, 'issuedAtUtc' | 'utcOffsetMinutes'>): IsoDate {
  return getLocalDate(issuedAtUtc, utcOffsetMinutes);
}

/** Compares by hash, which also works for a version 1 PDF that has no seal of its own. */
export function hasIssuedPdf({ pdf, textPdf }: Certificate, fileHash: string): boolean {
  return [pdf.pdfHash, textPdf.pdfHash].includes(fileHash);
}
