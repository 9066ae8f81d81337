import { getTranslator } from '../text/translation';
import { formatLocalTime } from '../time';
import {
  calculateReadingAgeMinutes,
  type EnvReading,
  hasCondensationRisk,
  isMarginUnsafe,
  type LoggedReading,
} from './reading';
import { formatMargin, formatTemperature, type TempUnit } from './temperature';

interface ReadingFormat {
  locale: string;
  tempUnit: TempUnit;
}

export interface ReadingRow {
  id: 'air' | 'surface' | 'dewPoint' | 'margin';
  label: string;
  value: string;
  isWarning?: boolean;
}

function createMarginRow(reading: LoggedReading, { locale, tempUnit }: ReadingFormat): ReadingRow {
  const t = getTranslator(locale);
  const margin = formatMargin(reading.marginC, tempUnit);
  const row: ReadingRow = { id: 'margin', label: t('[dew point] Margin'), value: margin };
  if (!hasCondensationRisk(reading)) return row;
  const warning =
    reading.marginC < 0
      ? t('{margin} (below the dew point)', { margin })
      : t('{margin} (condensation risk)', { margin });
  return { ...row, value: warning, isWarning: true };
}

export function listReadingRows(reading: LoggedReading, format: ReadingFormat): ReadingRow[] {
  const { locale, tempUnit } = format;
  const t = getTranslator(locale);
  const air = t('{temperature}, {rhPct}% RH', {
    temperature: formatTemperature(reading.ambientC, tempUnit),
    rhPct: reading.rhPct,
  });
  return [
    { id: 'air', label: t('Air'), value: air },
    { id: 'surface', label: t('Surface'), value: formatTemperature(reading.surfaceC, tempUnit) },
    {
      id: 'dewPoint',
      label: t('Dew point'),
      value: formatTemperature(reading.dewPointC, tempUnit),
    },
    createMarginRow(reading, format),
  ];
}

/** "20.0 °C · 50% · margin 8.7 °C". */
export function formatReadingSummary(
  reading: EnvReading,
  { locale, tempUnit }: ReadingFormat,
): string {
  const t = getTranslator(locale);
  const values = {
    temperature: formatTemperature(reading.ambientC, tempUnit),
    rhPct: reading.rhPct,
    margin: formatMargin(reading.marginC, tempUnit),
  };
  if (reading.marginC < 0) return t('{temperature} · {rhPct}% · below the dew point', values);
  return isMarginUnsafe(reading.marginC)
    ? t('{temperature} · {rhPct}% · low margin {margin}', values)
    : t('{temperature} · {rhPct}% · margin {margin}', values);
}

/** "58 min ago", "4 days ago". A reading that is dated after `timeMs` shows its own time. */
export function formatReadingAge(reading: EnvReading, timeMs: number, locale: string): string {
  const t = getTranslator(locale);
  const minuteCount = calculateReadingAgeMinutes(reading, timeMs);
  if (minuteCount < 0) return formatLocalTime(reading.takenAtUtc, reading.utcOffsetMinutes, locale);

  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (dayCount > 0) {
    return t('{dayCount, plural, one {# day ago} other {# days ago}}', { dayCount });
  }
  if (hourCount > 0) {
    return t('{hourCount, plural, one {# hour ago} other {# hours ago}}', { hourCount });
  }
  return t('{minuteCount, plural, =0 {Just now} other {# min ago}}', { minuteCount });
}
