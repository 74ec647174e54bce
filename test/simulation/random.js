import { createHash } from 'node:crypto';
import { v4 } from 'uuid';

/** Returns a source of random choices that `seed` determines. */
export function createRandom(seed) {
  let drawCount = 0;

  function getBytes() {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest();
  }

  function getFraction() {
    return getBytes().readUInt32BE() / 2 ** 32;
  }

  function getInteger(min, max) {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  function pickItem(items) {
    return items[getInteger(0, items.length - 1)];
  }

  return {
    getFraction,
    getInteger,
    pickItem,
    createId: () => v4({ random: getBytes() }),
    drawBoolean: (probability = 0.5) => getFraction() < probability,

    /** @param {[number, *][]} entries Pairs of an integer weight and a value. */
    pickWeighted: entries =>
      pickItem(entries.flatMap(([weight, value]) => Array(weight).fill(value))),
  };
}
