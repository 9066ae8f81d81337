import { formatMoney } from '../../../domain/money/money';
import { defineMessage } from '../../../domain/text/translation';
import { formatDate } from '../../../domain/time';
import { createUtcOffsetReader } from '../../../domain/timeZone';
import type { Services } from '../../../services/Services';
import { assertEqual, type ContractCheck } from './ContractCheck';

const MAX_UTC_OFFSET_MINUTES = 14 * 60;

function checkLocale({ system }: Services): string {
  const { locale, regionCode, tempUnit } = system.getLocaleInfo();
  const numberFormat = new Intl.NumberFormat(locale);
  const numberText = numberFormat.format(12345.5);
  assertEqual('es-US number', new Intl.NumberFormat('es-US').format(12345.5), '12,345.5');
  assertEqual('en-US money', formatMoney(125_050, 'USD', 'en-US'), '$1,250.50');
  assertEqual('en-US date', formatDate('2027-01-07', 'en-US'), 'Jan 7, 2027');
  return [
    `locale: ${locale}`,
    `resolvedLocale: ${numberFormat.resolvedOptions().locale}`,
    `regionCode: ${regionCode ?? 'null'}`,
    `${numberText} · ${formatDate('2027-01-07', locale)} · °${tempUnit}`,
  ].join('\n');
}

function checkTimeZone({ clock }: Services): string {
  const { timeMs, timeUtc, utcOffsetMinutes } = clock.getCurrentTime();
  assertEqual('Date.parse(timeUtc)', Date.parse(timeUtc), timeMs);
  assertEqual('getUtcOffsetMinutes', clock.getUtcOffsetMinutes(timeMs), utcOffsetMinutes);
  if (utcOffsetMinutes % 15 !== 0 || Math.abs(utcOffsetMinutes) > MAX_UTC_OFFSET_MINUTES) {
    throw new RangeError(`utcOffsetMinutes ${utcOffsetMinutes} belongs to no time zone`);
  }
  const readUtcOffset = createUtcOffsetReader('America/Denver');
  assertEqual('Denver at midnight in January', readUtcOffset(Date.UTC(2026, 0, 7, 7)), -420);
  assertEqual('Denver at 15:00 in July', readUtcOffset(Date.UTC(2026, 6, 7, 21)), -360);
  return `utcOffsetMinutes: ${utcOffsetMinutes}`;
}

/** A phone may lack any of these, so only a failed query fails the check. */
async function checkCapabilities({ appLock, sharing }: Services): Promise<string> {
  return [
    `passcode: ${String(await appLock.hasPasscode())}`,
    `textComposer: ${String(await sharing.textComposer.isAvailable())}`,
    `emailComposer: ${String(await sharing.emailComposer.isAvailable())}`,
  ].join('\n');
}

export const SYSTEM_CHECKS = {
  locale: { label: defineMessage('Language and region'), runCheck: checkLocale },
  timeZone: { label: defineMessage('Time zone'), runCheck: checkTimeZone },
  haptics: { label: defineMessage('Vibration'), runCheck: ({ haptics }) => haptics.playTick() },
  capabilities: { label: defineMessage('Phone features'), runCheck: checkCapabilities },
} satisfies Record<string, ContractCheck>;
