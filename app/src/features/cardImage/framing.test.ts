import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boxAround, fitCard, frame } from './framing';

const span = fc
  .uniqueArray(fc.integer({ min: 0, max: 100 }), { minLength: 2, maxLength: 2 })
  .map((ends) => ends.map((end) => end / 100));
const panels = fc.record({
  width: fc.integer({ min: 280, max: 700 }),
  height: fc.integer({ min: 96, max: 420 }),
});

test('any place on a card of any shape is wholly in sight once framed', () => {
  fc.assert(
    fc.property(span, span, panels, fc.constantFrom(0.55, 1, 1.8), (xs, ys, panel, shape) => {
      const card = fitCard(panel, shape);
      const box = boxAround(
        xs.flatMap((x) => ys.map((y) => [x, y])),
        card,
      );
      const { x, y, scale } = frame(box, card, panel);
      for (const [start, side, shift] of [
        [box.left, 'width', x],
        [box.top, 'height', y],
      ]) {
        const shownAt = panel[side] / 2 + shift + (start - card[side] / 2) * scale;
        expect(shownAt).toBeGreaterThanOrEqual(0);
        expect(shownAt + box[side] * scale).toBeLessThanOrEqual(panel[side]);
      }
    }),
    { seed: 3 },
  );
});
