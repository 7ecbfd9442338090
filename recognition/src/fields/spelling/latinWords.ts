import { type Piece, replaceIn } from '../layout/pieces';

/** In a sans-serif face 0 and O, and 1, l and I, differ only by the letters around them. */
const REPAIRS: [RegExp, string][] = [
  [/(?<=\b[A-Z]{2,})0(?![\d-]| \d[A-Z])|(?<=\b[A-Z]+)0(?=[A-Z]{2}|\.)|\b0(?=[a-z]{3})|(?<=\bO)0$/g, 'O'],
  [/(?<=\b[A-Z]?[a-z]+)0(?=-?[a-z])|(?<=-[rd])0\b/g, 'o'],
  [/(?<=\b[A-Z]{1,2}\d[A-Z\d]? )O(?=[A-Z]{2}\b)|(?<=\d)O(?=[\d호층])|\bO(?=\d{2})/g, '0'],
  [/(?<=\b[A-EG-IK-Z])l\b(?! [A-Z][a-z]+$)|(?<=\b[A-Z]{2,})l(?![a-z])|\bl(?=[A-Z]+\b|n[cdfnstv])/g, 'I'],
  [/(?<=-)[gq][il1]{1,2}I?\b/g, 'gil'],
  [/(?<=[a-z]-s)[l1]\b/g, 'i'],
  // These letters have one shape in both cases.
  [/\bvP\b/g, 'VP'],
  [/(?<=\b[FR])c\b/g, 'C'],
  [/(?<=\b[FLV])p\b/g, 'P'],
  [/\bc(?=[ETF][Oo]\b)/g, 'C'],
  [/(?<=\bC[ETFO])o\b/g, 'O'],
  [/(?<=[a-z]-)o(?=,)/g, 'ro'],
  [/(?<=[sS]tra)B(?=e\b)|(?<=\b[A-Z][a-z]*[aeiouäöü])B(?=[mn][a-z]{2})/g, 'ß'],
  [/(?<=\b(?:[A-Z]{2,}|Head|Director))of(?![a-z])/g, ' of'],
  [/(?<= )of(?=[A-Z])/g, 'of '],
  [/(?<=(?<![\w&'./])[B-HJ-Z]) (?=[a-z]{4})/g, ''],
];

/** The same for two spellings that differ only by look-alike characters, a lost dot or a lost double letter. */
export function outlineOf(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('rn', 'm')
    .replaceAll('vv', 'w')
    .replace(/[l1j]/g, 'i')
    .replace(/[q9]/g, 'g')
    .replaceAll('0', 'o')
    .replaceAll('.', '')
    .replace(/([a-z])\1+/g, '$1');
}

/** Words in lower case, under their outlines. */
export type Dictionary = Map<string, string>;

/** Takes its words from any text, such as a pattern. Short words are too easily taken for one another. */
export function dictionaryOf(text: string): Dictionary {
  const known = text.toLowerCase().match(/[a-z]{5,}/g) ?? [];
  // A long word is still itself when a letter inside it is lost.
  const shortened = known
    .filter((word) => word.length > 7)
    .flatMap((word) =>
      [...word.slice(3)].map(
        (_, at) => [outlineOf(word.slice(0, at + 1) + word.slice(at + 2)), word] as const,
      ),
    );
  return new Map([...shortened, ...known.map((word) => [outlineOf(word), word] as const)]);
}

function inCaseOf(printed: string, word: string): string {
  if (printed.toLowerCase() === word) return printed;
  if (/^[A-Z]{2}/.test(printed)) return word.toUpperCase();
  return /^[A-Z]/.test(printed) ? word.charAt(0).toUpperCase() + word.slice(1) : word;
}

export function repairLatinWords(piece: Piece, common: Dictionary, ofCard?: Dictionary): Piece {
  const repaired = REPAIRS.reduce(
    (result, [misread, meant]) => replaceIn(result, misread, () => meant),
    piece,
  );
  const isKnown = (word: string): boolean =>
    common.has(outlineOf(word)) || /^(?:[A-Z]{2,}|Team|Vice|Head|Inc|Ltd)$/.test(word);
  const spaced = replaceIn(repaired, /\b(?:[A-Z][a-z]+)+[A-Z][A-Za-z]+\b/g, (joined) => {
    const parts = joined.split(/(?<=[a-z])(?=[A-Z])/);
    return parts.every(isKnown) || /(?:Road|Street|Lane|Avenue)$/.test(joined) ? parts.join(' ') : joined;
  });
  return replaceIn(spaced, /(?<!\p{L})[A-Za-z]{5,}(?!\p{L})/gu, (printed) => {
    const outline = outlineOf(printed);
    const known = common.get(outline) ?? ofCard?.get(outline);
    // The reader loses letters but seldom adds one.
    return known && known.length >= printed.length ? inCaseOf(printed, known) : printed;
  });
}
