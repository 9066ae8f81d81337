import { newPassphraseSchema } from './passphraseSchemas';

it.each([
  [' eleven char ', 'eleven char', 'Use at least 12 characters.'],
  ['twelve chars', 'Twelve chars', 'The two passphrases differ.'],
])('refuses "%s" confirmed as "%s"', (passphrase, confirmation, expectedMessage) => {
  expect(() => newPassphraseSchema.validateSync({ passphrase, confirmation })).toThrow(
    expectedMessage,
  );
});

it('accepts a confirmation that differs by a trailing space', () => {
  const input = { passphrase: 'twelve chars', confirmation: 'twelve chars ' };

  expect(newPassphraseSchema.isValidSync(input)).toBe(true);
});
