import { withoutLegalForm } from '@inyeon/contract';
import { type Clue, type Finding, rank, weigh } from '../evidence';
import {
  closeness,
  distance,
  inReadingOrder,
  nearest,
  onOneRow,
  printSize,
  prominence,
} from '../layout/neighbours';
import { hasHangul, type Piece, slice, weakestReading } from '../layout/pieces';
import { soundsAlike } from '../spelling/soundsAlike';
import { INSTITUTION, LATIN_TRADE, TRADE } from '../vocabulary/organisations';
import { hasLegalForm, isKindAlone, type Phrase } from './phrase';
import type { Surroundings } from './surroundings';
import { endingOf } from './wrappedLines';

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

/** Nearly every card names a business, so a weak candidate is offered unless the domain is a better guess. */
const LEAST_SCORE = { alone: -2.5, besideDomain: -0.5 };
const SURE_SCORE = 3;
const SURE_LEAD = 1.5;

const NAMES_A_TRADE = new RegExp(`.${TRADE}$|^${TRADE} |. ${LATIN_TRADE}$`, 'i');
/** A logo's emblem, read as a character before the name. */
const EMBLEM =
  /^(?:[^가-힣(] (?=[가-힣(])|[^A-Za-z(] (?=[A-Z(])|[^가-힣(]+ (?=(?:주식회사 ?|\(주\) ?)[가-힣])|([A-Z]) (?=\1[A-Za-z]{3})|[^\p{L}\p{N}(]+)/u;

const LEADING_KIND = new RegExp(`^(?:${INSTITUTION}|${TRADE}) `);

const ownName = (text: string): string => withoutLegalForm(text).replace(LEADING_KIND, '');
const withoutEmblem = (piece: Piece): Piece => slice(piece, EMBLEM.exec(piece.text)?.[0].length ?? 0);

const TRADE_ALONE = new RegExp(`^(?:종합)?(?:${TRADE} ?){1,2}$`);
const SIGN_SIZED = 1.3;

/** 해운항공(주) could be a whole name, but not when it stands in small print against a larger word. */
function endsLargerName({ kind, piece }: Phrase, phrases: Phrase[]): boolean {
  const isLargerName = (other: Phrase): boolean =>
    other.kind === 'other' &&
    hasHangul(other.piece.text) &&
    !NAMES_A_TRADE.test(other.piece.text) &&
    printSize(other.piece) > printSize(piece) * SIGN_SIZED &&
    distance(piece, other.piece) < 0.5;
  const isListed = phrases.some(
    (other) =>
      other.piece !== piece &&
      onOneRow(piece, other.piece) &&
      distance(piece, other.piece) < 0.5 &&
      !isLargerName(other),
  );
  return (
    kind !== 'remark' &&
    TRADE_ALONE.test(withoutLegalForm(piece.text)) &&
    !isListed &&
    phrases.some(isLargerName)
  );
}

/** Each phrase, joined with its second line, or with a legal form or kind of business set apart (법무법인 above 한빛). */
function candidatesAmong(phrases: Phrase[]): Candidate[] {
  const possible = phrases.filter(
    ({ kind, piece }) => kind !== 'title' && kind !== 'credential' && piece.text.length > 1,
  );
  const kinds = possible.filter(
    (phrase) => isKindAlone(phrase.piece.text) || endsLargerName(phrase, possible),
  );
  const endings = new Map(
    possible
      .filter(({ kind }) => kind === 'organisation')
      .map((phrase) => [phrase, endingOf(phrase, possible)]),
  );
  const attachments = [...kinds, ...endings.values()];
  const names = possible.filter((phrase) => !attachments.includes(phrase));
  const bare = names.filter(({ kind, piece }) => kind !== 'remark' && !hasLegalForm(piece.text));
  const ownerOf = ({ piece }: Phrase): Piece | undefined =>
    nearest(
      piece,
      bare.map((phrase) => phrase.piece).filter(({ text }) => hasHangul(text) === hasHangul(piece.text)),
      1,
    );

  return names.map((phrase) => {
    const ending = endings.get(phrase);
    const attached = ending ? [ending] : kinds.filter((kind) => ownerOf(kind) === phrase.piece).slice(0, 1);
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
    [kind === 'remark', -3.5],
    [/@|\d{4}/.test(text), -4],
    [withoutLegalForm(text).split(/ (?:(?:&|and|of) )?/).length > 3, -1.5],
    [text.length < 3, -1],
    [kind === 'other' && /..(?<![반주상서과])점$/.test(text), -2],
  ];
}

function cluesOnCard(candidate: Candidate, all: Candidate[], card: Surroundings): Clue[] {
  const { text, kind } = candidate;
  const { piece } = candidate.phrases[0];
  const name = ownName(text);
  const others = all.filter((other) => other !== candidate);
  const sharesLineWithRemark = others.some(
    ({ phrases: [other] }) => other.kind === 'remark' && other.piece.box.top === piece.box.top,
  );
  const namesakes = others.filter(
    (other) => ['organisation', 'other'].includes(other.kind) && soundsAlike(name, ownName(other.text)),
  );
  const isFuller = (other: Candidate): boolean =>
    hasHangul(other.text) === hasHangul(text)
      ? other.text.length > text.length + 1
      : hasHangul(other.text) === card.isKorean;
  const isTranslation = (other: Candidate): boolean =>
    !hasHangul(other.text) && other.kind === 'organisation' && distance(piece, other.phrases[0].piece) < 0.5;
  return [
    [prominence(piece, card.ordinarySize), 2.5],
    // A few words in sign-sized print are a shop's name, even if they read like a slogan.
    [kind === 'remark' && text.length < 10 && prominence(piece, card.ordinarySize) > 0.6, 2],
    [card.domainNames.some((domain) => soundsAlike(name, domain)), 2.5],
    // A logo gives way to the full name that it stands for, and lends it weight.
    [namesakes.length > 0, namesakes.some(isFuller) ? -1 : 2],
    [hasHangul(text) && kind !== 'organisation' && others.some(isTranslation), 2],
    [card.isKorean && !hasHangul(text), kind === 'organisation' ? -4.5 : -2.5],
    [!card.isKorean && hasHangul(text), -2],
    [sharesLineWithRemark && !hasLegalForm(text), -2],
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
  if (!first || first.score < LEAST_SCORE[card.domainNames.length > 0 ? 'besideDomain' : 'alone'])
    return { company: fromDomain(card.domainNames), rest: phrases };

  const { text, pieces, phrases: used } = first.candidate;
  const rival = others.find(
    ({ candidate }) =>
      hasHangul(candidate.text) >= hasHangul(text) && !soundsAlike(ownName(candidate.text), ownName(text)),
  );
  const unsure = first.score < SURE_SCORE || first.score - (rival?.score ?? 0) < SURE_LEAD;
  return {
    company: { value: text, pieces, unsure },
    rest: phrases.filter((phrase) => !used.includes(phrase)),
  };
}
