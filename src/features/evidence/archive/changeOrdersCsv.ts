import { compact, sum } from 'es-toolkit';

import {
  APPROVAL_METHOD_LABELS,
  type ApprovalNote,
  CHANGE_ORDER_STATUS_LABELS,
  type ChangeOrder,
} from '../../../domain/changeOrder/changeOrder';
import {
  calculateCosts,
  type ChangeOrderCosts,
} from '../../../domain/changeOrder/changeOrderCosts';
import type { MaterialLine } from '../../../domain/changeOrder/changeOrderTerms';
import type { JobRecord } from '../../../domain/job/jobRecord';
import type { CurrencyCode } from '../../../domain/money/currency';
import { formatDecimalAmount } from '../../../domain/money/money';
import { formatQuantity } from '../../../domain/money/quantity';
import type { Signature } from '../../../domain/signature/signature';
import { formatCsv } from '../../../domain/text/csv';
import { getContentPath, getPhotoBasePath, getSignatureBasePath } from './archivePaths';

interface ChangeOrderRow extends ChangeOrder {
  costs: ChangeOrderCosts;
  photoPaths: string[];
  signature: Signature | undefined;
  contentPath: string | undefined;
}

function listRows(record: JobRecord): ChangeOrderRow[] {
  const photoPaths = new Map(
    record.photos.map((photo, index) => [photo.id, `${getPhotoBasePath(photo, index)}.jpg`]),
  );
  const contentPaths = new Map<string, string>();
  for (const [hash, content] of Object.entries(record.signedContents)) {
    if (content.type === 'changeOrder') {
      contentPaths.set(content.changeOrderId, getContentPath(hash));
    }
  }
  const signatures = new Map(record.signatures.map((signature) => [signature.id, signature]));
  return record.changeOrders.map((changeOrder) => ({
    ...changeOrder,
    costs: calculateCosts(changeOrder.terms, record.job.currency),
    photoPaths: changeOrder.photoIds.flatMap((id) => photoPaths.get(id) ?? []),
    signature: signatures.get(changeOrder.signatureId ?? ''),
    contentPath: contentPaths.get(changeOrder.id),
  }));
}

function formatApprovalNote({ approverName, method, approvedOn }: ApprovalNote): string {
  return `${approverName}, ${APPROVAL_METHOD_LABELS[method]}, ${approvedOn}`;
}

function formatMaterialLine(line: MaterialLine, currencyCode: CurrencyCode): string {
  const quantityText = compact([formatQuantity(line.qty, 'en-US'), line.unit]).join(' ');
  const unitCostText = formatDecimalAmount(line.unitCostMinor, currencyCode);
  return `${quantityText} × ${line.name} at ${unitCostText}${line.isUntaxed ? ' (not taxed)' : ''}`;
}

export function formatChangeOrdersCsv(record: JobRecord): string {
  const { currency } = record.job;
  const formatAmount = (amountMinor: number): string => formatDecimalAmount(amountMinor, currency);
  return formatCsv(listRows(record), {
    Number: ({ number }) => number,
    Status: ({ status }) => CHANGE_ORDER_STATUS_LABELS[status],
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
    'Unsigned approval': ({ approvalNote }) => approvalNote && formatApprovalNote(approvalNote),
    'Declined or voided (UTC)': ({ cancellation }) => cancellation?.cancelledAtUtc,
    Reason: ({ cancellation }) => cancellation?.reason,
    Photos: ({ photoPaths }) => photoPaths.join(' '),
    'Signature file': ({ signature }) =>
      signature && `${getSignatureBasePath(record, signature)}.json`,
    'Signed content file': ({ contentPath }) => contentPath,
  });
}
