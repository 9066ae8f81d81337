import { type BackupInput, backupSchema } from './backupSchema';

function buildInput(overrides: Partial<BackupInput>): BackupInput {
  return {
    scope: 'range',
    fromDate: '2027-03-01',
    toDate: '2027-03-01',
    passphrase: 'twelve chars',
    confirmation: 'twelve chars',
    ...overrides,
  };
}

it.each([
  [{ passphrase: ' eleven char ', confirmation: 'eleven char' }, 'Use at least 12 characters.'],
  [{ confirmation: 'Twelve chars' }, 'The two passphrases differ.'],
  [{ toDate: '2027-02-28' }, 'Choose the same day as the first date, or a later one.'],
])('refuses %j', (overrides, expectedMessage) => {
  expect(() => backupSchema.validateSync(buildInput(overrides))).toThrow(expectedMessage);
});

it('accepts a confirmation that differs by a trailing space', () => {
  expect(backupSchema.isValidSync(buildInput({ confirmation: 'twelve chars ' }))).toBe(true);
});

it('ignores the dates when all jobs are chosen', () => {
  expect(backupSchema.isValidSync(buildInput({ scope: 'all', toDate: '2027-02-28' }))).toBe(true);
});
