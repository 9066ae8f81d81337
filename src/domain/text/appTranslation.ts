import { getTranslator, type Translator } from './translation';

let appLocale = 'en-US';

export function setAppLocale(locale: string): void {
  appLocale = locale;
}

/**
 * Translates an error or validation message into the app's language, where no locale is at hand.
 * Components use `useTranslator`, and other text takes a `locale`, which may be the client's.
 */
export const translateMessage: Translator = (message, ...values) =>
  getTranslator(appLocale)(message, ...values);
