import { disassembleCompleteCharacter } from 'es-hangul';
import type { Piece } from '../layout/pieces';

export function jamoOf(syllable: string): [initial: string, vowel: string, final: string] | undefined {
  const parts = /^[가-힣]$/.test(syllable) ? disassembleCompleteCharacter(syllable) : undefined;
  return parts && [parts.choseong, parts.jungseong, parts.jongseong];
}

/** For syllables or whole words: a misread syllable usually has two of its three letters right. */
export function differByOneLetter(a: string, b: string): boolean {
  const [these = [], those = []] = [a, b].map((word) =>
    [...word].flatMap((syllable) => jamoOf(syllable) ?? []),
  );
  return (
    these.length === those.length && these.filter((letter, index) => letter !== those[index]).length === 1
  );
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
