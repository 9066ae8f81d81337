import { string, type StringSchema } from 'yup';

import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import {
  hasVisibleCharacter,
  normalizeTypedText,
  removePhoneExtension,
} from '../../domain/text/typedText';

/** At least five digits among the usual punctuation. */
const PHONE_PATTERN = /^(?:[\s+()./-]*\d){5,}[\s).,]*$/;
const EMAIL_PATTERN = /^[^\s@,;:()<>]+@[^\s@,;:()<>.]+(?:\.[^\s@,;:()<>.]+)+$/;

/** Trimmed text of at most `maxLength` characters. Add `.required(message)` to refuse empty text. */
export function createTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .trim()
    .transform((text: string) => (hasVisibleCharacter(text) ? text : ''))
    .defined()
    .max(
      maxLength,
      ({ value }: { value: string }) =>
        `Use ${maxLength} characters or fewer. This has ${value.length}.`,
    );
}

export const phoneSchema = createTextSchema(MAX_TEXT_LENGTHS.phone)
  .transform(normalizeTypedText)
  .test(
    'isPhoneNumber',
    'Enter a phone number, like (555) 010-4477.',
    (text) => text === '' || PHONE_PATTERN.test(removePhoneExtension(text)),
  );

export const emailSchema = createTextSchema(MAX_TEXT_LENGTHS.email)
  .transform(normalizeTypedText)
  .matches(EMAIL_PATTERN, {
    excludeEmptyString: true,
    message: 'Enter one e-mail address, like name@example.com.',
  });
