// Decoders ignore the unused bits of the last digit, so these patterns require them to be zero.
export const BASE64_32_BYTES_PATTERN = /^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/;
export const BASE64_64_BYTES_PATTERN = /^[A-Za-z0-9+/]{85}[AQgw]==$/;

export const HASH_PATTERN = /^[0-9a-f]{64}$/;
export const FINGERPRINT_PATTERN = /^[0-9a-f]{32}$/;

/** True for a time that exists, in the form "2027-01-07T20:46:28.000Z". */
export function isIsoTime(text = ''): boolean {
  return /^\d{4}-/.test(text) && new Date(text).toJSON() === text;
}

/** True for a date that exists, in the form "2027-01-07". */
export function isIsoDate(text = ''): boolean {
  return isIsoTime(`${text}T00:00:00.000Z`);
}
