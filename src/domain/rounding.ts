import { round } from 'es-toolkit';

/** Removes floating-point error, which is far smaller than any typed digit. */
export function roundOffFloatError(value: number): number {
  return round(value, 9);
}

export function roundDown(value: number, decimalCount: number): number {
  return Math.floor(roundOffFloatError(value * 10 ** decimalCount)) / 10 ** decimalCount;
}
