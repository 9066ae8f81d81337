const MAGNUS_B = 17.62;
const MAGNUS_C = 243.12;

export const MIN_RH_PCT = 1;
export const MAX_RH_PCT = 100;

/** Calculates the dew point with the Magnus formula. */
export function calculateDewPointC(ambientC: number, rhPct: number): number {
  if (!(rhPct >= MIN_RH_PCT && rhPct <= MAX_RH_PCT)) {
    throw new RangeError(`rhPct must be ${MIN_RH_PCT} to ${MAX_RH_PCT}, received ${rhPct}`);
  }
  const gamma = Math.log(rhPct / 100) + (MAGNUS_B * ambientC) / (MAGNUS_C + ambientC);
  return (MAGNUS_C * gamma) / (MAGNUS_B - gamma);
}
