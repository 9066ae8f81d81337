const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
/** The first values of neighboring seeds are close to each other. */
const DISCARDED_VALUE_COUNT = 4;

/** A Lehmer generator. One seed always gives the same sequence. */
export class SeededRandom {
  private state: number;

  /** `seed` is a whole number of at least 0. */
  constructor(seed: number) {
    this.state = seed + 1;
    for (let count = 0; count < DISCARDED_VALUE_COUNT; count++) this.pickNumber(0, 1);
  }

  pickNumber(minValue: number, maxValue: number): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return minValue + ((maxValue - minValue) * this.state) / MODULUS;
  }

  pickBoolean(probability: number): boolean {
    return this.pickNumber(0, 1) < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(this.pickNumber(0, items.length))];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }
}
