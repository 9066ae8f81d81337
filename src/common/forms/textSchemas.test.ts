import { createTextSchema, emailSchema, phoneSchema } from './textSchemas';

it('states the limit and the length of text that is too long', () => {
  expect(() => createTextSchema(3).validateSync('abcde')).toThrow(
    'Use 3 characters or fewer. This has 5.',
  );
});

it.each(['', '(555) 010-4477', '+44 20 7946 0958', '555.010.4477 ext. 12', '030/901820'])(
  'accepts the phone number %p',
  (text) => {
    expect(phoneSchema.validateSync(text)).toBe(text);
  },
);

it('removes the invisible characters of a pasted phone number', () => {
  expect(phoneSchema.validateSync('\u202a(555)\u00a0010\u20114477\u202c')).toBe('(555) 010-4477');
});

it.each(['call me', '123', 'dana@example.com'])('refuses the phone number %p', (text) => {
  expect(() => phoneSchema.validateSync(text)).toThrow('Enter a phone number');
});

it('trims an e-mail address', () => {
  expect(emailSchema.validateSync(' Dana+roof@example.com ')).toBe('Dana+roof@example.com');
});

it.each([
  ['a@example.com,b@example.com', 'a@example.com, b@example.com'],
  ['a@example.com; b@example.com;', 'a@example.com, b@example.com'],
  ['Pat Doe <pat@example.com>', 'pat@example.com'],
  ['"Doe, Pat" <pat@example.com>; Lee <lee@example.com>', 'pat@example.com, lee@example.com'],
  ['a@example.com, Doe, Pat <pat@example.com>', 'a@example.com, pat@example.com'],
  ["'pat@example.com'; 'al@example.com'", 'pat@example.com, al@example.com'],
  ['“pat@example.com”.', 'pat@example.com'],
  ["o'brien@example.com", "o'brien@example.com"],
  ['pat@example.com<mailto:pat@example.com>', 'pat@example.com'],
  ['mailto:pat%40example.com', 'pat@example.com'],
  ['<pat@example.com>', 'pat@example.com'],
  ['mailto:pat@example.com?subject=Roof', 'pat@example.com'],
])('reads the pasted e-mail text %p as %p', (text, expectedText) => {
  expect(emailSchema.validateSync(text)).toBe(expectedText);
});

it.each(['dana', 'dana@example', 'a@example.com, b', 'dana smith@example.com'])(
  'refuses the e-mail address %p',
  (text) => {
    expect(() => emailSchema.validateSync(text)).toThrow('Enter an e-mail address');
  },
);

it.each([
  ['tel:+1-555-010-4477', '+1-555-010-4477'],
  ['555\ufe0d-010-4477', '555-010-4477'],
  ['011 44 20 7946 0958', '011 44 20 7946 0958'],
])('reads the pasted phone text %p as %p', (text, expectedText) => {
  expect(phoneSchema.validateSync(text)).toBe(expectedText);
});

it.each(['555-010-4477 / 555-010-4478', '555-0142 555-0143', '+1 555 010 4477, +1 555 010 4478'])(
  'asks for one of the phone numbers in %p',
  (text) => {
    expect(() => phoneSchema.validateSync(text)).toThrow('This looks like two phone numbers.');
  },
);

it('replaces a lone surrogate and keeps a whole emoji', () => {
  expect(createTextSchema(80).validateSync('🏠 Roof \ud83c')).toBe('🏠 Roof \ufffd');
});

it.each(['\u200b', '\u200e\u200f', '\u3164', '\u00ad'])(
  'reads the invisible text %j as empty',
  (text) => {
    expect(createTextSchema(80).validateSync(text)).toBe('');
  },
);

it.each([
  ['Cell: 303-555-0142', '303-555-0142'],
  ['303-555-0142 (home)', '303-555-0142'],
  ['303•555•0142', '303 555 0142'],
  ['tel:%2B13035550142', '+13035550142'],
  ['0049 30 1234/5678', '0049 30 1234/5678'],
])('reads the pasted phone text %p as %p', (text, expectedText) => {
  expect(phoneSchema.validateSync(text)).toBe(expectedText);
});

it('refuses a phone number with a second ending', () => {
  expect(phoneSchema.isValidSync('+1 303-555-0142/43')).toBe(false);
});
