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

/** Formats a size in decimal units, as phones do: "480 KB", "1.8 MB". */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1e3);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytesText = (byteCount / 1e6).toFixed(1);
  if (Number(megabytesText) < 1000) return `${megabytesText} MB`;
  return `${(byteCount / 1e9).toFixed(1)} GB`;
}
