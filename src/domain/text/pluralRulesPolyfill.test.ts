import type * as Translation from './translation';

it.each([
  ['en-US', 1, '1 one'],
  ['en-US', 1001, '1,001 other'],
  ['es-MX', 1, '1 one'],
  ['es-MX', 0, '0 other'],
])(
  'formats a plural in %s for %i with only the Intl classes of Hermes',
  (locale, count, expectedText) => {
    Object.assign(Intl, { PluralRules: undefined, Locale: undefined });
    jest.resetModules();
    const { getTranslator } = jest.requireActual<typeof Translation>('./translation');

    const text = getTranslator(locale)('{count, plural, one {# one} other {# other}}', { count });

    expect(text).toBe(expectedText);
  },
);
