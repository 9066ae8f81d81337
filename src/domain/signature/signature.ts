import type { PayloadHeader, Seal } from '../seal';
import { getLocalDate, type IsoDate } from '../time';

/** The coordinate space of `strokesSvg`, independent of the pad's size on screen. */
export const SIGNATURE_VIEW_BOX = { width: 600, height: 200 } as const;

export const SIGNER_ROLES = ['contractor', 'client'] as const;

export type SignerRole = (typeof SIGNER_ROLES)[number];

/** "saved" applies the contractor's stored strokes. "paper" has attached pages and no strokes. */
export const SIGNATURE_METHODS = ['drawn', 'saved', 'paper'] as const;

export type SignatureMethod = (typeof SIGNATURE_METHODS)[number];

export interface PaperEvidence {
  /** The date of signing, as the contractor entered it. */
  signedOn: IsoDate;
  /** The `sealHash` of each returned page, in order. */
  attachmentSealHashes: string[];
}

/** A signature before it is sealed to any content. */
export interface SignatureInput {
  signerName: string;
  role: SignerRole;
  /** Absent means "drawn". */
  method?: SignatureMethod;
  /** SVG path data for an unfilled stroke, scaled to fit `SIGNATURE_VIEW_BOX`. */
  strokesSvg: string;
  /** The consent that was on screen, or printed above the signature line. */
  consentText: string;
  /** For "paper", when the returned pages were attached. */
  signedAtUtc: string;
  utcOffsetMinutes: number;
  /** Present exactly when `method` is "paper". */
  paper?: PaperEvidence;
}

export interface SignaturePayload extends PayloadHeader<'signature'>, SignatureInput {
  signatureId: string;
  jobId: string;
  /** The hashes of exactly what the signer reviewed. */
  signedContentHashes: string[];
}

export interface Signature {
  id: string;
  payload: SignaturePayload;
  seal: Seal;
}

export function assertSignerRole({ role }: SignatureInput, expectedRole: SignerRole): void {
  if (role !== expectedRole) throw new Error(`role must be ${expectedRole}, received ${role}`);
}

/** For a signature on paper, this is the day of signing and not the day of attaching it. */
export function getSigningDate({ paper, signedAtUtc, utcOffsetMinutes }: SignatureInput): IsoDate {
  return paper?.signedOn ?? getLocalDate(signedAtUtc, utcOffsetMinutes);
}
