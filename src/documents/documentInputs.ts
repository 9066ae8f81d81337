import type { CertificateContent } from '../domain/certificate/certificate';
import type { ChangeOrder } from '../domain/changeOrder/changeOrder';
import type {
  ChangeOrderContent,
  ChangeOrderSummaryContent,
} from '../domain/changeOrder/changeOrderContent';
import type { SentVersion } from '../domain/changeOrder/sentContent';
import type { JobSnapshot } from '../domain/job/job';
import type { JobRecord } from '../domain/job/jobRecord';
import type { PaperSize } from '../domain/pdf/paperSize';
import type { StampOptions } from '../domain/photo/stampText';
import type { Branding } from '../domain/profile/branding';
import type { Business } from '../domain/profile/profile';
import type { ReportVolume } from '../domain/report/reportVolumes';
import type { Signature, SignatureInput } from '../domain/signature/signature';
import type { IsoDate } from '../domain/time';

export interface DocumentOptions extends StampOptions {
  paperSize: PaperSize;
  branding: Branding;
  /** Data URIs of upright JPEGs, by photo id. A photo without an entry prints as a labelled box. */
  photoUris: ReadonlyMap<string, string>;
  /** By attachment id, for each returned PDF that follows the printed pages. */
  appendedPageCounts: ReadonlyMap<string, number>;
}

export interface CertificateIssue {
  certId: string;
  issuedAtUtc: string;
  utcOffsetMinutes: number;
  payloadHash: string;
  qrText: string;
}

/** The builder's preview passes null for whatever does not exist yet. */
export interface CertificateDocument {
  content: CertificateContent;
  /** Must include the signature that each change order's `signatureSealHash` refers to. */
  changeOrderSignatures: readonly Signature[];
  contractorSignature: SignatureInput | null;
  clientSignature: SignatureInput | null;
  issue: CertificateIssue | null;
}

export interface ChangeOrderGroupEntry {
  /** What the client reviews or has signed. */
  content: ChangeOrderContent;
  /** The current record, for its status. */
  changeOrder: ChangeOrder;
  /** Other terms that the client was sent earlier, which a request for approval replaces. */
  replacedVersion?: SentVersion;
}

/** Change orders that one client signature covers, or will cover. */
export interface ChangeOrderGroup {
  summary: ChangeOrderSummaryContent;
  /** May be a subset of `summary.changeOrderNumbers`. */
  entries: ChangeOrderGroupEntry[];
  /** Null in a request for approval, and in the void notice of one. */
  clientSignature: Signature | null;
  contractorSignature: Signature | null;
}

/** The job as it stands on the day of printing. */
export interface CurrentTotals {
  job: JobSnapshot;
  authorizedMinor: number;
  /** Those that the client had signed or received. */
  voidedChangeOrders: ChangeOrder[];
}

export interface ChangeOrderDocument {
  /** Printed after each signed group. Absent while the signed totals are still current. */
  currentTotals?: CurrentTotals;
  /** Sent earlier and still pending. A request for approval says that its totals omit them. */
  otherSentChangeOrders?: ChangeOrder[];
  /** At least one. */
  groups: ChangeOrderGroup[];
  createdOn: IsoDate;
}

export interface JobReportDocument {
  business: Business;
  record: JobRecord;
  volume: ReportVolume;
  keyFingerprint: string;
  createdAtUtc: string;
  utcOffsetMinutes: number;
}
