import { round } from 'es-toolkit';

import { roundDown, roundOffFloatError } from '../rounding';

export const TEMP_UNITS = ['C', 'F'] as const;

export type TempUnit = (typeof TEMP_UNITS)[number];

const FAHRENHEIT_PER_CELSIUS = 1.8;
const FAHRENHEIT_OFFSET = 32;

export function convertToCelsius(value: number, unit: TempUnit): number {
  return unit === 'C'
    ? value
    : roundOffFloatError((value - FAHRENHEIT_OFFSET) / FAHRENHEIT_PER_CELSIUS);
}

function convertFromCelsius(valueC: number, unit: TempUnit): number {
  return unit === 'C' ? valueC : valueC * FAHRENHEIT_PER_CELSIUS + FAHRENHEIT_OFFSET;
}

function formatDegrees(value: number, unit: TempUnit): string {
  return `${value.toFixed(1).replace('-', '−')} °${unit}`;
}

/** Formats a temperature to one decimal: "9.3 °C". */
export function formatTemperature(valueC: number, unit: TempUnit): string {
  return formatDegrees(round(convertFromCelsius(valueC, unit), 1), unit);
}

/**
 * Formats a temperature difference, which converts without an offset. It is rounded down, so a
 * margin below the warning threshold never displays as the threshold.
 */
export function formatMargin(marginC: number, unit: TempUnit): string {
  const margin = unit === 'C' ? marginC : marginC * FAHRENHEIT_PER_CELSIUS;
  return formatDegrees(roundDown(margin, 1), unit);
}
