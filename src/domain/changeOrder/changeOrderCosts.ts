import { sum, sumBy } from 'es-toolkit';

import type { CurrencyCode } from '../money/currency';
import { calculateLineTotalMinor, calculatePercentageMinor } from '../money/money';
import { type ChangeOrder, filterByStatus } from './changeOrder';
import type { ChangeOrderTerms } from './changeOrderTerms';

/** Every amount is negative for a credit. */
export interface ChangeOrderCosts {
  laborMinor: number;
  /** One total for each of the terms' `materials`. */
  materialLinesMinor: number[];
  taxMinor: number;
  totalMinor: number;
}

export type CostTerms = Pick<
  ChangeOrderTerms,
  'kind' | 'laborHours' | 'rateMinor' | 'materials' | 'tax'
>;

/** Rounds each line, then the tax on their sum. A credit is the exact negative of the charge. */
export function calculateCosts(terms: CostTerms, currencyCode: CurrencyCode): ChangeOrderCosts {
  const sign = terms.kind === 'credit' ? -1 : 1;
  const laborMinor = calculateLineTotalMinor(
    terms.laborHours,
    sign * terms.rateMinor,
    currencyCode,
  );
  const materialLinesMinor = terms.materials.map(({ qty, unitCostMinor }) =>
    calculateLineTotalMinor(qty, sign * unitCostMinor, currencyCode),
  );
  const materialsMinor = sum(materialLinesMinor);
  const taxableMinor = terms.tax?.base === 'all' ? laborMinor + materialsMinor : materialsMinor;
  const taxMinor = calculatePercentageMinor(taxableMinor, terms.tax?.ratePct ?? 0, currencyCode);
  return {
    laborMinor,
    materialLinesMinor,
    taxMinor,
    totalMinor: laborMinor + materialsMinor + taxMinor,
  };
}

export function sumTotalsMinor(changeOrders: readonly ChangeOrder[]): number {
  return sumBy(changeOrders, ({ totalMinor }) => totalMinor);
}

export function sumAuthorizedMinor(changeOrders: readonly ChangeOrder[]): number {
  return sumTotalsMinor(filterByStatus(changeOrders, 'authorized'));
}
