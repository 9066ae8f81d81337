import { MAX_QUANTITY_DECIMALS, QUANTITY_DENOMINATOR } from '../money/quantity';
import { getDecimalSeparator, isGroupSeparator } from './numberText';
import { normalizeTypedText } from './typedText';

const MAX_TEXT_LENGTH = 40;
const GROUP_DIGIT_COUNT = 3;

/** "1,250,000" with one separator throughout, or the Indian "12,50,000", which takes only commas. */
const GROUPED_INTEGER_PATTERN = /^[1-9](?:\d{0,2}([., '])(?:\d{3}\1)*|\d?,(?:\d{2},)+)\d{3}$/;
/** "1,250" or "1.250": the separator could be either kind. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** "3/4", "1 1/2" or "1-1/2". */
const FRACTION_PATTERN = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;
/** "½" or "¹⁄₂". */
const TYPOGRAPHIC_FRACTION_PATTERN = /[¼-¾⅐-⅞]|\p{No}+[⁄/]\p{No}+/gu;
/** A superscript or similar digit, except the exponent of a unit such as "m²". */
const SUPERSCRIPT_PATTERN = /(?<!\p{L})\p{No}/u;

export interface NumberFormat {
  locale: string;
  /** With `MAX_QUANTITY_DECIMALS`, a fraction is accepted too. */
  maxDecimalCount: number;
  /** Decides an ambiguous separator when the grouped value would exceed it. It is not enforced. */
  maxValue?: number;
  /** Matches a unit or symbol that may be typed with the number. */
  unitPattern?: RegExp;
}

export type ParsedNumber =
  | { status: 'valid'; value: number }
  | { status: 'empty' | 'notANumber' | 'superscript' | 'tooManyDecimals' }
  | { status: 'ambiguous'; groupedValue: number; decimalValue: number };

function normalizeCharacters(text: string): string {
  return normalizeTypedText(text).replace(/[’٬]/g, "'").replace(/[٫。]/g, '.').replace(/⁄/g, '/');
}

/** Normalization alone would turn "1½" into "11/2". */
function separateFractions(text: string): string {
  return text.replace(TYPOGRAPHIC_FRACTION_PATTERN, (fraction) => ` ${fraction.normalize('NFKC')}`);
}

function parseFraction(match: RegExpExecArray, sign: number): ParsedNumber {
  const [, wholeText = '0', numeratorText, denominatorText] = match;
  const numerator = Number(numeratorText);
  const denominator = Number(denominatorText);
  // An improper fraction such as "11/2" is usually "1 1/2" without its space.
  if (numerator >= denominator) return { status: 'notANumber' };
  if ((numerator * QUANTITY_DENOMINATOR) % denominator !== 0) return { status: 'tooManyDecimals' };
  return {
    status: 'valid',
    value: (sign * (Number(wholeText) * denominator + numerator)) / denominator,
  };
}

/** The decimal separator is the last point or comma, unless that character occurs twice. */
function splitAtDecimalSeparator(text: string): [integerText: string, decimalText: string] {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (index === -1 || text.indexOf(text.charAt(index)) !== index) return [text, ''];
  return [text.slice(0, index), text.slice(index + 1)];
}

function parseDecimal(
  text: string,
  sign: number,
  { locale, maxDecimalCount, maxValue = Infinity }: NumberFormat,
): ParsedNumber {
  const [integerText, decimalText] = splitAtDecimalSeparator(text);
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText);
  if (!/\d/.test(text) || !isIntegerValid || !/^\d*$/.test(decimalText)) {
    return { status: 'notANumber' };
  }

  // Adding 0 turns the negative zero of "-0" into 0.
  const value = sign * Number(`0${integerText.replace(/\D/g, '')}.${decimalText}`) + 0;
  const groupedValue = sign * Number(integerText + decimalText);
  const canBeGrouped = AMBIGUOUS_PATTERN.test(text) && groupedValue <= maxValue;
  if (canBeGrouped && !text.includes(getDecimalSeparator(locale))) {
    const separator = text.charAt(integerText.length);
    return maxDecimalCount < GROUP_DIGIT_COUNT && isGroupSeparator(separator, locale)
      ? { status: 'valid', value: groupedValue }
      : { status: 'ambiguous', groupedValue, decimalValue: value };
  }
  return decimalText.length > maxDecimalCount
    ? { status: 'tooManyDecimals' }
    : { status: 'valid', value };
}

/**
 * Parses a number as people type it. Either separator can mark decimals, because some keyboards
 * offer only the other one.
 */
export function parseNumber(text: string, format: NumberFormat): ParsedNumber {
  const trimmedText = text.trim();
  if (trimmedText === '') return { status: 'empty' };
  if (trimmedText.length > MAX_TEXT_LENGTH) return { status: 'notANumber' };

  const separatedText = separateFractions(trimmedText);
  if (SUPERSCRIPT_PATTERN.test(separatedText)) return { status: 'superscript' };

  const signedText = normalizeCharacters(separatedText);
  const sign = signedText.startsWith('-') ? -1 : 1;
  const magnitudeText = signedText
    .replace(/^[-+]\s*/, '')
    .replace(format.unitPattern ?? '', '')
    .trim();
  const fractionMatch = FRACTION_PATTERN.exec(magnitudeText);
  return fractionMatch && format.maxDecimalCount === MAX_QUANTITY_DECIMALS
    ? parseFraction(fractionMatch, sign)
    : parseDecimal(magnitudeText, sign, format);
}
