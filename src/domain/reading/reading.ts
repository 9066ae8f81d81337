import { omit } from 'es-toolkit';

import { roundOffFloatError } from '../rounding';
import { MS_PER_MINUTE } from '../time';
import { calculateDewPointC } from './dewPoint';

export const MIN_TEMPERATURE_C = -40;
export const MAX_TEMPERATURE_C = 70;
export const MIN_SAFE_MARGIN_C = 3;
const MAX_READING_AGE_MINUTES = 60;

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

/** A reading as a photo's stamp seals it. */
export interface EnvReading extends Measurements, DewPointResult {
  id: string;
  /** For example "Primer". Empty when omitted. */
  label: string;
  takenAtUtc: string;
  utcOffsetMinutes: number;
}

/** A reading in a job's log. */
export interface LoggedReading extends EnvReading {
  /** Marked "entered in error": it stays on record, but raises no warning and stamps no photo. */
  isInvalid: boolean;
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

export function hasCondensationRisk({ marginC, isInvalid }: LoggedReading): boolean {
  return !isInvalid && isMarginUnsafe(marginC);
}

/** In whole minutes. Negative when the clock was set back after the reading. */
export function calculateReadingAgeMinutes({ takenAtUtc }: EnvReading, timeMs: number): number {
  return Math.floor((timeMs - Date.parse(takenAtUtc)) / MS_PER_MINUTE);
}

export function findLatestValidReading(readings: readonly LoggedReading[]): LoggedReading | null {
  return readings.findLast(({ isInvalid }) => !isInvalid) ?? null;
}

/** Returns the latest valid reading if it was taken less than 60 minutes before `timeMs`. */
export function findCurrentReading(
  readings: readonly LoggedReading[],
  timeMs: number,
): LoggedReading | null {
  const latestReading = findLatestValidReading(readings);
  if (!latestReading) return null;
  const ageMinutes = calculateReadingAgeMinutes(latestReading, timeMs);
  return ageMinutes >= 0 && ageMinutes < MAX_READING_AGE_MINUTES ? latestReading : null;
}

/** Leaves out `isInvalid`, which can change after a photo is sealed. */
export function createReadingSnapshot(reading: LoggedReading): EnvReading {
  return omit(reading, ['isInvalid']);
}

export function collectInvalidReadingIds(readings: readonly LoggedReading[]): Set<string> {
  return new Set(readings.filter(({ isInvalid }) => isInvalid).map(({ id }) => id));
}
