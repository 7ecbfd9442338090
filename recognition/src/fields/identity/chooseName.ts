import { type Finding, rank, weigh } from '../evidence';
import { closeness, onOneRow, prominence } from '../layout/neighbours';
import type { Piece } from '../layout/pieces';
import { lettersExplainedBy, spellsName } from '../spelling/romanisedNames';
import { soundsAlike } from '../spelling/soundsAlike';
import { type NameCandidate, nameCandidates } from './nameCandidates';
import { hasLegalForm, isKindAlone } from './phrase';
import { phrasesOf } from './phrases';
import { respellName } from './respellName';
import type { Surroundings } from './surroundings';

export interface ChosenName {
  name?: Finding;
  /** The same name in Latin letters, where the card prints both. */
  latinName?: string;
  rest: Piece[];
}

/** Names in Latin letters are too various for a list, so they get less from their shape. */
const LEAST_SCORE = { korean: 3.2, other: 1.5 };
const SURE_SCORE = 5.5;
const SURE_LEAD = 1.5;
/** Comparing spellings is the dear part, so only this many candidates get that far. */
const SHORTLIST = 6;

const titlesIn = (lines: Piece[]): Piece[] =>
  lines
    .flatMap(phrasesOf)
    .flatMap(({ kind, piece }) => (kind === 'title' || kind === 'credential' ? piece : []));

function byLayout(candidate: NameCandidate, titles: Map<Piece, Piece[]>, card: Surroundings): number {
  const { piece, line, others, script } = candidate;
  const elsewhere = [...titles].flatMap(([other, found]) => (other === line ? [] : found));
  const nearTitle = Math.max(
    0,
    ...[...titlesIn(others), ...elsewhere].map((title) => closeness(piece, title)),
  );
  return weigh([
    [candidate.shape, 1],
    [nearTitle, 2.5],
    [others.length === 0 && elsewhere.some((title) => onOneRow(piece, title)), nearTitle],
    [prominence(piece, card.ordinarySize), 2],
    [hasLegalForm(line.text) && titlesIn(others).length === 0, -4],
    [card.isKorean !== (script === 'hangul'), script === 'hanja' ? -1 : -2],
  ]);
}

function bySpelling(
  { name, script, piece }: NameCandidate,
  all: NameCandidate[],
  card: Surroundings,
): number {
  const namesIn = (wanted: NameCandidate['script']): string[] =>
    all.filter((other) => other.script === wanted && other.shape > 1).map((other) => other.name);
  const inMailbox = Math.min(1, lettersExplainedBy(name)(card.mailbox) / 6);
  return weigh([
    [inMailbox, card.isKorean && script === 'latin' ? 1 : 3],
    [script === 'hangul' && namesIn('latin').some((latin) => spellsName(latin, name)), 3],
    [script === 'latin' && namesIn('hangul').some((hangul) => spellsName(name, hangul)), -3],
    [
      script === 'latin' &&
        all.some(
          (other) => other.script === 'hangul' && other.shape > 2 && closeness(piece, other.piece) === 1,
        ),
      -1.5,
    ],
    [inMailbox === 0 && card.domainNames.some((domain) => soundsAlike(name, domain)), -2.5],
  ]);
}

/** The Latin spelling printed with a Hangul name: one that sounds like it, or else one that stands by it. */
function latinTwin(chosen: NameCandidate, all: NameCandidate[]): NameCandidate | undefined {
  if (chosen.script !== 'hangul') return undefined;
  const latin = all.filter(({ script }) => script === 'latin').sort((a, b) => b.shape - a.shape);
  return (
    latin.find(({ name }) => spellsName(name, chosen.name)) ??
    latin.find(({ shape, piece }) => shape > 3 && closeness(piece, chosen.piece) > 0.5)
  );
}

/** In 김영수 세무사사무소 the name is the company's too, so it stays in its line. */
const namesFirm = ({ others }: NameCandidate): boolean =>
  others.length === 1 && others.every(({ text }) => isKindAlone(text));

export function chooseName(lines: Piece[], card: Surroundings): ChosenName {
  const all = lines.flatMap(nameCandidates);
  const titles = new Map(lines.map((line) => [line, titlesIn([line])]));
  const shortlist = rank(all, (candidate) => byLayout(candidate, titles, card)).slice(0, SHORTLIST);
  const [first, ...others] = rank(
    shortlist,
    ({ candidate, score }) => score + bySpelling(candidate, all, card),
  );
  if (!first || first.score < LEAST_SCORE[card.isKorean ? 'korean' : 'other']) return { rest: lines };

  const chosen = first.candidate.candidate;
  const twin = latinTwin(chosen, all);
  const rival = others.find(
    ({ candidate: { candidate } }) => candidate.name !== chosen.name && candidate.line !== twin?.line,
  );
  const isClear = first.score >= SURE_SCORE && first.score - (rival?.score ?? 0) >= SURE_LEAD;
  const spelt = respellName(chosen, twin?.name, card.mailbox);
  const taken = [chosen, twin].filter((candidate) => candidate && !namesFirm(candidate));
  const rest = lines
    .flatMap((line) => taken.find((candidate) => candidate?.line === line)?.others ?? line)
    .filter(({ text }) => text !== twin?.name);
  return { name: { ...spelt, unsure: spelt.unsure || !isClear }, latinName: twin?.name, rest };
}
