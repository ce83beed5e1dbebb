const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;
/** Spreads consecutive seeds apart; their sequences would otherwise start almost equal. */
const SEED_MULTIPLIER = 2_654_435_761;

/** A seeded Lehmer generator, so that every run draws and trains identically. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = ((Math.imul(seed + 1, SEED_MULTIPLIER) >>> 0) % (MODULUS - 1)) + 1;
  }

  sampleUniform(minimum = 0, maximum = 1): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return minimum + ((maximum - minimum) * this.state) / MODULUS;
  }

  sampleLogUniform(minimum: number, maximum: number): number {
    return minimum * (maximum / minimum) ** this.sampleUniform();
  }

  sampleInteger(minimum: number, maximum: number): number {
    return Math.floor(this.sampleUniform(minimum, maximum + 1));
  }

  sampleBoolean(probability: number): boolean {
    return this.sampleUniform() < probability;
  }

  sampleItem<Item>(items: readonly Item[]): Item {
    const item = items[this.sampleInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError("items must not be empty");
    return item;
  }
}
