import { number, type NumberSchema } from 'yup';

import { MAX_AMOUNT_MINOR } from '../../domain/limits';
import { type CurrencyCode, getMinorDigitCount } from '../../domain/money/currency';
import { createCurrencyPattern, formatDecimalAmount, formatMoney } from '../../domain/money/money';
import { formatPlainNumber } from '../../domain/text/numberText';
import { type NumberFormat, parseNumber } from '../../domain/text/parseNumber';

const DECIMAL_LIMIT_MESSAGES = [
  'Use a whole number.',
  'Use at most one decimal.',
  'Use at most two decimals.',
  'Use at most three decimals.',
  'Use at most four decimals.',
];

function getParseErrorMessage(text: string, format: NumberFormat): string | undefined {
  const result = parseNumber(text, format);
  if (result.status === 'tooManyDecimals') return DECIMAL_LIMIT_MESSAGES[format.maxDecimalCount];
  if (result.status === 'ambiguous') {
    const decimalText = formatPlainNumber(result.decimalValue, format.locale);
    return `This could mean ${result.groupedValue} or ${decimalText}. Type the one you mean.`;
  }
  return 'This is not a number. Use digits only.';
}

/**
 * Parses typed text into a number, or null when it is empty. Add `.min`, `.max` and `.required`,
 * each with its message.
 */
export function createNumberSchema(format: NumberFormat): NumberSchema<number | null> {
  return number()
    .transform((_value, text: string) => {
      const result = parseNumber(text, format);
      if (result.status === 'empty') return null;
      return result.status === 'valid' ? result.value : NaN;
    })
    .typeError(({ originalValue }: { originalValue: string }) =>
      getParseErrorMessage(originalValue, format),
    )
    .nullable()
    .defined();
}

/** Parses a typed amount of zero or more into minor units, or null when it is empty. */
export function createMoneySchema(
  currencyCode: CurrencyCode,
  locale: string,
): NumberSchema<number | null> {
  const maxDecimalCount = getMinorDigitCount(currencyCode);
  return createNumberSchema({
    locale,
    maxDecimalCount,
    unitPattern: createCurrencyPattern(currencyCode, locale),
  })
    .transform((amount: number | null) => amount && Math.round(amount * 10 ** maxDecimalCount))
    .min(0, 'Enter an amount of zero or more.')
    .max(MAX_AMOUNT_MINOR, `Enter at most ${formatMoney(MAX_AMOUNT_MINOR, currencyCode, locale)}.`);
}

/** Formats a stored amount as the initial text of a money field. */
export function formatMoneyInput(
  amountMinor: number | null,
  currencyCode: CurrencyCode,
  locale: string,
): string {
  return amountMinor === null
    ? ''
    : formatPlainNumber(formatDecimalAmount(amountMinor, currencyCode), locale);
}
