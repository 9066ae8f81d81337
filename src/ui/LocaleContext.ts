import { createContext, use } from 'react';

import { getTranslator, type Translator } from '../domain/text/translation';

/** Decides the language and the formats of a screen: the app's, or on a client's screen the client's. */
export const LocaleContext = createContext('en-US');

export function useLocale(): string {
  return use(LocaleContext);
}

export function useTranslator(): Translator {
  return getTranslator(useLocale());
}
