import { ValidationError } from 'yup';
import type { ChangeOrderCosts, CostTerms } from '../../../domain/changeOrder/changeOrderCosts';
import { calculateCostsWithinLimit } from '../../../domain/changeOrder/changeOrderLimits';
import type { CurrencyCode } from '../../../domain/money/currency';
import type { ChangeOrderFormInput } from './changeOrderFormInput';
import {
  type ChangeOrderNumberSchemas,
  createChangeOrderNumberSchemas,
} from './changeOrderNumberSchemas';
import { convertOutputToCostTerms, type PriceOutput } from './changeOrderSchema';
import { separateUnit } from './materialLineSchema';

export type LiveCosts =
  | { status: 'valid'; terms: CostTerms; costs: ChangeOrderCosts }
  | { status: 'invalidNumber' | 'tooLarge' };

/** Requires no field, and throws a `ValidationError` for an invalid number. */
function parsePriceFields(
  input: ChangeOrderFormInput,
  { flatPrice, hours, hourlyRate, unitCost, quantity, taxRate }: ChangeOrderNumberSchemas,
): PriceOutput {
  return {
    kind: input.kind,
    flatPrice: flatPrice.validateSync(input.flatPrice),
    laborHours: hours.validateSync(input.laborHours),
    hourlyRate: hourlyRate.validateSync(input.hourlyRate),
    materials: input.materials.map(separateUnit).map((line) => ({
      ...line,
      qty: quantity.validateSync(line.qty),
      unitCost: unitCost.validateSync(line.unitCost),
    })),
    taxBase: input.taxBase,
    taxRatePct: input.taxBase === 'none' ? null : taxRate.validateSync(input.taxRatePct),
  };
}

/** Calculates the costs of a form that is still being typed. An empty amount counts as zero. */
export function calculateLiveCosts(
  input: ChangeOrderFormInput,
  currencyCode: CurrencyCode,
  locale: string,
): LiveCosts {
  try {
    const schemas = createChangeOrderNumberSchemas(currencyCode, locale);
    const terms = convertOutputToCostTerms(parsePriceFields(input, schemas));
    const costs = calculateCostsWithinLimit(terms, currencyCode);
    return costs ? { status: 'valid', terms, costs } : { status: 'tooLarge' };
  } catch (error) {
    if (ValidationError.isError(error)) return { status: 'invalidNumber' };
    throw error;
  }
}
