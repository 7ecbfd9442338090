import { NUMBER_LABELS, type NumberLabel } from '../vocabulary/labels';
import { words } from '../vocabulary/words';

const MEANINGS = new Map(
  Object.entries(NUMBER_LABELS).flatMap(([label, list]) =>
    words(list).map((word) => [word, label as NumberLabel]),
  ),
);
/** Any label, with the dots or spaces that may stand between its letters: H·P, C.P., 전 화. */
const SPELLINGS = [...MEANINGS.keys()]
  .map((word) => [...word].join(word.length === 2 ? '[ .·/-]{0,2}' : '[ .·-]?'))
  .join('|');
const LAST_LABEL = new RegExp(`[([]?(?:(?<![a-z])|(?=fax|tel))(${SPELLINGS})(?: ?no)?[ .,:;·)\\]|_-]*$`, 'i');
const TRAILING_LABEL = new RegExp(`^ ?(?:\\((${SPELLINGS})\\.?\\)|(${SPELLINGS})$)`, 'i');

const LABEL_THEN_NUMBER = new RegExp(`^ ?(${SPELLINGS})(?=[ .,|/·•]+[\\d(+].*\\d ?(?:${SPELLINGS})$)`, 'i');

const meaningOf = (spelling = ''): NumberLabel[] => {
  const meaning = MEANINGS.get(spelling.toLowerCase().replace(/[ .·/-]/g, ''));
  return meaning ? [meaning] : [];
};

export interface Labels {
  labels: NumberLabel[];
  /** How many characters they take up. */
  length: number;
}

/** The label that ends the text before a number; both of them for "Tel/Fax". */
export function labelsBefore(text: string): Labels {
  const last = LAST_LABEL.exec(text);
  if (!last) return { labels: [], length: 0 };
  const earlier = text.slice(0, last.index).replace(/ ?(?:[/&·,]|겸|및) ?$/, '');
  const first = earlier.length < last.index ? LAST_LABEL.exec(earlier) : null;
  return {
    labels: [...meaningOf(first?.[1]), ...meaningOf(last[1])],
    length: text.length - (first ?? last).index,
  };
}

/** A label that follows its number: in brackets, at the end of the line, or in a line whose labels all follow. */
export function labelsAfter(text: string, before: Labels): Labels {
  const label = TRAILING_LABEL.exec(text) ?? (before.length === 0 ? LABEL_THEN_NUMBER.exec(text) : null);
  return { labels: meaningOf(label?.[1] ?? label?.[2]), length: label?.[0].length ?? 0 };
}
