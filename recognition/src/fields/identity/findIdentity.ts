import { lettersAndDigits } from '@inyeon/contract';
import type { Finding } from '../evidence';
import { type Piece, replaceIn } from '../layout/pieces';
import { dictionaryOf, repairLatinWords } from '../spelling/latinWords';
import { respell } from '../spelling/syllables';
import { LATIN_LINE_OF_WORK, LATIN_UNIT, LINE_OF_WORK_WORDS } from '../vocabulary/departments';
import { LATIN_GIVEN_NAMES } from '../vocabulary/names';
import { INSTITUTION_WORDS, LATIN_INSTITUTION, LATIN_TRADE, TRADE_WORDS } from '../vocabulary/organisations';
import { PROVINCE_WORDS } from '../vocabulary/places';
import { LATIN_TITLE, LATIN_TITLE_MODIFIER, OCCUPATION_WORDS, RANK_WORDS } from '../vocabulary/titles';
import { words } from '../vocabulary/words';
import { chooseCompany } from './chooseCompany';
import { chooseName } from './chooseName';
import { chooseDept, chooseTitle } from './chooseRole';
import { BUSINESS_WORD } from './nameShapes';
import { phrasesOf } from './phrases';
import type { Surroundings } from './surroundings';
import { withStackedName } from './wrappedLines';

export interface Identity {
  findings: Record<'name' | 'companyName' | 'title' | 'dept', Finding | undefined>;
  latinName: string | undefined;
  rest: Piece[];
}

const KNOWN_WORDS = words(
  `${RANK_WORDS} ${OCCUPATION_WORDS} ${INSTITUTION_WORDS} ${TRADE_WORDS} ${LINE_OF_WORK_WORDS} ${PROVINCE_WORDS} 주식회사 법무법인 한국 본부 센터 지점`,
);
/** A word of two syllables is easily a name, so it is guessed only once the name is out, and from fainter print. */
const LONG_WORDS = KNOWN_WORDS.filter((word) => word.length > 2);
const FAINT = 0.75;

const LATIN_WORDS = dictionaryOf(
  [LATIN_TITLE, LATIN_TITLE_MODIFIER, LATIN_UNIT, LATIN_LINE_OF_WORK, LATIN_INSTITUTION, LATIN_TRADE].join(),
);
/** ㈜ is so small that a bracket or the syllable itself is often misread. */
const MISREAD_JU = /[([{][주추쥬수][)\]}]|^[주쥐]\)|^\(주(?![식소차말문)])|\(주$/g;

/** The Arabic article and the abbreviation look the same. A given name before it, or the e-mail address, tells them apart. */
function withArabicArticle(line: Piece, { mailbox, domainNames }: Surroundings): Piece {
  const isPerson = LATIN_GIVEN_NAMES.has(line.text.replace(/ .*/, '').toLowerCase());
  return replaceIn(line, /\bAI[ -][A-Z][a-z]+/g, (read) => {
    const asArticle = read.replace('AI', 'Al');
    const isOnline = [mailbox, ...domainNames].some((name) => name.includes(lettersAndDigits(asArticle)));
    return isOnline || (isPerson && !BUSINESS_WORD.test(line.text)) ? asArticle : read;
  });
}

function repairAll(lines: Piece[], card: Surroundings): Piece[] {
  // Capitals tell I from L, so a wordmark settles the same word in lower case.
  const capitals = dictionaryOf(lines.flatMap(({ text }) => text.match(/\b[A-Z]+\b/g) ?? []).join());
  return lines
    .map((line) =>
      replaceIn(repairLatinWords(respell(line, LONG_WORDS), LATIN_WORDS, capitals), MISREAD_JU, () => '(주)'),
    )
    .map((line) => withArabicArticle(line, card));
}

/** Who the card is for: the name first, as it anchors the rest, then company, title and department. */
export function findIdentity(print: Piece[], card: Surroundings): Identity {
  const asRead = withStackedName(print, card);
  const { name, latinName, rest: lines } = chooseName(repairAll(asRead, card), card);
  const person = name?.pieces ?? [];
  const parsed = lines.map((line) => ({ line, phrases: phrasesOf(respell(line, KNOWN_WORDS, FAINT)) }));
  const { company, rest } = chooseCompany(
    parsed.flatMap(({ phrases }) => phrases),
    person[0],
    card,
  );

  const companyLetters = lettersAndDigits(company?.value ?? '');
  const phrases = rest.filter(
    ({ kind, piece }) => kind === 'title' || !companyLetters.startsWith(lettersAndDigits(piece.text)),
  );
  const title = chooseTitle(phrases, person, card.isKorean);
  const untitled = phrases.filter(({ piece }) => !title?.pieces.includes(piece));
  const dept = chooseDept(untitled, person, title?.pieces ?? [], card.isKorean);
  const unused = untitled.filter(({ piece }) => !dept?.pieces.includes(piece));

  const marked = (finding: Finding | undefined): Finding | undefined => {
    const wasRepaired = finding?.pieces.some(({ text }) => !asRead.some((line) => line.text.includes(text)));
    return finding && wasRepaired ? { ...finding, corrected: true } : finding;
  };
  return {
    findings: { name: marked(name), companyName: marked(company), title: marked(title), dept: marked(dept) },
    latinName,
    rest: parsed.flatMap(({ line, phrases: own }) => {
      const left = own.filter((phrase) => unused.includes(phrase));
      return left.length === own.length ? line : left.map(({ piece }) => piece);
    }),
  };
}
