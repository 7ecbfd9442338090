import { meanOf } from '../../statistics';
import { printSize } from '../layout/neighbours';
import { around, hasHangul, type Piece, slice } from '../layout/pieces';
import { LINE_OF_WORK_WORDS } from '../vocabulary/departments';
import { words } from '../vocabulary/words';
import { asKoreanName, asLatinName, BUSINESS_WORD } from './nameShapes';
import type { Phrase } from './phrase';
import { phrasesOf } from './phrases';

export interface NameCandidate {
  name: string;
  script: 'hangul' | 'latin' | 'hanja';
  piece: Piece;
  line: Piece;
  /** The rest of its line. */
  others: Piece[];
  /** The evidence of its own letters, and of how cleanly it parts from the rest of its line. */
  shape: number;
}

interface Stretch {
  start: number;
  end: number;
}

/** Every run of `fewest` to `most` tokens in which only `joint` stands between one and the next. */
function runsOf(text: string, token: RegExp, joint: RegExp, [fewest, most]: [number, number]): Stretch[] {
  const tokens = [...text.matchAll(token)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
  return tokens.flatMap(({ start }, first) => {
    const following = tokens.slice(first, first + most);
    const broken = following.findIndex(
      (next, at) => at > 0 && !joint.test(text.slice(following[at - 1]?.end, next.start)),
    );
    return following.slice(fewest - 1, broken < 0 ? most : broken).map(({ end }) => ({ start, end }));
  });
}

const SCRIPTS = [
  { script: 'hangul', token: /[가-힣]/g, joint: /^ ?$/, lengths: [2, 4], asName: asKoreanName },
  { script: 'hanja', token: /\p{sc=Han}/gu, joint: /^ ?$/, lengths: [2, 5], asName: (): number => 1 },
  {
    script: 'latin',
    token: /\p{sc=Latin}(?:(?!(?<=\p{Ll}{2})\p{Lu})[\p{sc=Latin}'’-]|\.-)*\.?/gu,
    joint: /^[,)]? ?\(?$/,
    lengths: [2, 5],
    asName: (name: string): number => (/^\p{Lu}/u.test(name) ? asLatinName(name) : asLatinName(name) - 2),
  },
] satisfies ({ script: NameCandidate['script']; lengths: [number, number] } & Record<string, unknown>)[];

const FAINT = 0.65;
const SMALLER = 0.7;

/** What it costs to cut a name from the phrase next to it, with `joint` printed between them. */
function costOfCut(name: Piece, neighbour: Phrase | undefined, joint: string): number {
  if (!neighbour) return 0;
  const { kind, piece } = neighbour;
  if (kind === 'title' || kind === 'credential') return 0;
  if (hasHangul(name.text) !== hasHangul(piece.text) && !/^\d/.test(piece.text)) return joint ? 0 : 1;
  if (/[|/·:(]/.test(joint)) return kind === 'other' || kind === 'remark' ? 1 : 0;
  // Hanja and icons are read as faint Hangul, and a change of size parts words as a space does.
  if (meanOf(piece.confidences, Number) < FAINT || printSize(piece) < printSize(name) * SMALLER)
    return kind === 'dept' ? 0 : 2 - Number(joint !== '');
  const costs = { dept: 0.5, organisation: 1.5, other: 2.5, remark: 2.5 };
  return costs[kind] + (joint ? 0 : 3);
}

/** Whether a capitalised word that is no business's stands right beside the stretch. */
function leavesOutAWord(text: string, { start, end }: Stretch): boolean {
  const neighbours = [
    /[A-Z][A-Za-z]{3,} (?:(?:Thi|THI|Van|VAN) )?$/.exec(text.slice(0, start)),
    /^ [A-Z][A-Za-z]{3,}/.exec(text.slice(end)),
  ];
  return neighbours.some((word) => word && !BUSINESS_WORD.test(word[0]));
}

const WORDS_OF_WORK = new Set(words(LINE_OF_WORK_WORDS));

/** 최고기 is no name in 최고기술책임자. */
const endsInsideAWord = (text: string, end: number): boolean =>
  WORDS_OF_WORK.has(text.slice(end - 1, end + 1)) && !WORDS_OF_WORK.has(text.slice(end, end + 2));

/** Below this, no other evidence could make the letters a name. */
const HOPELESS = -2;
const LONGEST_LINE = 60;

/** Every stretch of a line that could be a person's name. */
export function nameCandidates(line: Piece): NameCandidate[] {
  const { text } = line;
  if (text.length > LONGEST_LINE) return [];
  return SCRIPTS.flatMap(({ script, token, joint, lengths, asName }) =>
    runsOf(text, token, joint, lengths).flatMap(({ start, end }) => {
      const printed = text.slice(start, end);
      const name =
        script === 'latin'
          ? printed.replace(/^(\S*?\p{Ll}{2})(?=\p{Lu}\S*$)/u, '$1 ')
          : printed.replaceAll(' ', '');
      const [before = ''] = /[^\p{L}\p{N}]*$/u.exec(text.slice(0, start)) ?? [];
      const [after = ''] = /^[^\p{L}\p{N}]*/u.exec(text.slice(end)) ?? [];
      const isJoined = (start > 0 && !before) || (end < text.length && !after);
      const ownShape =
        asName(name) -
        3 * Number(endsInsideAWord(text, end)) -
        Number(/[가-힣]{2} |^[A-Za-z]+$/.test(printed)) -
        5 * Number(printed.includes('(') !== printed.includes(')'));
      if (ownShape < (isJoined ? 2 : HOPELESS)) return [];

      const piece = slice(line, start, end);
      const shape =
        ownShape -
        Number(script === 'latin' && leavesOutAWord(text, { start, end })) * 2 -
        costOfCut(piece, phrasesOf(slice(line, 0, start)).at(-1), before) -
        costOfCut(piece, phrasesOf(slice(line, end))[0], after);
      if (shape < HOPELESS) return [];
      return { name, script, piece, line, others: around(line, start, end), shape };
    }),
  );
}
