import { mainRun, meanDirection, SAME_DIRECTION } from '../detection/direction';
import { runsOff, turnBetween, type Box } from '../geometry/boxes';
import type { Size } from '../geometry/points';
import { sumOf } from '../statistics';

/** People aim at the card, so text counts for less this far from the middle, as a share of the photo. */
const AIM = 0.3;
const DISTRUST = 0.15;

/** A line of text, as evidence of where the card is. */
export interface Clue extends Box {
  /** The shares of all clues add up to 1. */
  share: number;
  /** False for text that runs off the photo or across the rest: it is more likely behind the card. */
  isTrusted: boolean;
}

export function weighClues(boxes: Box[], { width, height }: Size): { clues: Clue[]; angle: number } {
  const isWhole = (box: Box): boolean => !runsOff(box, { width, height });
  const weightOf = (box: Box): number => {
    const offCentre = (box.x / width - 0.5) ** 2 + (box.y / height - 0.5) ** 2;
    return (
      Math.sqrt(box.width * box.height) *
      Math.exp(-offCentre / (2 * AIM ** 2)) *
      (isWhole(box) ? 1 : DISTRUST)
    );
  };
  const angle = meanDirection(mainRun(boxes, weightOf), (box) => box.width * weightOf(box));
  const clues = boxes.map((box) => {
    const isParallel = Math.abs(turnBetween(angle, box.angle)) < 1.5 * SAME_DIRECTION;
    return {
      ...box,
      share: weightOf(box) * (isParallel ? 1 : 3 * DISTRUST),
      isTrusted: isParallel && isWhole(box),
    };
  });
  const total = sumOf(clues, (clue) => clue.share);
  return { clues: clues.map((clue) => ({ ...clue, share: clue.share / total })), angle };
}
