import type { CertificateDocument, CertificateIssue } from '../../../src/documents/documentInputs';
import type { CertificateContent } from '../../../src/domain/certificate/certificate';
import { buildCertificateContent } from '../../../src/domain/certificate/certificateContent';
import { sumTotalsMinor } from '../../../src/domain/changeOrder/changeOrderCosts';
import { buildChangeOrderContent } from '../../../src/domain/changeOrder/changeOrderReview';
import type { ChangeOrderTerms } from '../../../src/domain/changeOrder/changeOrderTerms';
import { buildPhoto } from '../../builders/buildPhoto';
import { buildReading } from '../../builders/buildReading';
import { buildSignature, buildSignatureInput } from '../../builders/buildSignature';
import { KEY_FINGERPRINT, TIME_UTC, UTC_OFFSET_MINUTES } from '../../builders/constants';
import { buildPrintedJobRecord, LANDSCAPE, PRINTED_PROFILE } from './buildPrintedJobRecord';

/** 550 bytes. Lowercase letters force the QR's byte mode, which gives the most modules. */
export const LARGEST_QR_TEXT = ''.padEnd(550, 'abcdefghijklmnopqrstuvwxyz');

const ISSUE: CertificateIssue = {
  certId: '11111111-2222-4333-8444-555555555555',
  issuedAtUtc: TIME_UTC,
  utcOffsetMinutes: UTC_OFFSET_MINUTES,
  payloadHash: '9f86d081884c7d659a2feaa0c55ad015a3bf4f1b2b0b822cd15d6c15b0f00a08',
  qrText: LARGEST_QR_TEXT,
};

interface CertificateOverrides extends Partial<CertificateContent> {
  changeOrderCount?: number;
  /** The terms of every change order. */
  changeOrderTerms?: ChangeOrderTerms;
}

/** Builds an issued certificate. Morgan Reyes signed its change orders. */
export function buildCertificateDocument({
  changeOrderCount = 1,
  changeOrderTerms,
  ...contentOverrides
}: CertificateOverrides = {}): CertificateDocument {
  const record = buildPrintedJobRecord(changeOrderCount, changeOrderTerms);
  const stamp = { pairId: 'pair', reading: buildReading(), ...LANDSCAPE };
  const pair = {
    id: stamp.pairId,
    before: buildPhoto({ kind: 'before', ...stamp }),
    after: buildPhoto({ kind: 'after', ...stamp }),
    numberText: '1',
    earlierAfters: [],
  };
  const texts = {
    workSummary:
      'Removed the old shingles. Installed underlayment, flashing and architectural shingles.',
    warranty: 'Ten years on workmanship, from the completion date.',
    outstandingItems: 'Gutter guard on the east side.',
  };
  const changeOrderSignature = buildSignature({ signerName: 'Morgan Reyes' });
  return {
    content: {
      ...buildCertificateContent(
        record,
        { pair, texts, completedOn: '2027-03-01' },
        PRINTED_PROFILE,
        KEY_FINGERPRINT,
      ),
      items: record.changeOrders.map((changeOrder) => ({
        content: buildChangeOrderContent(record, changeOrder, KEY_FINGERPRINT),
        signatureSealHash: changeOrderSignature.seal.sealHash,
      })),
      totalMinor: sumTotalsMinor(record.changeOrders),
      ...contentOverrides,
    },
    changeOrderSignatures: [changeOrderSignature],
    contractorSignature: buildSignatureInput({ role: 'contractor', signerName: 'Sam Okafor' }),
    clientSignature: buildSignatureInput(),
    issue: ISSUE,
  };
}
