import { getDecimalSeparator, isGroupSeparator } from './numberText';
import { normalizeTypedText } from './typedText';

const MAX_TEXT_LENGTH = 40;
const GROUP_DIGIT_COUNT = 3;

/** "1,250,000", or the Indian "12,50,000", with one separator throughout. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., '])(?:\d{2,3}\1)*\d{3}$/;
/** "1,250" or "1.250": the separator could be either kind. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

export interface NumberFormat {
  locale: string;
  maxDecimalCount: number;
  /** Matches a unit or symbol that may be typed with the number. */
  unitPattern?: RegExp;
}

export type ParsedNumber =
  | { status: 'valid'; value: number }
  | { status: 'empty' | 'notANumber' | 'tooManyDecimals' }
  | { status: 'ambiguous'; groupedValue: number; decimalValue: number };

function normalizeCharacters(text: string): string {
  return normalizeTypedText(text).replace(/[’٬]/g, "'").replace(/٫/g, '.');
}

/** The decimal separator is the last point or comma, unless that character occurs twice. */
function splitAtDecimalSeparator(text: string): [integerText: string, decimalText: string] {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (index === -1 || text.indexOf(text.charAt(index)) !== index) return [text, ''];
  return [text.slice(0, index), text.slice(index + 1)];
}

function parseMagnitude(
  text: string,
  sign: number,
  { locale, maxDecimalCount }: NumberFormat,
): ParsedNumber {
  const [integerText, decimalText] = splitAtDecimalSeparator(text);
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText);
  if (!/\d/.test(text) || !isIntegerValid || !/^\d*$/.test(decimalText)) {
    return { status: 'notANumber' };
  }

  // Adding 0 turns the negative zero of "-0" into 0.
  const value = sign * Number(`0${integerText.replace(/\D/g, '')}.${decimalText}`) + 0;
  if (AMBIGUOUS_PATTERN.test(text) && !text.includes(getDecimalSeparator(locale))) {
    const groupedValue = sign * Number(integerText + decimalText);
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

  const signedText = normalizeCharacters(trimmedText);
  const sign = signedText.startsWith('-') ? -1 : 1;
  const magnitudeText = signedText
    .replace(/^[-+]\s*/, '')
    .replace(format.unitPattern ?? '', '')
    .trim();
  return parseMagnitude(magnitudeText, sign, format);
}
