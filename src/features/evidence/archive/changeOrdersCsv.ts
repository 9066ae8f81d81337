import { compact, sum } from 'es-toolkit';

import { listSignedPages, type SealedAttachment } from '../../../domain/approval/sealedAttachment';
import { formatApprovalNote } from '../../../domain/changeOrder/approvalText';
import {
  CHANGE_ORDER_STATUS_LABELS,
  type ChangeOrder,
  filterByIds,
} from '../../../domain/changeOrder/changeOrder';
import {
  calculateCosts,
  type ChangeOrderCosts,
} from '../../../domain/changeOrder/changeOrderCosts';
import type { MaterialLine } from '../../../domain/changeOrder/changeOrderTerms';
import type { JobRecord } from '../../../domain/job/jobRecord';
import { indexById } from '../../../domain/job/recordEntries';
import type { CurrencyCode } from '../../../domain/money/currency';
import { formatDecimalAmount } from '../../../domain/money/money';
import { formatQuantity } from '../../../domain/money/quantity';
import type { Signature } from '../../../domain/signature/signature';
import { formatCsv } from '../../../domain/text/csv';
import { getTranslator } from '../../../domain/text/translation';
import { ARCHIVE_LOCALE } from './archiveLocale';
import {
  getAttachmentPath,
  getContentPath,
  getPhotoBasePath,
  getSignatureBasePath,
} from './archivePaths';

interface ChangeOrderRow extends ChangeOrder {
  costs: ChangeOrderCosts;
  photoPaths: string[];
  signature: Signature | undefined;
  signedContentHash: string | undefined;
}

function listRows(record: JobRecord): ChangeOrderRow[] {
  const photoPaths = new Map(
    record.photos.map((photo, index) => [photo.id, `${getPhotoBasePath(photo, index)}.jpg`]),
  );
  const signaturesById = indexById(record.signatures);
  return record.changeOrders.map((changeOrder) => {
    const signature = signaturesById.get(changeOrder.signatureId ?? '');
    return {
      ...changeOrder,
      costs: calculateCosts(changeOrder.terms, record.job.currency),
      photoPaths: changeOrder.photoIds.flatMap((id) => photoPaths.get(id) ?? []),
      signature,
      signedContentHash: signature?.payload.signedContentHashes.find((hash) => {
        const content = record.signedContents[hash];
        return content?.type === 'changeOrder' && content.changeOrderId === changeOrder.id;
      }),
    };
  });
}

function formatMaterialLine(line: MaterialLine, currencyCode: CurrencyCode): string {
  const quantityText = compact([formatQuantity(line.qty, ARCHIVE_LOCALE), line.unit]).join(' ');
  const unitCostText = formatDecimalAmount(line.unitCostMinor, currencyCode);
  return `${quantityText} × ${line.name} at ${unitCostText}${line.isUntaxed ? ' (not taxed)' : ''}`;
}

export function formatChangeOrdersCsv(record: JobRecord): string {
  const t = getTranslator(ARCHIVE_LOCALE);
  const { currency } = record.job;
  const formatPaths = (attachments: SealedAttachment[]): string =>
    attachments.map((attachment) => getAttachmentPath(record, attachment)).join(' ');
  const formatAmount = (amountMinor: number): string => formatDecimalAmount(amountMinor, currency);
  return formatCsv(listRows(record), {
    Number: ({ number }) => number,
    Status: ({ status }) => t(CHANGE_ORDER_STATUS_LABELS[status]),
    Description: ({ terms }) => terms.description,
    Currency: () => currency,
    'Flat price': ({ costs }) => formatAmount(costs.flatPriceMinor ?? 0),
    Labor: ({ costs }) => formatAmount(costs.laborMinor),
    Materials: ({ costs }) => formatAmount(sum(costs.materialLinesMinor)),
    Tax: ({ costs }) => formatAmount(costs.taxMinor),
    Total: ({ totalMinor }) => formatAmount(totalMinor),
    'Labor hours': ({ terms }) => terms.laborHours,
    'Hourly rate': ({ terms }) => formatAmount(terms.rateMinor),
    'Material lines': ({ terms }) =>
      terms.materials.map((line) => formatMaterialLine(line, currency)).join(', '),
    'Schedule change (days)': ({ terms }) => terms.scheduleChangeDays,
    'Payment change': ({ terms }) => terms.paymentChange,
    'Created (UTC)': ({ createdAt }) => createdAt,
    'Signed by': ({ signature }) => signature?.payload.signerName,
    'Signed (UTC)': ({ signature }) => signature?.payload.signedAtUtc,
    'Signed on paper': ({ signature }) => signature?.payload.paper?.signedOn,
    'Signed pages': ({ signature }) =>
      signature && formatPaths(listSignedPages(record.attachments, signature.payload)),
    'Unsigned approval': (row) => formatApprovalNote(record, row, ARCHIVE_LOCALE),
    'Approved content file': ({ approvalNote }) =>
      approvalNote?.contentHash && getContentPath(approvalNote.contentHash),
    'Approval screenshots': ({ approvalNote }) =>
      approvalNote && formatPaths(filterByIds(record.attachments, approvalNote.attachmentIds)),
    'Declined or voided (UTC)': ({ cancellation }) => cancellation?.cancelledAtUtc,
    Reason: ({ cancellation }) => cancellation?.reason,
    Photos: ({ photoPaths }) => photoPaths.join(' '),
    'Signature file': ({ signature }) =>
      signature && `${getSignatureBasePath(record, signature)}.json`,
    'Signed content file': ({ signedContentHash }) =>
      signedContentHash && getContentPath(signedContentHash),
  });
}
