/**
 * Converts the digits, dashes and spaces of other scripts and keyboards to ASCII, and removes the
 * invisible direction marks that pasted text carries.
 */
export function normalizeTypedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\p{Pd}−]/gu, '-')
    .trim();
}

export function hasVisibleCharacter(text: string): boolean {
  return /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u.test(text);
}

const PHONE_EXTENSION_PATTERN = /[\s,]*(?:x|ext\.?|#)\s*\d+$/i;

export function removePhoneExtension(phoneNumber: string): string {
  return phoneNumber.replace(PHONE_EXTENSION_PATTERN, '');
}
