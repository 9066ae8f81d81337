/** Formats distinct integers in ascending order, with consecutive ones as a range: "1–3, 7". */
export function formatNumberRanges(numbers: readonly number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const number of [...numbers].sort((left, right) => left - right)) {
    const currentRange = ranges.at(-1);
    if (currentRange?.last === number - 1) currentRange.last = number;
    else ranges.push({ first: number, last: number });
  }
  return ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', ');
}

/** "change order 3", "change orders 1–3, 7". */
export function formatChangeOrderNumbers(numbers: readonly number[]): string {
  return `change ${numbers.length === 1 ? 'order' : 'orders'} ${formatNumberRanges(numbers)}`;
}
