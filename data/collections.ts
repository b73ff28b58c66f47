import type { Clock } from '@/services/clock';

export function getOrCreate<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: () => NoInfer<Value>,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}

export function groupItems<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) getOrCreate(groups, getKey(item), () => []).push(item);
  return groups;
}

/** Yields to the event loop between slices, so that a long list does not block input and rendering. */
export async function forEachSlice<Item>(
  clock: Clock,
  items: readonly Item[],
  sliceSize: number,
  processSlice: (slice: readonly Item[]) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += sliceSize) {
    if (startIndex > 0) await clock.yieldToEventLoop();
    processSlice(items.slice(startIndex, startIndex + sliceSize));
  }
}

export function mergeSortedItems<Item>(
  firstItems: readonly Item[],
  secondItems: readonly Item[],
  compareItems: (first: Item, second: Item) => number,
): Item[] {
  const mergedItems: Item[] = [];
  let secondIndex = 0;
  for (const item of firstItems) {
    while (secondIndex < secondItems.length && compareItems(secondItems[secondIndex], item) < 0) {
      mergedItems.push(secondItems[secondIndex++]);
    }
    mergedItems.push(item);
  }
  return mergedItems.concat(secondItems.slice(secondIndex));
}
