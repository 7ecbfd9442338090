import { disassembleCompleteCharacter } from 'es-hangul';
import type { Piece } from '../layout/pieces';

export function jamoOf(syllable: string): [initial: string, vowel: string, final: string] | undefined {
  const parts = /^[가-힣]$/.test(syllable) ? disassembleCompleteCharacter(syllable) : undefined;
  return parts && [parts.choseong, parts.jungseong, parts.jongseong];
}

/** A misread syllable usually has two of its three letters right. */
export function differByOneLetter(a: string, b: string): boolean {
  const others = jamoOf(b);
  return jamoOf(a)?.filter((letter, index) => letter !== others?.[index]).length === 1;
}

/** A syllable read better than this is believed even where it spells no known word. */
const WELL_READ = 0.9;

/** The piece with each badly read syllable put right where one changed letter makes a known word. */
export function respell(piece: Piece, vocabulary: string[], wellRead = WELL_READ): Piece {
  const { text } = piece;
  const characters = text.split('').map((read, index) => {
    if ((piece.confidences[index] ?? 1) >= wellRead || !jamoOf(read)) return read;
    const fitting = vocabulary.flatMap((word) =>
      [...word].filter(
        (_, at) => text.endsWith(word.slice(0, at), index) && text.startsWith(word.slice(at + 1), index + 1),
      ),
    );
    return fitting.includes(read)
      ? read
      : (fitting.find((syllable) => differByOneLetter(read, syllable)) ?? read);
  });
  return { ...piece, text: characters.join('') };
}
