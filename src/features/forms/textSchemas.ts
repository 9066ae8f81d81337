import { string, type StringSchema } from 'yup';

import { MAX_TEXT_LENGTHS } from '../../domain/limits';

/** At least five digits among the usual punctuation, with an optional extension. */
const PHONE_PATTERN = /^(?:[\s+()./-]*\d){5,}[\s).,]*(?:(?:x|ext\.?|#)\s*\d+)?$/i;
const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(?:\.[^\s@,;<>.]+)+$/;

/** Trimmed text of at most `maxLength` characters. Add `.required(message)` to refuse empty text. */
export function createTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .trim()
    .defined()
    .max(
      maxLength,
      ({ value }: { value: string }) =>
        `Use ${maxLength} characters or fewer. This has ${value.length}.`,
    );
}

/** Text that is copied from a contacts app has direction marks and typographic hyphens. */
function normalizePastedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .trim();
}

export const phoneSchema = createTextSchema(MAX_TEXT_LENGTHS.phone)
  .transform(normalizePastedText)
  .matches(PHONE_PATTERN, {
    excludeEmptyString: true,
    message: 'Enter a phone number, like (555) 010-4477.',
  });

export const emailSchema = createTextSchema(MAX_TEXT_LENGTHS.email)
  .transform(normalizePastedText)
  .matches(EMAIL_PATTERN, {
    excludeEmptyString: true,
    message: 'Enter one e-mail address, like name@example.com.',
  });
