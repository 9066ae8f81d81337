import { sumBy } from 'es-toolkit';

/** Binary data in the form that WebCrypto accepts. */
export type Bytes = Uint8Array<ArrayBuffer>;

/** Copies `parts`, in order, into one new array. */
export function concatBytes(parts: readonly Uint8Array[]): Bytes {
  const result = new Uint8Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}
