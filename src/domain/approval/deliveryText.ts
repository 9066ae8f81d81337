import { getTranslator } from '../text/translation';
import { formatLocalTime } from '../time';
import type { Delivery } from './delivery';

/** "Sent by text on Mar 1, 2027, 10:00 AM". */
export function formatDelivery(
  { route, sentAtUtc, utcOffsetMinutes }: Delivery,
  locale: string,
): string {
  const t = getTranslator(locale);
  return t('{route, select, text {Sent by text} email {Sent by e-mail} other {Shared}} on {time}', {
    route,
    time: formatLocalTime(sentAtUtc, utcOffsetMinutes, locale),
  });
}
