import { sum, sumBy } from 'es-toolkit';

import type { CurrencyCode } from '../money/currency';
import { calculateLineTotalMinor, calculatePercentageMinor } from '../money/money';
import { type ChangeOrder, filterByStatus } from './changeOrder';
import type { ChangeOrderTerms } from './changeOrderTerms';

/** Every amount is negative for a credit. */
export interface ChangeOrderCosts {
  /** Omitted when the terms have no flat price. */
  flatPriceMinor?: number;
  laborMinor: number;
  /** One total for each of the terms' `materials`. */
  materialLinesMinor: number[];
  taxMinor: number;
  totalMinor: number;
}

export type CostTerms = Pick<
  ChangeOrderTerms,
  'kind' | 'flatPriceMinor' | 'laborHours' | 'rateMinor' | 'materials' | 'tax'
>;

type LineCosts = Omit<ChangeOrderCosts, 'taxMinor' | 'totalMinor'>;

/** Sums the lines that the tax of `terms` applies to. A flat price is taxed as labor is. */
export function sumTaxableMinor(
  { materials, tax }: CostTerms,
  { flatPriceMinor = 0, laborMinor, materialLinesMinor }: LineCosts,
): number {
  const materialsMinor = sum(materialLinesMinor.filter((_, index) => !materials[index]?.isUntaxed));
  return tax?.base === 'all' ? flatPriceMinor + laborMinor + materialsMinor : materialsMinor;
}

/** Rounds each line, then the tax on their sum. A credit is the exact negative of the charge. */
export function calculateCosts(terms: CostTerms, currencyCode: CurrencyCode): ChangeOrderCosts {
  const { kind, flatPriceMinor, laborHours, rateMinor, materials, tax } = terms;
  const calculateLineMinor = (qty: number, unitCostMinor: number): number =>
    calculateLineTotalMinor(qty, kind === 'credit' ? -unitCostMinor : unitCostMinor, currencyCode);
  const lineCosts: LineCosts = {
    ...(flatPriceMinor !== undefined && { flatPriceMinor: calculateLineMinor(1, flatPriceMinor) }),
    laborMinor: calculateLineMinor(laborHours, rateMinor),
    materialLinesMinor: materials.map(({ qty, unitCostMinor }) =>
      calculateLineMinor(qty, unitCostMinor),
    ),
  };
  const subtotalMinor =
    (lineCosts.flatPriceMinor ?? 0) + lineCosts.laborMinor + sum(lineCosts.materialLinesMinor);
  const taxableMinor = sumTaxableMinor(terms, lineCosts);
  const taxMinor = calculatePercentageMinor(taxableMinor, tax?.ratePct ?? 0, currencyCode);
  return { ...lineCosts, taxMinor, totalMinor: subtotalMinor + taxMinor };
}

export function sumTotalsMinor(changeOrders: readonly ChangeOrder[]): number {
  return sumBy(changeOrders, ({ totalMinor }) => totalMinor);
}

export function sumAuthorizedMinor(changeOrders: readonly ChangeOrder[]): number {
  return sumTotalsMinor(filterByStatus(changeOrders, 'authorized'));
}
