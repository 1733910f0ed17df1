/** A seeded pseudorandom number generator: a Weyl sequence through MurmurHash3's finalizer. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed, 0x2c1b3c6d);
  }

  /** Returns a number from 0 up to, and excluding, 1. */
  nextFraction = (): number => {
    this.state = (this.state + 0x9e3779b9) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  };

  nextInteger(maximum: number): number {
    return Math.floor(this.nextFraction() * (maximum + 1));
  }

  isChosen(probability: number): boolean {
    return this.nextFraction() < probability;
  }

  pickItem<Item>(items: Item[]): Item {
    return items[this.nextInteger(items.length - 1)];
  }
}
