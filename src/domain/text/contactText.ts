import { compact, uniq } from 'es-toolkit';
import { normalizeTypedText } from './typedText';

const PHONE_EXTENSION_PATTERN = /[\s,;]*(?:x|ext[.=]?|#)\s*\d+$/i;
/** At least five digits among the usual punctuation. */
const PHONE_PATTERN = /^(?:[\s+()./-]*\d){5,}[\s).,]*$/;
const MIN_LOCAL_DIGIT_COUNT = 7;
/** E.164 allows 15 digits after the international prefix. */
const MAX_INTERNATIONAL_DIGIT_COUNT = 15;
const INTERNATIONAL_PREFIX_PATTERN = /^\(?(?:\+|00|011)/;

const EMAIL_PATTERN = /^[^\s@,;:()<>]+@[^\s@,;:()<>.]+(?:\.[^\s@,;:()<>.]+)+$/;
/** A name and its address, as in `"Doe, Pat" <pat@example.com>`. */
const NAMED_ADDRESS_PATTERN = /(?:^|[\s,;])(?:"[^"]*"|[^<>@"])*<([^<>]*)>/g;

/** Removes what pasting adds to a phone number: invisible characters and a "tel:" prefix. */
export function normalizePhoneNumber(text: string): string {
  return normalizeTypedText(text)
    .replace(/^(?:tel|sms):\/*\s*/i, '')
    .replaceAll('%20', ' ');
}

export function removePhoneExtension(phoneNumber: string): string {
  return phoneNumber.replace(PHONE_EXTENSION_PATTERN, '');
}

export function isPhoneNumber(text: string): boolean {
  return PHONE_PATTERN.test(removePhoneExtension(text));
}

export function hasSeveralPhoneNumbers(text: string): boolean {
  const digits = removePhoneExtension(text)
    .replace(INTERNATIONAL_PREFIX_PATTERN, '')
    .replace(/\D/g, '');
  return INTERNATIONAL_PREFIX_PATTERN.test(text)
    ? digits.length > MAX_INTERNATIONAL_DIGIT_COUNT
    : digits.length >= 2 * MIN_LOCAL_DIGIT_COUNT;
}

/** Splits a typed or pasted list, and removes names and "mailto:". The parts are not validated. */
export function splitEmailAddresses(text: string): string[] {
  const parts = normalizeTypedText(text)
    .replace(NAMED_ADDRESS_PATTERN, ' $1')
    .replace(/mailto:([^\s?]*)\S*/gi, '$1')
    .split(/[\s,;]+/);
  return uniq(compact(parts));
}

export function isEmailAddress(text: string): boolean {
  return EMAIL_PATTERN.test(text);
}
