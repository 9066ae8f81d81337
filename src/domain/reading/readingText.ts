import { getTranslator } from '../text/translation';
import { hasCondensationRisk, type LoggedReading } from './reading';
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
