import { object, type ObjectSchema, ref, string } from 'yup';
import { MIN_PASSPHRASE_LENGTH, normalizePassphrase } from '../../domain/backup/passphrase';
import { translateMessage } from '../../domain/text/appTranslation';

export interface NewPassphraseInput {
  passphrase: string;
  confirmation: string;
}

const normalizedTextSchema = string().defined().transform(normalizePassphrase);

export const newPassphraseSchema: ObjectSchema<NewPassphraseInput> = object({
  passphrase: normalizedTextSchema.min(MIN_PASSPHRASE_LENGTH, () =>
    translateMessage('Use at least {count} characters.', { count: MIN_PASSPHRASE_LENGTH }),
  ),
  confirmation: normalizedTextSchema.oneOf([ref('passphrase')], () =>
    translateMessage('The two passphrases differ.'),
  ),
});

export const existingPassphraseSchema = object({
  passphrase: string().required(() => translateMessage('Enter the passphrase.')),
});
