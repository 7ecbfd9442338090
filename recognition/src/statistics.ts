export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item, index: number) => number): number {
  return items.reduce((total, item, index) => total + valueOf(item, index), 0);
}

/** Zero when there are no items. */
export function meanOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return sumOf(items, valueOf) / Math.max(1, items.length);
}

/** Zero when there are no values. */
export function median(values: readonly number[]): number {
  return values.toSorted((a, b) => a - b)[values.length >> 1] ?? 0;
}

/** The first item with the highest score. */
export function bestOf<Item>(items: Iterable<Item>, scoreOf: (item: Item) => number): Item | undefined {
  let best: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = scoreOf(item);
    if (score > bestScore) {
      best = item;
      bestScore = score;
    }
  }
  return best;
}

export function indexOfLargest(values: Float32Array): number {
  let place = 0;
  let largest = -Infinity;
  for (let index = 0; index < values.length; index++) {
    if (values[index]! <= largest) continue;
    place = index;
    largest = values[index]!;
  }
  return place;
}

export function clamp(value: number, low: number, high: number): number {
  return Math.max(low, Math.min(high, value));
}
