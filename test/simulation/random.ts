import { createHash } from 'node:crypto';

export type Weighted<Value> = [weight: number, value: Value][];

/** A seeded generator: each draw is the hash of the seed and a counter. */
export function createRandom(seed: number) {
  let drawCount = 0;

  function drawHex(): string {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest('hex');
  }

  /** Both bounds are inclusive. */
  function drawInteger(min: number, max: number): number {
    return min + (parseInt(drawHex().slice(0, 12), 16) % (max - min + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new RangeError('items must not be empty');
    return items[drawInteger(0, items.length - 1)] as Item;
  }

  return {
    drawInteger,
    pickItem,
    drawBoolean: (truePercent: number) => drawInteger(1, 100) <= truePercent,
    drawUuid: () => drawHex().replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
    /** The weights are integers. */
    pickWeighted: <Value>(choices: Weighted<Value>) =>
      pickItem(choices.flatMap(([weight, value]) => Array<Value>(weight).fill(value))),
  };
}

export type Random = ReturnType<typeof createRandom>;
