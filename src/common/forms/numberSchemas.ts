import { number, type NumberSchema } from 'yup';
import { MAX_AMOUNT_MINOR, MAX_LABOR_HOURS } from '../../domain/limits';
import { type CurrencyCode, getMinorDigitCount } from '../../domain/money/currency';
import {
  createCurrencyPattern,
  PER_HOUR_PATTERN,
  PER_UNIT_PATTERN,
} from '../../domain/money/currencyPattern';
import { formatDecimalAmount, formatMoney } from '../../domain/money/money';
import { MAX_QUANTITY_DECIMALS } from '../../domain/money/quantity';
import { translateMessage } from '../../domain/text/appTranslation';
import { formatPlainNumber } from '../../domain/text/numberText';
import { parseHours } from '../../domain/text/parseHours';
import { type NumberFormat, type ParsedNumber, parseNumber } from '../../domain/text/parseNumber';
import { defineMessage, type Message } from '../../domain/text/translation';

/** Parses typed text into a number, or null when it is empty. */
export type OptionalNumberSchema = NumberSchema<number | null>;

interface NumberSchemaOptions extends Pick<NumberFormat, 'locale' | 'maxDecimalCount'> {
  parseText: (text: string) => ParsedNumber;
  /** Shows a valid form. Its `example` value is 1.5 with the locale's decimal separator. */
  notANumberMessage: Message<'example'>;
}

function formatParseError(
  result: ParsedNumber,
  { locale, maxDecimalCount, notANumberMessage }: NumberSchemaOptions,
): string {
  if (result.status === 'tooManyDecimals') {
    return translateMessage(
      '{count, plural, =0 {Use a whole number.} one {Use at most one decimal.} =2 {Use at most two decimals.} other {Use at most # decimals.}}',
      { count: maxDecimalCount },
    );
  }
  if (result.status === 'ambiguous') {
    return translateMessage('This could mean {grouped} or {decimal}. Type the one you mean.', {
      grouped: formatPlainNumber(result.groupedValue, locale),
      decimal: formatPlainNumber(result.decimalValue, locale),
    });
  }
  if (result.status === 'superscript') {
    return translateMessage(
      'What do the small digits mean? Type the number with full-size digits.',
    );
  }
  return translateMessage(notANumberMessage, { example: formatPlainNumber(1.5, locale) });
}

function createParsingSchema(options: NumberSchemaOptions): OptionalNumberSchema {
  return number()
    .transform((_value, text: string) => {
      const result = options.parseText(text);
      if (result.status === 'empty') return null;
      return result.status === 'valid' ? result.value : NaN;
    })
    .typeError(({ originalValue }: { originalValue: string }) =>
      formatParseError(options.parseText(originalValue), options),
    )
    .nullable()
    .defined();
}

/** Add `.min`, `.max` and `.required` to the result, each with its message. */
export function createNumberSchema(format: NumberFormat): OptionalNumberSchema {
  return createParsingSchema({
    ...format,
    parseText: (text) => parseNumber(text, format),
    notANumberMessage:
      format.maxDecimalCount === 0
        ? defineMessage('This is not a number. Type it like 12.')
        : defineMessage('This is not a number. Type it like 12 or {example}.'),
  });
}

export function createHoursSchema(locale: string): OptionalNumberSchema {
  const formatRangeMessage = (): string =>
    translateMessage('Enter 0 to {max} hours.', { max: MAX_LABOR_HOURS });
  return createParsingSchema({
    locale,
    maxDecimalCount: MAX_QUANTITY_DECIMALS,
    parseText: (text) => parseHours(text, locale),
    notANumberMessage: defineMessage(
      'This is not a number of hours. Type it like {example}, 1:30 or 45 min.',
    ),
  })
    .min(0, formatRangeMessage)
    .max(MAX_LABOR_HOURS, formatRangeMessage);
}

/** Parses a typed amount of zero or more into minor units, or null when it is empty. */
export function createMoneySchema(
  currencyCode: CurrencyCode,
  locale: string,
): OptionalNumberSchema {
  const maxDecimalCount = getMinorDigitCount(currencyCode);
  return createNumberSchema({
    locale,
    maxDecimalCount,
    unitPattern: createCurrencyPattern(currencyCode, locale),
  })
    .transform((amount: number | null) => amount && Math.round(amount * 10 ** maxDecimalCount))
    .min(0, () => translateMessage('Enter an amount of zero or more.'))
    .max(MAX_AMOUNT_MINOR, () =>
      translateMessage('Enter at most {max}.', {
        max: formatMoney(MAX_AMOUNT_MINOR, currencyCode, locale),
      }),
    );
}

/** As `createMoneySchema`, but refuses an amount per unit, such as "$5/sq ft". */
export function createLumpSumSchema(
  currencyCode: CurrencyCode,
  locale: string,
): OptionalNumberSchema {
  return createMoneySchema(currencyCode, locale).test(
    'isNotPerUnit',
    () => translateMessage('This is a rate. Enter the whole amount.'),
    (_amountMinor, { originalValue }) => !PER_UNIT_PATTERN.test(String(originalValue).trim()),
  );
}

/** As `createMoneySchema`, but refuses any unit other than the hour, such as "$600/day". */
export function createHourlyRateSchema(
  currencyCode: CurrencyCode,
  locale: string,
): OptionalNumberSchema {
  return createMoneySchema(currencyCode, locale).test(
    'isPerHour',
    () => translateMessage('Enter the rate for one hour.'),
    (_rateMinor, { originalValue }) => {
      const text = String(originalValue).trim();
      return PER_HOUR_PATTERN.test(text) || !PER_UNIT_PATTERN.test(text);
    },
  );
}

/** Requires a number, but ignores its hidden field while the field `choiceName` is "none". */
export function requireWithChoice(
  numberSchema: OptionalNumberSchema,
  choiceName: string,
  requiredMessage: Message,
): OptionalNumberSchema {
  return numberSchema.when(choiceName, {
    is: 'none',
    then: (schema) => schema.transform(() => null),
    otherwise: (schema) => schema.required(() => translateMessage(requiredMessage)),
  });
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
