import { createMoneySchema } from '../../../common/forms/numberSchemas';
import type { CurrencyCode } from '../../../domain/money/currency';

/** An amount with a currency sign at the end of a text, and the punctuation before it. */
const TRAILING_PRICE_PATTERN =
  /[,:;]?\s+(?:[-–—=] )?(\p{Sc} ?\d[\d.,]*|(?<!\d\s)\d[\d.,]* ?\p{Sc})$/u;

/** The end of a description before a price for each unit: "3 sheets at". */
const MULTIPLIER_PATTERN = /(?:\s(?:at|a|x)|[×@])$/;

export interface PricedDescription {
  description: string;
  priceMinor: number;
}

/** Splits "Anti-slip, $350". Returns null unless `text` ends in an amount of `currencyCode`. */
export function splitTrailingPrice(
  text: string,
  currencyCode: CurrencyCode,
  locale: string,
): PricedDescription | null {
  const [description = '', priceText] = text.trim().split(TRAILING_PRICE_PATTERN);
  if (priceText === undefined || MULTIPLIER_PATTERN.test(description)) return null;
  const schema = createMoneySchema(currencyCode, locale).required();
  return schema.isValidSync(priceText) ? { description, priceMinor: schema.cast(priceText) } : null;
}
