import { setImmediate } from 'node:timers/promises';

const ITEMS_WITHOUT_A_PAUSE = 500;

/** Other requests are answered in the pauses. */
export async function forEachWithPauses<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> {
  let count = 0;
  for (const item of items) {
    visit(item);
    if (++count % ITEMS_WITHOUT_A_PAUSE === 0) await setImmediate();
  }
}
