import { createHash } from 'node:crypto';

/** Each concurrent activity has its own sequence, so that their interleaving changes no value. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  createChild(): SeededRandom {
    return new SeededRandom(`${this.seed}/${this.drawCount++}`);
  }

  /** `min` and `max` are included. */
  drawInteger(min: number, max: number): number {
    const digest = createHash('sha256').update(`${this.seed}:${this.drawCount++}`).digest();
    return min + (digest.readUInt32BE() % (max - min + 1));
  }

  drawSample<Item>(items: Item[], count: number): Item[] {
    const remainingItems = [...items];
    return Array.from({ length: count }).flatMap(() =>
      remainingItems.splice(this.drawInteger(0, remainingItems.length - 1), 1),
    );
  }
}
