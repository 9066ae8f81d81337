import {
  createHourlyRateSchema,
  createLumpSumSchema,
  createMoneySchema,
  createNumberSchema,
  formatMoneyInput,
} from './numberSchemas';

describe.each(['en-US', 'de-DE'])('a quantity in %s', (locale) => {
  const schema = createNumberSchema({ locale, maxDecimalCount: 4 });

  it.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    ['.5', 0.5],
    [' 85 ', 85],
    ['85.', 85],
    ['0,125', 0.125],
    ['1,250,000', 1_250_000],
    ['12,50,000', 1_250_000],
    ['1’250.5', 1250.5],
    ['１２．５', 12.5],
    ['١٢٫٥', 12.5],
    ['3/4', 0.75],
    ['1 1/2', 1.5],
    ['1½', 1.5],
    ['1¹⁄₂', 1.5],
    ['2-1/3', 7 / 3],
    ['-5', -5],
    ['−5', -5],
    ['-0', 0],
    ['  ', null],
  ])('reads %p as %p', (text, expected) => {
    expect(schema.validateSync(text)).toBe(expected);
  });

  it.each([
    '1e3',
    '1.2.3',
    'two',
    '-',
    '.',
    '0x10',
    '11/2',
    '1/0',
    '1.5/2',
    '12.50.000',
    '12 50 000',
    '1,250,00,000',
    '2x4',
    '1:30',
    '1 5',
    '1,25.00',
    '--5',
    '9'.repeat(41),
  ])('refuses %p as not a number', (text) => {
    expect(() => schema.validateSync(text)).toThrow('This is not a number');
  });

  it.each(['10²', '12⁹⁸', '1₂', '1②'])('asks what the small digits of %p mean', (text) => {
    expect(() => schema.validateSync(text)).toThrow('What do the small digits mean?');
  });

  it('refuses a fraction that cannot be multiplied exactly', () => {
    expect(() => schema.validateSync('1/7')).toThrow('Use at most 4 decimals.');
  });
});

it.each([
  ['6,625', 'en-US'],
  ['6.625', 'de-DE'],
])('reads %p in %s as a decimal when the grouped value exceeds maxValue', (text, locale) => {
  const schema = createNumberSchema({ locale, maxDecimalCount: 4, maxValue: 100 });

  expect(schema.validateSync(text)).toBe(6.625);
});

it.each([
  ['1,250', 'en-US', 'This could mean 1250 or 1.25.'],
  ['1.250', 'de-DE', 'This could mean 1250 or 1,25.'],
])('refuses the quantity %p in %s as ambiguous', (text, locale, expectedMessage) => {
  const schema = createNumberSchema({ locale, maxDecimalCount: 4 });

  expect(() => schema.validateSync(text)).toThrow(expectedMessage);
});

describe('an amount', () => {
  it.each([
    ['$1,250.00', 'USD', 'en-US', 125_000],
    ['$1,250.00', 'USD', 'de-DE', 125_000],
    ['1.250,00', 'USD', 'en-US', 125_000],
    ['1 250,00', 'USD', 'en-US', 125_000],
    ['1\u202f250,00\u00a0€', 'EUR', 'fr-FR', 125_000],
    ['1,250', 'USD', 'en-US', 125_000],
    ['1.250', 'EUR', 'de-DE', 125_000],
    ['$.50', 'USD', 'en-US', 50],
    ['\u202a$85\u200b', 'USD', 'en-US', 8500],
    ['$1,250.00 USD', 'USD', 'en-US', 125_000],
    ['CAD $85', 'CAD', 'en-CA', 8500],
    ['CA$85', 'CAD', 'en-US', 8500],
    ['85,50 $ CAD', 'CAD', 'fr-CA', 8550],
    ['85 usd', 'USD', 'en-US', 8500],
    ['$85', 'CAD', 'en-US', 8500],
    ['$85/hr', 'USD', 'en-US', 8500],
    ['85 dollars an hour', 'USD', 'en-US', 8500],
    ['$4.25 per sq. ft.', 'USD', 'en-US', 425],
    ['12.50 ea', 'USD', 'en-US', 1250],
    ['US$85', 'USD', 'en-US', 8500],
    ['45 €/m²', 'EUR', 'de-DE', 4500],
    ['85,-', 'USD', 'en-US', 8500],
    ['1.250,– €', 'EUR', 'de-DE', 125_000],
    ['Fr. 85.--', 'CHF', 'de-CH', 8500],
    ['Rs. 12,50,000/-', 'INR', 'en-IN', 125_000_000],
    ['8,500円', 'JPY', 'ja-JP', 8500],
    ['19.99', 'USD', 'en-US', 1999],
    ['0', 'USD', 'en-US', 0],
    ['¥1,250', 'JPY', 'ja-JP', 1250],
    ['12.505', 'KWD', 'en-US', 12_505],
    ['9,999,999,999.99', 'USD', 'en-US', 999_999_999_999],
  ] as const)(
    'reads %p of %s in %s as %p minor units',
    (text, currencyCode, locale, expectedMinor) => {
      expect(createMoneySchema(currencyCode, locale).validateSync(text)).toBe(expectedMinor);
    },
  );

  it.each([
    ['12.505', 'USD', 'Use at most two decimals.'],
    ['12.5', 'JPY', 'Use a whole number.'],
    ['1,250', 'KWD', 'This could mean 1250 or 1.25.'],
    ['€85', 'USD', 'This is not a number'],
    ['8,500円', 'USD', 'This is not a number'],
    ['80/100', 'USD', 'This is not a number'],
    ['80-100', 'USD', 'This is not a number'],
    ['85-', 'USD', 'This is not a number'],
    ['$85/2 hr', 'USD', 'This is not a number'],
    ['50¢', 'USD', 'This is not a number'],
    ['5k', 'USD', 'This is not a number'],
    ['$12⁹⁸', 'USD', 'What do the small digits mean?'],
    ['-$5', 'USD', 'Enter an amount of zero or more.'],
    ['10000000000', 'USD', 'Enter at most $9,999,999,999.99.'],
  ] as const)('refuses %p of %s with %p', (text, currencyCode, expectedMessage) => {
    expect(() => createMoneySchema(currencyCode, 'en-US').validateSync(text)).toThrow(
      expectedMessage,
    );
  });

  it.each([
    ['USD', 'en-US'],
    ['JPY', 'en-US'],
    ['KWD', 'en-US'],
    ['KWD', 'de-DE'],
  ] as const)('reads back its initial text for %s in %s', (currencyCode, locale) => {
    const text = formatMoneyInput(1250, currencyCode, locale);

    expect(createMoneySchema(currencyCode, locale).validateSync(text)).toBe(1250);
  });
});

it.each([
  ['12€50', 'EUR', 'fr-FR', 'This is not a number'],
  ['Q.50', 'GTQ', 'es-GT', 'This is not a number'],
  ['S/.50', 'PEN', 'es-PE', 'This is not a number'],
  ['3.499', 'CAD', 'fr-CA', 'This could mean 3499 or 3,499.'],
] as const)(
  'refuses the ambiguous amount %p of %s in %s',
  (text, currencyCode, locale, expectedMessage) => {
    expect(() => createMoneySchema(currencyCode, locale).validateSync(text)).toThrow(
      expectedMessage,
    );
  },
);

describe('createHourlyRateSchema', () => {
  it.each([
    '85',
    '$85/hr',
    '85 an hour',
    '85 la hora',
    '85/man hour',
    '$85 per man-hour',
    '85/labor hr',
    '85 por hora hombre',
  ])('accepts "%s"', (text) => {
    expect(createHourlyRateSchema('USD', 'en-US').validateSync(text)).toBe(8500);
  });

  it.each(['$600/day', '85 per half hour', '85 per half-hour', '600/man-day', '2/min'])(
    'refuses "%s"',
    (text) => {
      expect(() => createHourlyRateSchema('USD', 'en-US').validateSync(text)).toThrow(
        'Enter the rate for one hour.',
      );
    },
  );
});

it('refuses a lump sum per unit', () => {
  expect(() => createLumpSumSchema('USD', 'en-US').validateSync('$5/sq ft')).toThrow(
    'This is a rate. Enter the whole amount.',
  );
});
