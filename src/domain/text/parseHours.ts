import { MAX_LABOR_HOURS } from '../limits';
import { MAX_QUANTITY_DECIMALS, MINUTES_PER_HOUR } from '../money/quantity';
import { type ParsedNumber, parseNumber } from './parseNumber';
import { normalizeTypedText } from './typedText';

const HOUR_UNIT = String.raw`(?:h|hrs?|hours?|horas?)\.?`;
const MINUTE_UNIT = String.raw`(?:m|mins?|minutes?|minutos?)\.?`;

const HOUR_UNIT_PATTERN = new RegExp(`${HOUR_UNIT}$`, 'i');

/** Each pattern captures the hours, which may be empty, and then the minutes. */
const DURATION_PATTERNS = [
  // "1:20", ":45"
  String.raw`(\d*) ?: ?([0-5]\d)(?: ?${HOUR_UNIT})?`,
  // "1h30", "1 hour and 5 minutes"
  String.raw`(\d+) ?${HOUR_UNIT},? ?(?:and |y )?([0-5]?\d)(?: ?${MINUTE_UNIT})?`,
  // "90 min"
  String.raw`()(\d+) ?${MINUTE_UNIT}`,
].map((source) => new RegExp(`^${source}$`, 'i'));

/** Parses hours typed as a decimal, as a fraction, or with minutes. */
export function parseHours(text: string, locale: string): ParsedNumber {
  const parsedNumber = parseNumber(text, {
    locale,
    maxDecimalCount: MAX_QUANTITY_DECIMALS,
    maxValue: MAX_LABOR_HOURS,
    unitPattern: HOUR_UNIT_PATTERN,
  });
  if (parsedNumber.status !== 'notANumber') return parsedNumber;

  const normalizedText = normalizeTypedText(text).replace(/\s+/g, ' ');
  const match = DURATION_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean);
  if (!match) return parsedNumber;
  const [, hoursText, minutesText] = match;
  const totalMinutes = Number(hoursText) * MINUTES_PER_HOUR + Number(minutesText);
  return { status: 'valid', value: totalMinutes / MINUTES_PER_HOUR };
}
