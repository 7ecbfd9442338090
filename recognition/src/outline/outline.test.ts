import sharp from 'sharp';
import { expect, test } from 'vitest';
import { cornersOf, projectBox } from '../geometry/boxes';
import { contains, distance, rectangle } from '../geometry/points';
import { projectionOnto } from '../geometry/projection';
import { toRaster } from '../photo/raster';
import { gradientsOf } from './gradients';
import { findOutline } from './outline';

const LEVEL = rectangle(90, 90, 360, 240);
const STEEP = [
  { x: 120, y: 110 },
  { x: 330, y: 110 },
  { x: 365, y: 215 },
  { x: 85, y: 215 },
];

const shape = (corners, fill) =>
  `<polygon points="${corners.map(({ x, y }) => [x, y]).join(' ')}" fill="${fill}"/>`;
const textOn = (card) =>
  [12, 26, 33, 44].map((y) =>
    projectBox(projectionOnto(card, { width: 90, height: 50 }), { x: 40, y, width: 55, height: 4, angle: 0 }),
  );

async function outlineOf(card, drawing) {
  const svg = `<svg width="448" height="336"><rect width="448" height="336" fill="#543"/>${drawing}</svg>`;
  return findOutline(gradientsOf(await toRaster(sharp(Buffer.from(svg)).removeAlpha())), textOn(card));
}

test.each([
  ['in steep perspective', STEEP, shape(STEEP, 'white')],
  ['with a coloured band', LEVEL, shape(LEVEL, 'white') + shape(rectangle(90, 205, 360, 240), 'teal')],
  ['under a thumb', LEVEL, `${shape(LEVEL, 'white')}<circle cx="355" cy="230" r="40" fill="#d9a"/>`],
  ['on a notebook', LEVEL, shape(rectangle(40, 30, 410, 300), '#235') + shape(LEVEL, 'white')],
  ['on nearly its own colour', LEVEL, shape(rectangle(0, 0, 448, 336), '#f4f4f4') + shape(LEVEL, 'white')],
])('the corners of a card %s are found', async (_, card, drawing) => {
  const outline = await outlineOf(card, drawing);
  expect(Math.max(...outline.map((corner, index) => distance(corner, card[index])))).toBeLessThan(4);
});

test.each([
  ['no edge shows', ''],
  ['a band has the colour of the desk', shape(rectangle(90, 90, 360, 205), 'white')],
])('no text is cut off when %s', async (_, drawing) => {
  const outline = await outlineOf(LEVEL, drawing);
  expect(
    textOn(LEVEL)
      .flatMap(cornersOf)
      .filter((corner) => !contains(outline, corner)),
  ).toEqual([]);
});
