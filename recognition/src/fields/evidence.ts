import { bestOf } from '../statistics';
import type { Piece } from './layout/pieces';

/** A value for a field, with the print that it was read from. */
export interface Finding {
  value: string;
  pieces: Piece[];
  /** The choice or the reading may be wrong. */
  unsure: boolean;
  corrected?: boolean;
  /** Something else on the card spells the same, so faint print is no cause for doubt. */
  confirmed?: boolean;
}

/** How far a clue holds (true, or a degree), and what it counts for. */
export type Clue = [holds: boolean | number, weight: number];

export function weigh(clues: Clue[]): number {
  return clues.reduce((sum, [holds, weight]) => sum + Number(holds) * weight, 0);
}

export interface Ranked<Candidate> {
  candidate: Candidate;
  score: number;
}

/** Best first; of equals, the one that came first. */
export function rank<Candidate>(
  candidates: readonly Candidate[],
  scoreOf: (candidate: Candidate) => number,
): Ranked<Candidate>[] {
  return candidates
    .map((candidate) => ({ candidate, score: scoreOf(candidate) }))
    .sort((a, b) => b.score - a.score);
}

/** The best candidate, if it scores above `floor`. */
export function bestAbove<Candidate>(
  candidates: readonly Candidate[],
  scoreOf: (candidate: Candidate) => number,
  floor: number,
): Candidate | undefined {
  const first = bestOf(candidates, scoreOf);
  return first !== undefined && scoreOf(first) > floor ? first : undefined;
}
