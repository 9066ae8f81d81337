import type { NamedTotal } from '../pdf/documentSummary';
import type { CertificateContent } from './certificate';

/** A job, and the sum of its authorized change orders. */
type PricedJob = Pick<CertificateContent, 'job' | 'totalMinor'>;

/** Returns the original price plus the authorized changes, or null for a job without a price. */
export function calculateFinalPriceMinor({ job, totalMinor }: PricedJob): number | null {
  return job.originalPriceMinor === null ? null : job.originalPriceMinor + totalMinor;
}

/** False for a job with neither a price nor an authorized change order. */
export function hasAmounts({ job, items }: CertificateContent): boolean {
  return job.originalPriceMinor !== null || items.length > 0;
}

/** Returns the amount that page 1 leads with and the QR states. */
export function getHeadlineTotal(content: PricedJob): NamedTotal {
  const finalPriceMinor = calculateFinalPriceMinor(content);
  return finalPriceMinor === null
    ? { name: 'authorizedChanges', amountMinor: content.totalMinor }
    : { name: 'finalPrice', amountMinor: finalPriceMinor };
}

/** Lists the parts of the price, ending in the headline total. */
export function listPriceTotals(content: PricedJob): NamedTotal[] {
  const { originalPriceMinor } = content.job;
  if (originalPriceMinor === null) return [getHeadlineTotal(content)];
  return [
    { name: 'originalPrice', amountMinor: originalPriceMinor },
    { name: 'authorizedChanges', amountMinor: content.totalMinor },
    getHeadlineTotal(content),
  ];
}

/** Lists what was paid and what was left, or nothing when `content` shows no balance. */
export function listBalanceTotals({ balance }: CertificateContent): NamedTotal[] {
  if (!balance) return [];
  const { paidMinor, dueMinor } = balance;
  return [
    { name: 'paid', amountMinor: paidMinor },
    { name: dueMinor < 0 ? 'overpaid' : 'balanceDue', amountMinor: Math.abs(dueMinor) },
  ];
}

/** Lists every total that the parties sign for. */
export function listCertificateTotals(content: CertificateContent): NamedTotal[] {
  return [...listPriceTotals(content), ...listBalanceTotals(content)];
}

/** Lists every total except the headline one. */
export function listSupportingTotals(content: CertificateContent): NamedTotal[] {
  return [...listPriceTotals(content).slice(0, -1), ...listBalanceTotals(content)];
}
