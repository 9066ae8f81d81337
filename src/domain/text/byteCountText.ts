/** Formats a size in decimal units, as phones do: "480 KB", "1.8 MB". */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1e3);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytesText = (byteCount / 1e6).toFixed(1);
  if (Number(megabytesText) < 1000) return `${megabytesText} MB`;
  return `${(byteCount / 1e9).toFixed(1)} GB`;
}
