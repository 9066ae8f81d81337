// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { memoize, once } from 'es-toolkit';
import { type Formatters, IntlMessageFormat } from 'intl-messageformat';

import { getLanguage, type Language } from './language';
import spanishMessages from './spanishMessages.json';

/** Tells apart equal English texts that translate differently: "[status] Open". It is not shown. */
const CONTEXT_PATTERN = /^\[[a-z ]+\] /;

const CATALOGS: Record<Language, Partial<Record<string, string>>> = { en: {}, es: spanishMessages };

/**
 * Text that is not yet translated, and needs a value for each `ArgumentName`. It is not a string,
 * so that showing it without a `Translator` is a type error.
 */
export interface Message<ArgumentName extends string = never> {
  /** The English text, in ICU message syntax. */
  readonly catalogKey: string;
  /** Never set: it only makes the compiler compare `ArgumentName`. */
  readonly argumentName?: ArgumentName;
}

/** Excludes a computed string, which the catalog's test could not find. */
type StringLiteral<Text extends string> = string extends Text ? never : Text;

export type MessageValues<Name extends string = string> = Record<Name, string | number>;

export type Translator = <Text extends string, Name extends string = never>(
  message: StringLiteral<Text> | Message<Name>,
  ...values: [Name] extends [never] ? [values?: MessageValues] : [values: MessageValues<Name>]
) => string;

/** Marks a constant for translation. Pass the result to a `Translator` where it is shown. */
export function defineMessage<Text extends string, Name extends string = never>(
  englishText: StringLiteral<Text>,
): Message<Name> {
  return { catalogKey: englishText };
}

/** By default each message constructs its own Intl objects, each a native call under Hermes. */
function createSharedFormatters(locale: string): Formatters {
  return {
    getDateTimeFormat: once(() => new Intl.DateTimeFormat(locale)),
    getNumberFormat: once(() => new Intl.NumberFormat(locale)),
    // eslint-disable-next-line no-restricted-properties -- intl-pluralrules installs it.
    getPluralRules: once(() => new Intl.PluralRules(getLanguage(locale))),
  };
}

/** Returns the translator for the language of `locale`. Its identity is stable. */
export const getTranslator = memoize((locale: string): Translator => {
  const language = getLanguage(locale);
  const options = { formatters: createSharedFormatters(locale), ignoreTag: true };
  const getMessageFormat = memoize((catalogKey: string) => {
    const pattern = CATALOGS[language][catalogKey] ?? catalogKey.replace(CONTEXT_PATTERN, '');
    return new IntlMessageFormat(pattern, language, undefined, options);
  });
  return (message: string | Message<string>, ...[values]: [values?: MessageValues]) => {
    const catalogKey = typeof message === 'string' ? message : message.catalogKey;
    return getMessageFormat(catalogKey).format(values) as string;
  };
});
