import { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MS = 4;

/** Like `map`, for a list so long that a sale should not wait for its end. */
export async function mapInTurns<Item, Result>(items: readonly Item[], convert: (item: Item) => Result) {
  const results: Result[] = [];
  let turnEnds = performance.now() + TURN_MS;
  for (const item of items) {
    if (performance.now() > turnEnds) {
      await nextTurn();
      turnEnds = performance.now() + TURN_MS;
    }
    results.push(convert(item));
  }
  return results;
}
