import { createHash } from 'node:crypto';
import { v4 } from 'uuid';

/** Every choice of a run comes from here, so that a seed always plays out the same way. */
export function dice(seed) {
  let [bytes, used, blocks] = [Buffer.alloc(0), 0, 0];
  function take(count) {
    if (used + count > bytes.length) {
      bytes = createHash('shake256', { outputLength: 4096 }).update(`${seed}/${blocks++}`).digest();
      used = 0;
    }
    return bytes.subarray(used, (used += count));
  }
  const next = () => take(4).readUInt32LE() / 2 ** 32;
  const below = (count) => Math.floor(next() * count);
  return {
    below,
    chance: (odds) => next() < odds,
    pick: (list) => list[below(list.length)],
    id: () => v4({ random: take(16) }),
    /** One of an object's keys, each as likely as its value is large. */
    weighted(weights) {
      let left = next() * Object.values(weights).reduce((sum, weight) => sum + weight);
      return Object.keys(weights).find((name) => (left -= weights[name]) < 0);
    },
  };
}
