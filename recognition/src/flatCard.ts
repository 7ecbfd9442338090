import { findTextBoxes } from './detection/textBoxes';
import type { Box } from './geometry/boxes';
import { distance, mapQuad, type Quad, type Size } from './geometry/points';
import { detectorSize, type Detector } from './networks/detector';
import { findOutline } from './outline/outline';
import { trueShapeOf } from './outline/trueShape';
import type { Photo } from './photo/decode';
import { resize, warp, type Raster } from './photo/raster';
import { clamp } from './statistics';

const GLANCE = { pixels: 150_000, pixel: 0.15, blob: 0.3 };
const CLOSE_LOOK = { pixels: 360_000, pixel: 0.3, blob: 0.5 };
const OUTLINE_SIDE = 480;
const CARD_SIDE = { least: 800, most: 1280 };

/** The card alone and flat, though perhaps upside down, with the places of its lines. */
export interface FlatCard {
  raster: Raster;
  boxes: Box[];
}

export async function flattenCard(detect: Detector, photo: Photo): Promise<FlatCard> {
  const { overview } = photo;
  const sketchSize = sizeOf(overview.width / overview.height, OUTLINE_SIDE);
  const sketch = await resize(overview, sketchSize);
  const text = findTextBoxes(
    await detect(await resize(overview, detectorSize(overview, GLANCE.pixels))),
    sketch,
    GLANCE,
  );
  const outline = findOutline(sketch, text);
  const corners = mapQuad(outline.corners, ({ x, y }) => ({
    x: (x * overview.width) / sketch.width,
    y: (y * overview.height) / sketch.height,
  }));
  const view = await photo.closeUp(corners);
  const side = clamp(longestSide(view.corners), CARD_SIDE.least, CARD_SIDE.most);
  const raster = warp(view.raster, view.corners, sizeOf(trueShapeOf(corners, overview).aspect, side));
  const map = await detect(await resize(raster, detectorSize(raster, CLOSE_LOOK.pixels)));
  return { raster, boxes: findTextBoxes(map, raster, CLOSE_LOOK).boxes };
}

function longestSide(corners: Quad): number {
  return Math.max(...corners.map((corner, index) => distance(corner, corners.at(index - 1)!)));
}

function sizeOf(aspect: number, longSide: number): Size {
  return {
    width: Math.max(2, Math.round(longSide * Math.min(1, aspect))),
    height: Math.max(2, Math.round(longSide / Math.max(1, aspect))),
  };
}
