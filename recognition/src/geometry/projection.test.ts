import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distance, frameOf, rectangle } from './points';
import { invert, project, projectionOnto } from './projection';

const nudge = fc.integer({ min: -40, max: 40 });
const quad = fc.tuple(
  ...rectangle(50, 50, 450, 350).map(({ x, y }) =>
    fc.tuple(nudge, nudge).map(([dx, dy]) => ({ x: x + dx, y: y + dy })),
  ),
);

test('a projection sends the corners to the quad, and its inverse sends them back', () => {
  const size = { width: 90, height: 50 };
  const holds = fc.property(quad, (corners) => {
    const projection = projectionOnto(corners, size);
    frameOf(size).forEach((corner, index) => {
      expect(distance(project(projection, corner), corners[index])).toBeLessThan(1e-6);
      expect(distance(project(invert(projection), corners[index]), corner)).toBeLessThan(1e-6);
    });
  });
  fc.assert(holds, { seed: 1 });
});
