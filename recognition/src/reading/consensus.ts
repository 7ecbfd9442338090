import { BLANK, KINDS, SPACE, SYLLABLE, UNREADABLE } from '../networks/alphabet';
import { PADDLE_FRAME_WIDTH } from '../networks/paddleReader';
import { FRAME_WIDTH, type Frame } from '../networks/reader';
import { align, type Pair } from './align';
import { greedyRuns, likelihood, type Run } from './ctc';
import { isLetterOrDigit } from './glyph';

/** Paddle's say in a dispute. It is the better reader of letters and digits, and ours of marks. */
const PADDLE_WEIGHT = { letters: 0.6, marks: 0.4 };

/** Both networks lose characters more often than they invent them. */
const OMISSION = 0.5;

interface Opinion {
  frames: Float32Array[];
  runs: Run[];
}

/**
 * Reads frames that hold no Hangul. Where the two networks agree, that stands. Between such places each
 * network's version is scored by both, and the margin becomes its confidence.
 */
export function readSymbols(frames: Frame[]): Run[] {
  const paddle = opinionOf(frames.map((frame) => frame.paddle));
  const own = opinionOf(frames.map((frame) => frame.own));
  const pairs = align(paddle.runs, own.runs, (a, b) => a.kind === b.kind, PADDLE_FRAME_WIDTH / FRAME_WIDTH);
  const chosen = pairs.map(([fromPaddle, fromOwn]) => fromPaddle ?? fromOwn);
  const certainties = pairs.map((pair, index) => {
    const [a, b] = pair.map((run) => KINDS[run?.kind ?? BLANK]!) as [string, string];
    if (a === b) return jointCertainty(pair);
    const weight = isLetterOrDigit({ character: a + b }) ? PADDLE_WEIGHT.letters : PADDLE_WEIGHT.marks;
    const [forPaddle, forOwn] = pair.map((run) => {
      const kinds = chosen.with(index, run).flatMap((each) => each?.kind ?? []);
      return (
        (run ? 1 : OMISSION) *
        likelihood(paddle.frames, kinds) ** weight *
        likelihood(own.frames, kinds) ** (1 - weight)
      );
    }) as [number, number];
    const winner = (chosen[index] = pair[forPaddle >= forOwn ? 0 : 1]);
    if (a.toLowerCase() === b.toLowerCase()) return jointCertainty(pair);
    return ((winner?.certainty ?? 1) * Math.max(forPaddle, forOwn)) / (forPaddle + forOwn || 1);
  });

  // A character that was left out passes its doubt on to those beside it.
  const ifLeftOut = (index: number): number => (chosen[index] ? 1 : (certainties[index] ?? 1));
  return chosen.flatMap((run, index) =>
    run
      ? { ...run, certainty: certainties[index]! * Math.min(ifLeftOut(index - 1), ifLeftOut(index + 1)) }
      : [],
  );
}

function jointCertainty([a, b]: Pair<Run>): number {
  return 1 - Math.sqrt(Math.abs((1 - a!.certainty) * (1 - b!.certainty)));
}

/** Spaces are decided later, from the gaps in the ink, and no syllable is here. Both count as blank. */
function opinionOf(outputs: Float32Array[]): Opinion {
  const frames = outputs.map((output) => {
    const frame = output.slice();
    frame[BLANK]! += frame[SPACE]! + (frame[SYLLABLE]! + frame[UNREADABLE]!) / 4;
    frame[SPACE] = frame[SYLLABLE] = frame[UNREADABLE] = 0;
    return frame;
  });
  return { frames, runs: greedyRuns(frames) };
}
