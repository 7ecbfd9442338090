import type { Region } from '@inyeon/contract';

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  left: number;
  top: number;
}

/** A move of the card from the middle of its panel, with the scale that is applied about its centre. */
export interface Framing {
  x: number;
  y: number;
  scale: number;
}

export const WHOLE_CARD: Framing = { x: 0, y: 0, scale: 1 };

const MARGIN = 8;
const READABLE_LINE_HEIGHT = 34;
const MOST_ZOOM = 4;

/** The largest card of this shape that leaves a margin inside the panel. */
export function fitCard(panel: Size, aspectRatio: number): Size {
  const width = Math.max(0, Math.min(panel.width - 2 * MARGIN, (panel.height - 2 * MARGIN) * aspectRatio));
  return { width, height: width / aspectRatio };
}

export function boxAround(region: Region, card: Size): Box {
  const xs = region.map(([x]) => x * card.width);
  const ys = region.map(([, y]) => y * card.height);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

/** Enlarges the card until the box can be read, and moves it no further than its edges allow. */
export function frame(box: Box, card: Size, panel: Size): Framing {
  const fitting = (panel.width - 4 * MARGIN) / box.width;
  const scale = Math.max(1, Math.min(MOST_ZOOM, fitting, READABLE_LINE_HEIGHT / box.height));
  const shift = (start: number, side: keyof Size): number => {
    const slack = Math.max(0, (card[side] * scale - panel[side]) / 2 + MARGIN);
    return Math.max(-slack, Math.min(slack, (card[side] / 2 - start - box[side] / 2) * scale));
  };
  return { x: shift(box.left, 'width'), y: shift(box.top, 'height'), scale };
}
