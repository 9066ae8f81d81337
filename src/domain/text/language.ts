/** Each language under its own name, which is never translated. */
export const LANGUAGE_NAMES = { en: 'English', es: 'Español' } as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** Returns the language of the text for `locale`. English is the fallback. */
export function getLanguage(locale: string): Language {
  return locale.split('-')[0] === 'es' ? 'es' : 'en';
}

/** Returns a locale with the text of `language` and the region of `locale`: "es-US" from "en-US". */
export function replaceLanguage(locale: string, language: Language): string {
  if (getLanguage(locale) === language) return locale;
  const regionSuffix = /-(?:[A-Z]{2}|\d{3})$/.exec(locale)?.[0] ?? '';
  return language + regionSuffix;
}
