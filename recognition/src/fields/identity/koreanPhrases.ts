import { withoutLegalForm } from '@inyeon/contract';
import { hasWords, type Piece, slice } from '../layout/pieces';
import { SENTENCE } from '../vocabulary/decoys';
import { HEADED_UNIT, KOREAN_UNIT, LINE_OF_WORK, LOOSE_KOREAN_UNIT } from '../vocabulary/departments';
import { INSTITUTION, TRADE } from '../vocabulary/organisations';
import { DISTRICT_WORDS, PROVINCE } from '../vocabulary/places';
import {
  KOREAN_CREDENTIAL,
  OCCUPATION,
  PROFESSION,
  RANK,
  TITLE_INITIALS,
  TITLE_MODIFIER,
} from '../vocabulary/titles';
import { anyOf } from '../vocabulary/words';
import { hasLegalForm, type Phrase } from './phrase';

const TITLE = `(?:${TITLE_MODIFIER} ?){0,3}(?:${RANK}(?: ?(?:직무대행|직무대리|권한대행|대우))?|[가-힣A-Z]{0,6}?${OCCUPATION}|(?<![A-Za-z])${TITLE_INITIALS})`;
const IS_TITLE = new RegExp(`^${TITLE}$`);
/** Titles taken from English come in two words: 커뮤니티 리드. */
const BORROWED_TITLE =
  /^(?:\S{4,}|[A-Z]{2,3}|(?:수석|책임|선임|시니어) \S+) (?:리드|매니저|디자이너|엔지니어|디렉터|컨설턴트|마케터|오너|플래너|\S+스트)$/;
const IS_RANK = new RegExp(`^${RANK}$`);
const HEAD_OF_UNIT = new RegExp(`(?<=\\S{2})${HEADED_UNIT}장$`);
const IS_CREDENTIAL = new RegExp(`${KOREAN_CREDENTIAL}$`);
const IS_DEPT = new RegExp(
  `.${KOREAN_UNIT}(?<!아파트|카센터|이삿짐센터)$|^연구소$|${LINE_OF_WORK}[가-힣]{0,2} ?\\d* ?${LOOSE_KOREAN_UNIT}(?<!${INSTITUTION}|중점|전문점)$`,
);
const LOCAL_GOVERNMENT = `^(?:${PROVINCE}(?<=..[시도])|(?:${PROVINCE}(?<=..[시도]) ?)?${anyOf(DISTRICT_WORDS)})`;
const IS_INSTITUTION = new RegExp(
  `(?:.${INSTITUTION}|${LOCAL_GOVERNMENT})(?<!대학원)$|^[가-힣]{2,5}사무소 ?[가-힣]{2}`,
);
const IS_PRACTICE = new RegExp(
  `^(?!(?:${TITLE_MODIFIER} ?)*${PROFESSION}$|${RANK})\\S{2,8}(?<!${KOREAN_UNIT}|${INSTITUTION}) ?${PROFESSION}$|^${PROFESSION}.*사무소$`,
);
const IS_FIRM = new RegExp(`..${TRADE}(?<!${LINE_OF_WORK})$`);

const isOrganisation = (text: string): boolean =>
  hasLegalForm(text) ? withoutLegalForm(text).length > 1 : IS_INSTITUTION.test(text);

/** Every way to cut a piece in two, from the left. */
function cutsOf(piece: Piece): { head: Piece; tail: Piece; atSpace: boolean }[] {
  return Array.from({ length: piece.text.length - 1 }, (_, index) => index + 1)
    .filter((at) => piece.text[at] !== ' ')
    .map((at) => ({
      head: slice(piece, 0, at),
      tail: slice(piece, at),
      atSpace: /[ )]/.test(piece.text.charAt(at - 1)),
    }))
    .filter(({ head, tail }) => hasWords(head) && hasWords(tail));
}

/** An organisation, a department, or one after the other. */
function placeOfWork(piece: Piece): Phrase[] {
  const { text } = piece;
  if (!IS_DEPT.test(text)) return [{ kind: isOrganisation(text) ? 'organisation' : 'other', piece }];
  const cuts = cutsOf(piece).filter(({ tail }) => IS_DEPT.test(tail.text));
  const cut =
    cuts.findLast(({ head, atSpace }) => atSpace && IS_INSTITUTION.test(head.text)) ??
    cuts.find(({ head, atSpace }) => atSpace && (isOrganisation(head.text) || IS_FIRM.test(head.text))) ??
    cuts.find(
      ({ head, tail }) => head.text.length > 3 && tail.text.length > 3 && IS_INSTITUTION.test(head.text),
    );
  if (!cut) return [{ kind: hasLegalForm(text) ? 'organisation' : 'dept', piece }];
  return [
    { kind: 'organisation', piece: cut.head },
    { kind: 'dept', piece: cut.tail },
  ];
}

function endingInTitle(piece: Piece): Phrase[] | undefined {
  const cuts = cutsOf(piece).filter(({ tail }) => IS_TITLE.test(tail.text));
  const afterDept = cuts.filter(({ head }) => IS_DEPT.test(head.text));
  const deptCut = afterDept.find(({ atSpace }) => atSpace) ?? afterDept[0];
  if (!deptCut && IS_TITLE.test(piece.text)) return [{ kind: 'title', piece }];

  const unit = deptCut ? null : HEAD_OF_UNIT.exec(piece.text);
  if (unit && !cuts.some(({ tail, atSpace }) => atSpace && IS_RANK.test(tail.text))) return undefined;
  const cut = deptCut ?? cuts.find(({ head, atSpace }) => atSpace || IS_TITLE.test(head.text));
  if (!cut) return undefined;
  const before = koreanPhrases(cut.head);
  const isOneTitle = before[0]?.kind === 'other' && BORROWED_TITLE.test(piece.text);
  return isOneTitle ? [{ kind: 'title', piece }] : [...before, { kind: 'title', piece: cut.tail }];
}

/** 기술영업본부장 holds both a department and a title, which share 본부. */
function fusedTitle(piece: Piece): Phrase[] | undefined {
  const unit = HEAD_OF_UNIT.exec(piece.text);
  if (!unit || IS_RANK.test(piece.text.replace(/.* /, ''))) return undefined;
  const before = piece.text.slice(0, unit.index);
  if (IS_DEPT.test(before) || /(?:총괄|수석|선임|책임|대표)$/.test(before)) return undefined;
  const where = placeOfWork(slice(piece, 0, piece.text.length - 1));
  return [
    ...where.map((phrase): Phrase => (phrase.kind === 'other' ? { ...phrase, kind: 'dept' } : phrase)),
    { kind: 'title', piece: slice(piece, unit.index) },
  ];
}

function startingWithTitle(piece: Piece): Phrase[] | undefined {
  const cut = cutsOf(piece).findLast(({ head, atSpace }) => atSpace && IS_TITLE.test(head.text));
  if (!cut) return undefined;
  const following = koreanPhrases(cut.tail);
  // 책임 시공 and 대표 메뉴 begin with a title's word and are none.
  return following[0]?.kind === 'other' && /[가-힣]{2}/.test(cut.tail.text)
    ? undefined
    : [{ kind: 'title', piece: cut.head }, ...following];
}

const LONGEST_PHRASE = 40;

/** Splits Korean print into organisation, department and title. Spaces help but are not relied on. */
export function koreanPhrases(piece: Piece): Phrase[] {
  const { text } = piece;
  if (text.length > LONGEST_PHRASE || (SENTENCE.test(text) && !hasLegalForm(text)))
    return [{ kind: 'other', piece }];
  if (IS_PRACTICE.test(text)) return [{ kind: 'organisation', piece }];
  return (
    fusedTitle(piece) ??
    endingInTitle(piece) ??
    startingWithTitle(piece) ??
    (IS_CREDENTIAL.test(text) ? [{ kind: 'credential', piece }] : placeOfWork(piece))
  );
}
