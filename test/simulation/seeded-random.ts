import { createHash } from 'node:crypto';
import { v4 as formatUuid } from 'uuid';

export type WeightedChoices<Item> = [weight: number, item: Item][];

/** The simulation's only source of randomness: SHA-256 of the seed and a counter. */
export class SeededRandom {
  private counter = 0;

  constructor(private readonly seed: number) {}

  generateUuid(): string {
    return formatUuid({ random: this.generateBytes() });
  }

  /** Returns an integer from `min` to `max`, both included. */
  generateInteger(min: number, max: number): number {
    return min + Math.floor(this.generateFraction() * (max - min + 1));
  }

  generateBoolean(trueProbability: number): boolean {
    return this.generateFraction() < trueProbability;
  }

  selectItem<Item>(items: readonly Item[]): Item {
    return items[this.generateInteger(0, items.length - 1)];
  }

  selectWeightedItem<Item>(choices: WeightedChoices<Item>): Item {
    const totalWeight = choices.reduce((sum, [weight]) => sum + weight, 0);
    let remainingWeight = this.generateInteger(1, totalWeight);
    const [, item] = choices.find(([weight]) => {
      remainingWeight -= weight;
      return remainingWeight <= 0;
    })!;
    return item;
  }

  private generateFraction(): number {
    return this.generateBytes().readUInt32BE() / 2 ** 32;
  }

  private generateBytes(): Buffer {
    this.counter += 1;
    return createHash('sha256').update(`${this.seed}:${this.counter}`).digest();
  }
}
