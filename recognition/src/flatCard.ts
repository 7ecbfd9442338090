import { mainRun, meanDirection } from './detection/direction';
import { findTextBoxes, type Sensitivity } from './detection/textBoxes';
import { offsetFrom, projectBox, runsOff, type Box } from './geometry/boxes';
import { contains, distance, mapQuad, withLongSide, type Quad, type Size } from './geometry/points';
import { invert, projectionOnto } from './geometry/projection';
import { detectorSize, type Detector } from './networks/detector';
import { gradientsOf } from './outline/gradients';
import { findOutline } from './outline/outline';
import { trueShapeOf } from './outline/trueShape';
import type { Photo } from './photo/decode';
import { resize, warp, type Raster } from './photo/raster';
import { clamp, median } from './statistics';

/** One pass of the detector, over about this many pixels. */
interface Look extends Sensitivity {
  area: number;
  /** Level lines need fewer pixels along them than across. */
  squeeze: number;
}

const GLANCE: Look = { area: 100_000, squeeze: 1, pixel: 0.15, blob: 0.3 };
const CLOSE_LOOK: Look = {
  area: 270_000,
  squeeze: 0.8,
  pixel: 0.3,
  blob: 0.5,
};
const CLOSEST_AREA = 480_000;
const CARD_SIDE = { least: 800, most: 1080 };
const FEWEST_LINES = 3;
const MOST_TILT = 0.06;
/** Lines lower than this in the detector's pixels start to run into each other. */
const SMALLEST_LINE = 17;

/** The card alone and flat, though perhaps upside down, with the places of its lines. */
export interface FlatCard {
  raster: Raster;
  boxes: Box[];
}

/** A glance at the whole photo guides the search for the card's edges. Its lines are then found up close. */
export async function flattenCard(detector: Detector, photo: Photo): Promise<FlatCard> {
  const look = async (raster: Raster, how: Look, space: Size = raster): Promise<Box[]> =>
    findTextBoxes(
      await detector(
        await resize(
          raster,
          detectorSize({ width: raster.width * how.squeeze, height: raster.height }, how.area),
        ),
      ),
      space,
      how,
    );
  const { sketch } = photo;
  const glance = detector(await resize(sketch, detectorSize(sketch, GLANCE.area)));
  // This runs while the detector's thread glances.
  const gradients = gradientsOf(sketch);
  const flattenAround = async (text: Box[]): Promise<FlatCard & { outline: Quad }> => {
    const outline = findOutline(gradients, text);
    const raster = await cutOut(photo, outline);
    return { outline, raster, boxes: await look(raster, CLOSE_LOOK) };
  };

  const stare = (): Promise<Box[]> => look(photo.overview, { ...GLANCE, area: CLOSEST_AREA }, sketch);

  const glimpsed = findTextBoxes(await glance, sketch, GLANCE);
  const isGlanceEnough = hasSeveralLines(glimpsed);
  let { outline, raster, boxes } = await flattenAround(isGlanceEnough ? glimpsed : await stare());
  if (isTilted(boxes) || (isGlanceEnough && (!hasSeveralLines(boxes) || isCutOff(boxes, raster)))) {
    const toSketch = projectionOnto(outline, raster);
    const inside = boxes.map((box) => projectBox(toSketch, box));
    const others = (await stare()).filter((box) => !inside.some((other) => overlaps(box, other)));
    ({ outline, raster, boxes } = await flattenAround([...inside, ...others]));
  }
  if (isFinePrint(boxes, raster)) boxes = await look(raster, { ...CLOSE_LOOK, area: CLOSEST_AREA });

  // Very large type shows better from afar.
  const usualHeight = median(boxes.map((box) => box.height));
  const toCard = invert(projectionOnto(outline, raster));
  const overlooked = glimpsed
    .filter((box) => contains(outline, box))
    .map((box) => projectBox(toCard, box))
    .filter(
      (box) =>
        box.width > box.height && box.height > usualHeight && !boxes.some((other) => overlaps(box, other)),
    );
  return { raster, boxes: [...boxes, ...overlooked] };
}

async function cutOut({ overview, sketch, closeUp }: Photo, outline: Quad): Promise<Raster> {
  const { raster, corners } = await closeUp(
    mapQuad(outline, ({ x, y }) => ({
      x: (x * overview.width) / sketch.width,
      y: (y * overview.height) / sketch.height,
    })),
  );
  const longest = Math.max(...corners.map((corner, index) => distance(corner, corners.at(index - 1)!)));
  const shape = { width: trueShapeOf(outline, sketch).aspect, height: 1 };
  return warp(raster, corners, withLongSide(shape, clamp(longest, CARD_SIDE.least, CARD_SIDE.most)));
}

function lengthOf(box: Box): number {
  return box.width;
}

function hasSeveralLines(boxes: Box[]): boolean {
  return mainRun(boxes, lengthOf).length >= FEWEST_LINES;
}

/** A card has margins, so lines that run off the crop show that it is not the card. */
function isCutOff(boxes: Box[], crop: Size): boolean {
  return mainRun(boxes, lengthOf).filter((box) => runsOff(box, crop)).length > 1;
}

function isTilted(boxes: Box[]): boolean {
  return Math.abs(meanDirection(mainRun(boxes, lengthOf), lengthOf)) > MOST_TILT;
}

function isFinePrint(boxes: Box[], { width, height }: Size): boolean {
  const heights = mainRun(boxes, lengthOf).map((box) => box.height);
  return (
    heights.length > 0 &&
    median(heights) * Math.sqrt(CLOSE_LOOK.area / (CLOSE_LOOK.squeeze * width * height)) < SMALLEST_LINE
  );
}

function overlaps(a: Box, b: Box): boolean {
  const { along, down } = offsetFrom(a, b);
  return (
    Math.abs(along) < (a.width + b.width - a.height) / 2 && Math.abs(down) < Math.max(a.height, b.height) / 2
  );
}
