import type { ClockConflict } from '../../domain/signature/clockConflict';
import { defineMessage, type Message } from '../../domain/text/translation';
import { formatDate, formatIsoTime, formatLocalTime, getLocalDate } from '../../domain/time';
import { useServices } from '../../services/ServicesContext';
import { useLocale, useTranslator } from '../../ui/LocaleContext';

const CONFLICT_MESSAGES: Record<ClockConflict['source'], Message<'now' | 'eventDate'>> = {
  job: defineMessage(
    "This phone says it is {now}, but the job has a later entry, dated {eventDate}. Signatures are sealed with the phone's time.",
  ),
  otherJob: defineMessage(
    "This phone says it is {now}, but another job was saved on {eventDate}. Signatures are sealed with the phone's time.",
  ),
  build: defineMessage(
    "This phone says it is {now}, but this version of the app was made on {eventDate}. Signatures are sealed with the phone's time.",
  ),
};

export function useClockMessage({ source, timeMs }: ClockConflict): string {
  const t = useTranslator();
  const locale = useLocale();
  const { timeUtc, utcOffsetMinutes } = useServices().clock.getCurrentTime();
  return t(CONFLICT_MESSAGES[source], {
    now: formatLocalTime(timeUtc, utcOffsetMinutes, locale),
    eventDate: formatDate(getLocalDate(formatIsoTime(timeMs), utcOffsetMinutes), locale),
  });
}
