import { html, type SafeHtml } from '@remix-run/html-template';
import { chunk } from 'es-toolkit';

import type { DisplayFormat } from '../domain/photo/stampText';
import { hasCondensationRisk, type LoggedReading } from '../domain/reading/reading';
import { formatMargin, formatTemperature } from '../domain/reading/temperature';
import { getTranslator } from '../domain/text/translation';
import { formatLocalTime } from '../domain/time';
import { renderSection } from './parts/blockFlow';

/** WebKit does not repeat a table's header on the next page, so a long log is several tables. */
const READINGS_PER_TABLE = 18;

function formatNote(reading: LoggedReading, locale: string): string {
  const t = getTranslator(locale);
  if (reading.isInvalid) return t('Entered in error');
  if (reading.marginC < 0) return t('Below the dew point');
  return hasCondensationRisk(reading) ? t('Condensation risk') : '';
}

function renderRow(reading: LoggedReading, { locale, tempUnit }: DisplayFormat): SafeHtml {
  const margin = formatMargin(reading.marginC, tempUnit);
  return html`<tr>
    <td>${formatLocalTime(reading.takenAtUtc, reading.utcOffsetMinutes, locale)}</td>
    <td><bdi>${reading.label}</bdi></td>
    <td class="amount">${formatTemperature(reading.ambientC, tempUnit)}</td>
    <td class="amount">${reading.rhPct}%</td>
    <td class="amount">${formatTemperature(reading.surfaceC, tempUnit)}</td>
    <td class="amount">${formatTemperature(reading.dewPointC, tempUnit)}</td>
    <td class="amount">${margin}</td>
    <td class="${reading.isInvalid ? 'secondary' : 'warning'}">${formatNote(reading, locale)}</td>
  </tr>`;
}

function renderTable(readings: readonly LoggedReading[], format: DisplayFormat): SafeHtml {
  const t = getTranslator(format.locale);
  return html`<table class="readings">
    <thead>
      <tr>
        <th class="time-column">${t('Local time')}</th>
        <th>${t('Label')}</th>
        <th class="amount">${t('Air')}</th>
        <th class="amount">${t('Humidity')}</th>
        <th class="amount">${t('Surface')}</th>
        <th class="amount">${t('Dew point')}</th>
        <th class="amount">${t('Margin')}</th>
        <th class="warning-column">${t('Warning')}</th>
      </tr>
    </thead>
    <tbody>
      ${readings.map((reading) => renderRow(reading, format))}
    </tbody>
  </table>`;
}

export function renderReadingsSection(
  readings: readonly LoggedReading[],
  format: DisplayFormat,
): SafeHtml | null {
  const tables = chunk(readings, READINGS_PER_TABLE).map((rows) => renderTable(rows, format));
  const t = getTranslator(format.locale);
  return renderSection(t('Readings'), tables);
}
