import { countBy, uniq } from 'es-toolkit';

/**
 * Formats integers in ascending order, with consecutive ones as a range: "1–3, 7". A number that
 * two merged phones both gave out is counted: "1, 2 (×2), 3".
 */
export function formatNumberRanges(numbers: readonly number[]): string {
  const counts = countBy(numbers, (number) => number);
  const ranges: { first: number; last: number; count: number }[] = [];
  for (const number of uniq(numbers).sort((left, right) => left - right)) {
    const count = counts[number] ?? 1;
    const range = ranges.at(-1);
    if (count === 1 && range?.count === 1 && range.last === number - 1) range.last = number;
    else ranges.push({ first: number, last: number, count });
  }
  return ranges
    .map(({ first, last, count }) => {
      if (count > 1) return `${first} (×${count})`;
      return first === last ? first : `${first}–${last}`;
    })
    .join(', ');
}
