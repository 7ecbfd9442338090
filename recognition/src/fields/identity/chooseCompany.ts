import { withoutLegalForm } from '@inyeon/contract';
import { type Clue, type Finding, rank, weigh } from '../evidence';
import { closeness, distance, inReadingOrder, nearest, onOneRow, prominence } from '../layout/neighbours';
import { hasHangul, type Piece, slice, weakestReading } from '../layout/pieces';
import { soundsAlike } from '../spelling/soundsAlike';
import { ENDORSEMENT, MESSENGER, NOTICE, SENTENCE } from '../vocabulary/decoys';
import { INSTITUTION, LATIN_TRADE, TRADE } from '../vocabulary/organisations';
import { hasLegalForm, type Phrase } from './phrase';
import type { Surroundings } from './surroundings';

interface Candidate {
  text: string;
  kind: Phrase['kind'];
  /** The phrases that it is made of, its own name first. */
  phrases: [Phrase, ...Phrase[]];
  pieces: Piece[];
}

export interface ChosenCompany {
  company?: Finding;
  rest: Phrase[];
}

const LEAST_SCORE = -0.5;
const SURE_SCORE = 4;
const SURE_LEAD = 1.5;

const NAMES_A_TRADE = new RegExp(`.${TRADE}$|^${TRADE} |. ${LATIN_TRADE}$`, 'i');
/** Says what kind of organisation it is, but not which. */
const KIND_ALONE = new RegExp(
  `^(?:(?:[가-힣]{2,4}사|치과|정형|성형|동물|한방|요양)? ?(?:${INSTITUTION} ?){1,2}|Co\\W+Ltd\\.?|${LATIN_TRADE})$`,
  'i',
);
/** A logo's emblem, read as a character before the name. */
const EMBLEM = /^(?:[^가-힣(] (?=[가-힣(])|[^A-Za-z(] (?=[A-Z(])|\S (?=주식회사|\(주\).)|[^\p{L}\p{N}(]+)/u;

const isKindAlone = (text: string): boolean => KIND_ALONE.test(text) || withoutLegalForm(text) === '';
const withoutEmblem = (piece: Piece): Piece => slice(piece, EMBLEM.exec(piece.text)?.[0].length ?? 0);

/** Each phrase, joined with a legal form or kind of business that is set apart from it (법무법인 above 한빛). */
function candidatesAmong(phrases: Phrase[]): Candidate[] {
  const possible = phrases.filter(
    ({ kind, piece }) => kind !== 'title' && kind !== 'credential' && piece.text.length > 1,
  );
  const kinds = possible.filter(({ piece }) => isKindAlone(piece.text));
  const names = possible.filter((phrase) => !kinds.includes(phrase));
  const bare = names.filter(({ piece }) => !hasLegalForm(piece.text) && !SENTENCE.test(piece.text));
  const ownerOf = ({ piece }: Phrase): Piece | undefined =>
    nearest(
      piece,
      bare.map((phrase) => phrase.piece).filter(({ text }) => hasHangul(text) === hasHangul(piece.text)),
      1,
    );

  return names.map((phrase) => {
    const attached = kinds.filter((kind) => ownerOf(kind) === phrase.piece).slice(0, 1);
    const pieces = [withoutEmblem(phrase.piece), ...attached.map(({ piece }) => piece)].sort(inReadingOrder);
    const text = pieces.map((piece) => piece.text).join(' ');
    return {
      text,
      kind: attached.length > 0 ? 'organisation' : phrase.kind,
      phrases: [phrase, ...attached],
      pieces,
    };
  });
}

function cluesInWords({ text, kind }: Candidate): Clue[] {
  return [
    [hasLegalForm(text), 2],
    [kind === 'organisation', 3],
    [kind !== 'organisation' && NAMES_A_TRADE.test(text), 2],
    [kind === 'dept', /(?:센터|연구소|그룹|랩|group|lab|center)$/i.test(text) ? -0.5 : -4],
    [SENTENCE.test(text), hasLegalForm(text) ? -1 : -4],
    [ENDORSEMENT.test(text), -6],
    [NOTICE.test(text) || MESSENGER.test(text) || /@|\d{3}/.test(text), -4],
    [withoutLegalForm(text).split(' ').length > 3, -1.5],
    [text.length < 3, -1],
  ];
}

function cluesOnCard(candidate: Candidate, all: Candidate[], card: Surroundings): Clue[] {
  const { text, kind } = candidate;
  const { piece } = candidate.phrases[0];
  const name = withoutLegalForm(text);
  const others = all.filter((other) => other !== candidate);
  const onItsRow = others.filter(
    ({ phrases: [other] }) => other.piece.box.top === piece.box.top && onOneRow(piece, other.piece),
  );
  const isTranslation = (other: Candidate): boolean =>
    !hasHangul(other.text) && other.kind === 'organisation' && distance(piece, other.phrases[0].piece) < 0.5;
  return [
    [prominence(piece, card.ordinarySize), 2.5],
    [card.domainNames.some((domain) => soundsAlike(name, domain)), 2.5],
    [others.some((other) => other.kind !== 'dept' && soundsAlike(name, withoutLegalForm(other.text))), 1],
    [hasHangul(text) && kind !== 'organisation' && others.some(isTranslation), 2],
    [card.isKorean && !hasHangul(text), kind === 'organisation' ? -4.5 : -2.5],
    [!card.isKorean && hasHangul(text), -2],
    [onItsRow.filter((other) => other.kind === 'other').length > 1, -3],
    [onItsRow.some((other) => ENDORSEMENT.test(other.text) || NOTICE.test(other.text)), -3],
    [1 - weakestReading(candidate.pieces), -2],
  ];
}

/** Where no print names the company, as when its logo cannot be read, the domain is the best guess. */
function fromDomain([name]: string[]): Finding | undefined {
  if (!name) return undefined;
  return {
    value: name.length > 3 ? name.replace(/^./, (first) => first.toUpperCase()) : name.toUpperCase(),
    pieces: [],
    unsure: true,
  };
}

export function chooseCompany(
  phrases: Phrase[],
  person: Piece | undefined,
  card: Surroundings,
): ChosenCompany {
  const all = candidatesAmong(phrases);
  const [first, ...others] = rank(all, (candidate) =>
    weigh([
      ...cluesInWords(candidate),
      ...cluesOnCard(candidate, all, card),
      [person && !hasLegalForm(candidate.text) ? closeness(person, candidate.phrases[0].piece) : 0, -1],
    ]),
  );
  if (!first || first.score < LEAST_SCORE) return { company: fromDomain(card.domainNames), rest: phrases };

  const { text, pieces, phrases: used } = first.candidate;
  const rival = others.find(
    ({ candidate }) =>
      hasHangul(candidate.text) >= hasHangul(text) &&
      !soundsAlike(withoutLegalForm(candidate.text), withoutLegalForm(text)),
  );
  const unsure = first.score < SURE_SCORE || first.score - (rival?.score ?? 0) < SURE_LEAD;
  return {
    company: { value: text, pieces, unsure },
    rest: phrases.filter((phrase) => !used.includes(phrase)),
  };
}
