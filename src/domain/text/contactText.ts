import { compact, uniq } from 'es-toolkit';
import { normalizeTypedText } from './typedText';

const PHONE_EXTENSION_PATTERN = /[\s,;]*(?:x|ext[.=:]?|#)\s*\d+$/i;
/** At least five digits among the usual punctuation. */
const PHONE_PATTERN = /^(?:[\s+()./-]*\d){5,}[\s).,]*$/;
const MIN_LOCAL_DIGIT_COUNT = 7;
/** E.164 allows 15 digits after the international prefix. */
const MAX_INTERNATIONAL_DIGIT_COUNT = 15;
const INTERNATIONAL_PREFIX_PATTERN = /^\(?(?:\+|00|011)/;

/** A whole number, then the last digits of a second one: "303-555-0142/43". Abroad, a slash can group digits. */
const SECOND_NUMBER_PATTERN = /^(?!\+[^1]|00)(?:[^\d/]*\d){10,}\s*\/\s*\d/;
/** A contact card's label, before or after the number: "Cell: …", "… (home)". */
const PHONE_LABEL_PATTERN = /^\p{L}+[.:]+\/*\s*|\s*\(\p{L}+\)$/gu;

const EMAIL_PATTERN = /^[^\s@,;:()<>[\]"]+@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+$/u;
/** The quotes, brackets and sentence punctuation that a copied address brings along. */
const EMAIL_DELIMITER_PATTERN = /^['"‘“«[(]+|['"’”»\]).!]+$/g;
/** A name and its address, as in `"Doe, Pat" <pat@example.com>`. */
const NAMED_ADDRESS_PATTERN = /(?:^|[\s,;])(?:"[^"]*"|[^<>@"])*<([^<>]*)>/g;

/** Removes what pasting adds to a phone number: invisible characters, a label or "tel:", and URL escapes. */
export function normalizePhoneNumber(text: string): string {
  return normalizeTypedText(text)
    .replace(PHONE_LABEL_PATTERN, '')
    .replace(/%20|[•·]/g, ' ')
    .replace(/%2B/i, '+');
}

export function removePhoneExtension(phoneNumber: string): string {
  return phoneNumber.replace(PHONE_EXTENSION_PATTERN, '');
}

export function isPhoneNumber(text: string): boolean {
  return PHONE_PATTERN.test(removePhoneExtension(text));
}

export function hasSeveralPhoneNumbers(text: string): boolean {
  if (SECOND_NUMBER_PATTERN.test(text)) return true;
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
    .replace(/(@[^\s<]+)<mailto:[^>]*>/gi, '$1')
    .replace(NAMED_ADDRESS_PATTERN, ' $1')
    .replace(/mailto:([^\s?]*)\S*/gi, '$1')
    .replaceAll('%40', '@')
    .split(/[\s,;]+/)
    .map((part) => part.replace(EMAIL_DELIMITER_PATTERN, ''));
  return uniq(compact(parts));
}

export function isEmailAddress(text: string): boolean {
  return EMAIL_PATTERN.test(text);
}
