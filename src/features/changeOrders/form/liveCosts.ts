import { ValidationError } from 'yup';

import type { ChangeOrderCosts, CostTerms } from '../../../domain/changeOrder/changeOrderCosts';
import { calculateCostsWithinLimit } from '../../../domain/changeOrder/changeOrderLimits';
import type { CurrencyCode } from '../../../domain/money/currency';
import type { ChangeOrderFormInput } from './changeOrderFormInput';
import {
  createChangeOrderNumberSchemas,
  type ChangeOrderNumberSchemas,
  type OptionalNumberSchema,
} from './changeOrderNumberSchemas';

export type LiveCosts =
  { status: 'valid'; costs: ChangeOrderCosts } | { status: 'invalidNumber' | 'tooLarge' };

function parseField(schema: OptionalNumberSchema, text: string): number {
  return schema.validateSync(text) ?? 0;
}

/** Throws a `ValidationError` for an invalid number. */
function parseCostTerms(
  { kind, laborHours, rateMinor, materials, taxBase, taxRatePct }: ChangeOrderFormInput,
  { hours, money, quantity, taxRate }: ChangeOrderNumberSchemas,
): CostTerms {
  return {
    kind,
    laborHours: parseField(hours, laborHours),
    rateMinor: parseField(money, rateMinor),
    materials: materials.map(({ name, qty, unitCostMinor }) => ({
      name,
      qty: parseField(quantity, qty),
      unitCostMinor: parseField(money, unitCostMinor),
    })),
    tax: taxBase === 'none' ? null : { base: taxBase, ratePct: parseField(taxRate, taxRatePct) },
  };
}

/** Calculates the costs of a form that is still being typed. An empty number counts as zero. */
export function calculateLiveCosts(
  input: ChangeOrderFormInput,
  currencyCode: CurrencyCode,
  locale: string,
): LiveCosts {
  try {
    const terms = parseCostTerms(input, createChangeOrderNumberSchemas(currencyCode, locale));
    const costs = calculateCostsWithinLimit(terms, currencyCode);
    return costs ? { status: 'valid', costs } : { status: 'tooLarge' };
  } catch (error) {
    if (ValidationError.isError(error)) return { status: 'invalidNumber' };
    throw error;
  }
}
