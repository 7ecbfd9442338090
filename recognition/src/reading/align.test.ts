import fc from 'fast-check';
import { expect, test } from 'vitest';
import { align } from './align';

const reading = fc
  .uniqueArray(fc.tuple(fc.nat(40), fc.constantFrom('a', 'b', 'c')), { selector: ([frame]) => frame })
  .map((items) =>
    items.sort(([a], [b]) => a - b).map(([frame, letter]) => ({ letter, first: frame, last: frame })),
  );
const isSame = (a, b) => a.letter === b.letter;

test('every item of both readings appears once, in order', () => {
  const holds = fc.property(reading, reading, (left, right) => {
    const pairs = align(left, right, isSame);
    expect([0, 1].map((side) => pairs.flatMap((pair) => pair[side] ?? []))).toEqual([left, right]);
  });
  fc.assert(holds, { seed: 1 });
});

test('a reading pairs fully with itself a frame later', () => {
  const holds = fc.property(reading, (left) => {
    const later = left.map((item) => ({ ...item, first: item.first + 1, last: item.last + 1 }));
    expect(align(left, later, isSame)).toEqual(left.map((item, index) => [item, later[index]]));
  });
  fc.assert(holds, { seed: 1 });
});
