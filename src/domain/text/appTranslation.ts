import { getTranslator, type Message, type MessageValues } from './translation';

let appLocale = 'en-US';

export function setAppLocale(locale: string): void {
  appLocale = locale;
}

/**
 * Translates an error or validation message into the app's language, where no locale is at hand.
 * Components use `useTranslator`, and other text takes a `locale`, which may be the client's.
 */
export function translateMessage(message: Message, values?: MessageValues): string {
  return getTranslator(appLocale)(message, values);
}
