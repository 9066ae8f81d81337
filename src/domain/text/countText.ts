/** Formats a count with a noun whose plural adds "s": "1 photo", "3 photos". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
