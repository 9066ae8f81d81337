import { roundOffFloatError } from '../rounding';
import { MS_PER_MINUTE } from '../time';
import { calculateDewPointC } from './dewPoint';

export const MIN_TEMPERATURE_C = -40;
export const MAX_TEMPERATURE_C = 70;
export const MIN_SAFE_MARGIN_C = 3;
const MAX_READING_AGE_MS = 60 * MS_PER_MINUTE;

export interface Measurements {
  ambientC: number;
  rhPct: number;
  surfaceC: number;
}

export interface DewPointResult {
  dewPointC: number;
  /** The surface temperature minus the dew point. */
  marginC: number;
}

export interface EnvReading extends Measurements, DewPointResult {
  id: string;
  /** For example "Primer". Empty when omitted. */
  label: string;
  takenAtUtc: string;
  utcOffsetMinutes: number;
}

export function calculateDewPointResult({
  ambientC,
  rhPct,
  surfaceC,
}: Measurements): DewPointResult {
  const dewPointC = calculateDewPointC(ambientC, rhPct);
  return { dewPointC, marginC: roundOffFloatError(surfaceC - dewPointC) };
}

export function isMarginUnsafe(marginC: number): boolean {
  return marginC < MIN_SAFE_MARGIN_C;
}

/** Returns the last of `readings` if it was taken less than 60 minutes before `timeMs`. */
export function findCurrentReading(
  readings: readonly EnvReading[],
  timeMs: number,
): EnvReading | null {
  const latestReading = readings.at(-1);
  if (!latestReading) return null;
  const ageMs = timeMs - Date.parse(latestReading.takenAtUtc);
  return ageMs >= 0 && ageMs < MAX_READING_AGE_MS ? latestReading : null;
}
