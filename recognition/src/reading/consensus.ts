import { BLANK, KINDS, SPACE, SYLLABLE } from '../networks/alphabet';
import type { Frame } from '../networks/reader';
import { bestOf, sumOf } from '../statistics';
import { greedyRuns, likelihood, type Run } from './ctc';

/** Paddle's say in a dispute. It is the better reader of letters and digits, and our head of marks. */
const PADDLE_WEIGHT = { letters: 0.6, marks: 0.4 };

interface Opinion {
  frames: Float32Array[];
  runs: Run[];
}

/**
 * Reads frames that hold no Hangul. Where the two outputs agree, that stands. Between such places each
 * output's version is scored by both, and the margin becomes its confidence.
 */
export function readSymbols(frames: Frame[]): Run[] {
  const paddle = opinionOf(frames.map((frame) => frame.paddle));
  const head = opinionOf(frames.map((frame) => frame.head));
  const pairs = alignRuns(paddle.runs, head.runs);
  const chosen = pairs.map(([fromPaddle]) => fromPaddle);
  const isAgreed = (index: number): boolean => pairs[index]![0]?.kind === pairs[index]![1]?.kind;

  pairs.forEach((pair, index) => {
    if (isAgreed(index)) {
      chosen[index] = {
        ...pair[1]!,
        peak: 1 - Math.sqrt(Math.abs((1 - pair[0]!.peak) * (1 - pair[1]!.peak))),
      };
      return;
    }
    const isMark = pair.every((run) => !run || !/[\p{L}\d]/u.test(KINDS[run.kind]!));
    const weight = isMark ? PADDLE_WEIGHT.marks : PADDLE_WEIGHT.letters;
    const options = pair.map((run) => {
      const kinds = chosen.with(index, run).flatMap((each) => each?.kind ?? []);
      return {
        run,
        odds: likelihood(paddle.frames, kinds) ** weight * likelihood(head.frames, kinds) ** (1 - weight),
      };
    });
    const { run, odds } = bestOf(options, (option) => option.odds)!;
    const isOnlyCase = new Set(pair.map((each) => KINDS[each?.kind ?? BLANK]!.toLowerCase())).size === 1;
    const share = isOnlyCase ? 1 : odds / (sumOf(options, (option) => option.odds) || 1);
    chosen[index] = run && { ...run, peak: run.peak * share };
  });
  return chosen.filter((run) => run !== undefined);
}

/** Spaces are decided later, from the gaps in the ink, and no syllable is here. Both count as blank. */
function opinionOf(outputs: Float32Array[]): Opinion {
  const frames = outputs.map((output) => {
    const frame = output.slice();
    frame[BLANK]! += frame[SPACE]! + frame[SYLLABLE]! / 4;
    frame[SPACE] = frame[SYLLABLE] = 0;
    return frame;
  });
  return { frames, runs: greedyRuns(frames) };
}

type Pair = [Run | undefined, Run | undefined];

/** Pairs the runs that stand for one printed character: first those that agree, then those that overlap. */
function alignRuns(first: Run[], second: Run[]): Pair[] {
  const worth = (a: Run, b: Run): number => {
    const gap = Math.max(0, a.first - b.last, b.first - a.last);
    return (a.kind === b.kind ? 3.5 : 1.5) - gap;
  };
  const totals = Array.from({ length: first.length + 1 }, () => new Float32Array(second.length + 1));
  for (let i = first.length - 1; i >= 0; i--) {
    for (let j = second.length - 1; j >= 0; j--) {
      totals[i]![j] = Math.max(
        totals[i + 1]![j]!,
        totals[i]![j + 1]!,
        totals[i + 1]![j + 1]! + worth(first[i]!, second[j]!),
      );
    }
  }
  const pairs: Pair[] = [];
  for (let i = 0, j = 0; i < first.length || j < second.length;) {
    const [a, b] = [first[i], second[j]];
    if (a && b && totals[i]![j] === totals[i + 1]![j + 1]! + worth(a, b))
      pairs.push([first[i++], second[j++]]);
    else if (
      a &&
      totals[i]![j] === totals[i + 1]![j] &&
      (!b || a.first <= b.first || totals[i]![j] !== totals[i]![j + 1])
    )
      pairs.push([first[i++], undefined]);
    else pairs.push([undefined, second[j++]]);
  }
  return pairs;
}
