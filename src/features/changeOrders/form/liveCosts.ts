import { ValidationError } from 'yup';

import type { ChangeOrderCosts, CostTerms } from '../../../domain/changeOrder/changeOrderCosts';
import { calculateCostsWithinLimit } from '../../../domain/changeOrder/changeOrderLimits';
import type { CurrencyCode } from '../../../domain/money/currency';
import type { ItemFormInput } from './itemFormInput';
import {
  createItemNumberSchemas,
  type ItemNumberSchemas,
  type OptionalNumberSchema,
} from './itemNumberSchemas';

export type LiveCosts =
  { status: 'valid'; costs: ChangeOrderCosts } | { status: 'invalidNumber' | 'tooLarge' };

function parseField(schema: OptionalNumberSchema, text: string): number {
  return schema.validateSync(text) ?? 0;
}

/** Throws a `ValidationError` for an invalid number. */
function parseCostTerms(
  { kind, laborHours, rateMinor, materials, taxBase, taxRatePct }: ItemFormInput,
  { hours, money, quantity, taxRate }: ItemNumberSchemas,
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
  input: ItemFormInput,
  currencyCode: CurrencyCode,
  locale: string,
): LiveCosts {
  try {
    const terms = parseCostTerms(input, createItemNumberSchemas(currencyCode, locale));
    const costs = calculateCostsWithinLimit(terms, currencyCode);
    return costs ? { status: 'valid', costs } : { status: 'tooLarge' };
  } catch (error) {
    if (ValidationError.isError(error)) return { status: 'invalidNumber' };
    throw error;
  }
}
