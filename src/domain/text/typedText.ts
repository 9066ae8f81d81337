import { cloneDeepWith } from 'es-toolkit';

/**
 * Converts the digits, dashes and spaces of other scripts and keyboards to ASCII, and removes the
 * invisible characters that pasted text carries.
 */
export function normalizeTypedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu, '')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\p{Pd}−]/gu, '-')
    .trim();
}

export function hasVisibleCharacter(text: string): boolean {
  return /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u.test(text);
}

/** RFC 8785 rejects a lone surrogate, such as half of an emoji, so none may reach a seal. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, (match) =>
    match.length === 2 ? match : '\uFFFD',
  );
}

/** Copies `value` with `replaceLoneSurrogates` applied to every string in it. */
export function replaceNestedLoneSurrogates<Value>(value: Value): Value {
  return cloneDeepWith(value, (nestedValue) =>
    typeof nestedValue === 'string' ? replaceLoneSurrogates(nestedValue) : undefined,
  );
}
