// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { memoize } from 'es-toolkit';
import { IntlMessageFormat } from 'intl-messageformat';

import { getLanguage, type Language } from './language';
import spanishMessages from './spanishMessages.json';

/** Tells apart equal English texts that translate differently: "[status] Open". It is not shown. */
const CONTEXT_PATTERN = /^\[[a-z ]+\] /;

const CATALOGS: Record<Language, Partial<Record<string, string>>> = { en: {}, es: spanishMessages };

/** English text in ICU message syntax, which is also its key in each catalog. */
export type Message = string;

export type MessageValues = Record<string, string | number>;

export type Translator = (message: Message, values?: MessageValues) => string;

/** Marks a constant for translation. Pass the result to a `Translator` where it is shown. */
export function defineMessage(englishText: string): Message {
  return englishText;
}

/** Returns the translator for the language of `locale`. Its identity is stable. */
export const getTranslator = memoize((locale: string): Translator => {
  const language = getLanguage(locale);
  const getMessageFormat = memoize((key: string) => {
    const pattern = CATALOGS[language][key] ?? key.replace(CONTEXT_PATTERN, '');
    return new IntlMessageFormat(pattern, `${language}-US`, undefined, { ignoreTag: true });
  });
  return (message, values) => getMessageFormat(message).format(values) as string;
});
