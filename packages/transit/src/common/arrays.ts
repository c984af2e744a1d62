/** Returns `items[index]`, or throws when the index is out of range. Negative counts from the end. */
export function getElement<T>(items: readonly T[], index: number): T {
  const element = items[index < 0 ? items.length + index : index];
  if (element === undefined) {
    throw new RangeError(`index ${index} is outside an array of length ${items.length}`);
  }
  return element;
}

/** Returns the first index that satisfies `predicate`, which must be false and then true. */
export function findPartitionIndex<T>(
  items: readonly T[],
  predicate: (item: T) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (predicate(items[middleIndex] as T)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** Returns the first item with the lowest finite cost. */
export function findMinimum<T>(items: Iterable<T>, getCost: (item: T) => number): T | undefined {
  let minimum: T | undefined;
  let minimumCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < minimumCost) {
      minimum = item;
      minimumCost = cost;
    }
  }
  return minimum;
}

export function getOrCreate<TKey, TValue>(
  map: Map<TKey, TValue>,
  key: TKey,
  createValue: () => TValue,
): TValue {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}

export function groupBy<T, TKey>(items: Iterable<T>, getKey: (item: T) => TKey): Map<TKey, T[]> {
  const groups = new Map<TKey, T[]>();
  for (const item of items) getOrCreate(groups, getKey(item), (): T[] => []).push(item);
  return groups;
}

export function indexById<T extends { id: string }>(items: readonly T[]): Map<string, T> {
  return new Map(items.map((item) => [item.id, item]));
}
