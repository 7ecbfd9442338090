import { BLANK, SPACE } from '../networks/alphabet';
import { indexOfLargest, sumOf } from '../statistics';

/** No output is ever quite certain that a character is absent. */
const LEAST_PROBABILITY = 1e-4;

/** Consecutive frames whose likeliest kind is the same. */
export interface Run {
  kind: number;
  first: number;
  last: number;
  /** How sure it is that this character is there, and that no other is in its place or beside it. */
  certainty: number;
}

/** The likeliest path through the frames, without its blanks and spaces. */
export function greedyRuns(frames: Float32Array[]): Run[] {
  const runs: Run[] = [];
  frames.forEach((probabilities, index) => {
    const kind = probabilities[BLANK]! > 0.5 ? BLANK : indexOfLargest(probabilities);
    const current = runs.at(-1);
    if (current?.kind === kind && current.last === index - 1) current.last = index;
    else if (kind !== BLANK && kind !== SPACE) runs.push({ kind, first: index, last: index, certainty: 0 });
  });
  runs.forEach((run, index) => (run.certainty = certaintyOf(run, runs[index - 1], runs[index + 1], frames)));
  return runs;
}

/** A character that lies between two frames is shared by both, so each run may spill one frame to either side. */
function certaintyOf(
  run: Run,
  before: Run | undefined,
  after: Run | undefined,
  frames: Float32Array[],
): number {
  let absence = 1;
  let leastExplained = 1;
  for (let index = before ? before.last + 1 : 0; index < (after?.first ?? frames.length); index++) {
    const frame = frames[index]!;
    const isOwn = index >= run.first - 1 && index <= run.last + 1;
    const expected = new Set([BLANK, SPACE]);
    if (isOwn) expected.add(run.kind);
    if (before?.last === index - 1) expected.add(before.kind);
    if (after?.first === index + 1) expected.add(after.kind);
    if (isOwn) absence *= 1 - frame[run.kind]!;
    leastExplained = Math.min(
      leastExplained,
      sumOf([...expected], (kind) => frame[kind]!),
    );
  }
  return Math.min(1 - absence, leastExplained);
}

/** The probability that the frames spell these kinds, over every way of aligning the two. */
export function likelihood(frames: Float32Array[], kinds: number[]): number {
  const states = [BLANK, ...kinds.flatMap((kind) => [kind, BLANK])];
  const reached = new Float64Array(states.length);
  reached[0] = 1;
  for (const probabilities of frames) {
    for (let state = states.length - 1; state >= 0; state--) {
      const stepped = state > 0 ? reached[state - 1]! : 0;
      const skipped = state > 1 && states[state] !== states[state - 2] ? reached[state - 2]! : 0;
      reached[state] =
        (reached[state]! + stepped + skipped) * (probabilities[states[state]!]! + LEAST_PROBABILITY);
    }
  }
  return reached.at(-1)! + (reached.at(-2) ?? 0);
}
