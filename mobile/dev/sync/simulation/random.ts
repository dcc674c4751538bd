import { createHash } from 'node:crypto';

export interface Random {
  /** Returns an integer from 0 to `bound - 1`. */
  getInteger(bound: number): number;
  pickItem<Item>(items: Iterable<Item>): Item | undefined;
}

/** Hashes a counter, so that consecutive seeds give unrelated histories. */
export function createRandom(seed: number): Random {
  let drawCount = 0;
  function getInteger(bound: number): number {
    drawCount += 1;
    return createHash('sha256').update(`${seed}/${drawCount}`).digest().readUInt32BE() % bound;
  }
  return {
    getInteger,
    pickItem(items) {
      const list = [...items];
      return list[getInteger(Math.max(list.length, 1))];
    },
  };
}
