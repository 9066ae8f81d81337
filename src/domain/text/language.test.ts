import { replaceLanguage } from './language';

it.each([
  ['en-US', 'es', 'es-US'],
  ['es-MX', 'en', 'en-MX'],
  ['es-419', 'en', 'en-419'],
  ['zh-Hans-US', 'es', 'es-US'],
  ['de-DE', 'en', 'de-DE'],
  ['es', 'en', 'en'],
] as const)('converts %s with the language %s to %s', (locale, language, expectedLocale) => {
  expect(replaceLanguage(locale, language)).toBe(expectedLocale);
});
