import { string, type StringSchema } from 'yup';
import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import { translateMessage } from '../../domain/text/appTranslation';
import {
  hasSeveralPhoneNumbers,
  isEmailAddress,
  isPhoneNumber,
  normalizePhoneNumber,
  splitEmailAddresses,
} from '../../domain/text/contactText';
import { hasVisibleCharacter, replaceLoneSurrogates } from '../../domain/text/typedText';

/** Trimmed text of at most `maxLength` characters. Add `.required(message)` to refuse empty text. */
export function createTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .trim()
    .transform((text: string) => (hasVisibleCharacter(text) ? replaceLoneSurrogates(text) : ''))
    .defined()
    .max(maxLength, ({ value }: { value: string }) =>
      translateMessage('Use {maxLength} characters or fewer. This has {length}.', {
        maxLength,
        length: value.length,
      }),
    );
}

export const phoneSchema = createTextSchema(MAX_TEXT_LENGTHS.phone)
  .transform(normalizePhoneNumber)
  .test('isPhoneNumber', (text, { createError }) => {
    if (text === '' || text.length > MAX_TEXT_LENGTHS.phone) return true;
    if (hasSeveralPhoneNumbers(text)) {
      return createError({
        message: translateMessage('This looks like two phone numbers. Enter one.'),
      });
    }
    return (
      isPhoneNumber(text) ||
      createError({ message: translateMessage('Enter a phone number, like (555) 010-4477.') })
    );
  });

/** Leaves room for the names that pasted addresses carry. Longer text is refused without parsing. */
const MAX_PASTED_EMAIL_LENGTH = 1000;

/** One or several addresses, normalized to "a@example.com, b@example.com". */
export const emailSchema = createTextSchema(MAX_TEXT_LENGTHS.email)
  .transform((text: string) =>
    text.length > MAX_PASTED_EMAIL_LENGTH ? text : splitEmailAddresses(text).join(', '),
  )
  .test(
    'isEmailAddress',
    () =>
      translateMessage('Enter an e-mail address, like name@example.com. Put a comma between two.'),
    (text) =>
      text === '' || text.length > MAX_TEXT_LENGTHS.email || text.split(', ').every(isEmailAddress),
  );
