import { object, type ObjectSchema, ref, string } from 'yup';

import type { DateRange } from '../../domain/backup/backupCoverage';
import { MIN_PASSPHRASE_LENGTH, normalizePassphrase } from '../../domain/backup/passphrase';

export const SCOPE_LABELS = { all: 'All jobs', range: 'Date range' } as const;

export interface BackupInput extends DateRange {
  scope: keyof typeof SCOPE_LABELS;
  passphrase: string;
  confirmation: string;
}

const normalizedTextSchema = string().defined().transform(normalizePassphrase);

export const backupSchema: ObjectSchema<BackupInput> = object({
  scope: string<BackupInput['scope']>().required(),
  fromDate: string().required(),
  toDate: string()
    .required()
    .test('order', 'Choose the same day as the first date, or a later one.', (toDate, context) => {
      const { scope, fromDate } = context.parent as BackupInput;
      return scope === 'all' || fromDate <= toDate;
    }),
  passphrase: normalizedTextSchema.min(
    MIN_PASSPHRASE_LENGTH,
    `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`,
  ),
  confirmation: normalizedTextSchema.oneOf([ref('passphrase')], 'The two passphrases differ.'),
});
