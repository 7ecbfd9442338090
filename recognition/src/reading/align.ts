interface Placed {
  first: number;
  last: number;
}

/** What two readings made of one printed character. Either may have missed it. */
export type Pair<Item> = [Item | undefined, Item | undefined];

/** In frames: how far apart two readings of one character may lie, if they agree and if they differ. */
const REACH = { same: 3.5, different: 1.5 };

/** Pairs up two readings of one line, in order. `frame` is the length of a frame in the items' units. */
export function align<Item extends Placed>(
  left: Item[],
  right: Item[],
  isSame: (a: Item, b: Item) => boolean,
  frame = 1,
): Pair<Item>[] {
  const worth = (a: Item, b: Item): number =>
    (isSame(a, b) ? REACH.same : REACH.different) - Math.max(0, a.first - b.last, b.first - a.last) / frame;
  const totals = new Float64Array((left.length + 1) * (right.length + 1));
  const totalFrom = (i: number, j: number): number => totals[i * (right.length + 1) + j]!;
  const ifPaired = (i: number, j: number): number => totalFrom(i + 1, j + 1) + worth(left[i]!, right[j]!);
  for (let i = left.length - 1; i >= 0; i--) {
    for (let j = right.length - 1; j >= 0; j--) {
      totals[i * (right.length + 1) + j] = Math.max(totalFrom(i + 1, j), totalFrom(i, j + 1), ifPaired(i, j));
    }
  }

  const pairs: Pair<Item>[] = [];
  let [i, j] = [0, 0];
  while (i < left.length && j < right.length) {
    const leftLead = totalFrom(i + 1, j) - totalFrom(i, j + 1) || right[j]!.first - left[i]!.first;
    if (totalFrom(i, j) === ifPaired(i, j)) pairs.push([left[i++], right[j++]]);
    else pairs.push(leftLead > 0 ? [left[i++], undefined] : [undefined, right[j++]]);
  }
  while (i < left.length || j < right.length) pairs.push([left[i++], right[j++]]);
  return pairs;
}
