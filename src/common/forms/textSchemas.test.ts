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

it.each(['dana', 'mailto:a@example.com', 'dana@example', 'a@example.com, b@example.com'])(
  'refuses the e-mail address %p',
  (text) => {
    expect(() => emailSchema.validateSync(text)).toThrow('Enter one e-mail address');
  },
);

it.each(['\u200b', '\u200e\u200f', '\u3164', '\u00ad'])(
  'reads the invisible text %j as empty',
  (text) => {
    expect(createTextSchema(80).validateSync(text)).toBe('');
  },
);
