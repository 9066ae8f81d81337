export const MIN_PASSPHRASE_LENGTH = 12;

/** Removes the differences between keyboards: Unicode form, character width, surrounding spaces. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC').trim();
}
