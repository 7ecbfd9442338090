import fc from 'fast-check';
import { romanize } from 'es-hangul';
import { describe, expect, it } from 'vitest';
import { printedLine } from '../printedCard.fixture';
import { COMMON_GIVEN_SYLLABLES, COMMON_SURNAMES, OTHER_GIVEN_SYLLABLES } from '../vocabulary/names';
import { dictionaryOf, repairLatinWords } from './latinWords';
import { spellsName } from './romanisedNames';
import { soundsAlike } from './soundsAlike';

describe('spellsName', () => {
  it.each([
    ['LEE, MYUNG-YOON', '이명윤', true],
    ['Hee Keun Choi', '최희근', true],
    ['Sagong Hyo-rin', '사공효린', true],
    ['Hee Keun Choi', '최희', false],
    ['David Park', '박다윗', false],
  ])('%s for %s is %s', (latin, name, spells) => expect(spellsName(latin, name)).toBe(spells));

  it('knows the official spelling of any usual name', () => {
    const given = fc.constantFrom(...(COMMON_GIVEN_SYLLABLES + OTHER_GIVEN_SYLLABLES));
    fc.assert(
      fc.property(fc.tuple(fc.constantFrom(...COMMON_SURNAMES), given, given), (syllables) =>
        spellsName(syllables.map((syllable) => romanize(syllable)).join(' '), syllables.join('')),
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

it.each([
  ['에코라움랩스', 'ecoraum', true],
  ['삼성전자', 'SAMSUNG', true],
  ['넥스트웨이', 'nextway', true],
  ['한빛', 'miron', false],
])('%s sounds like %s: %s', (korean, latin, alike) => expect(soundsAlike(korean, latin)).toBe(alike));

it.each([
  ['Senlor Corprate Oficer', 'Senior Corporate Officer'],
  ['HANBIT C0., lnc.', 'HANBIT CO., Inc.'],
  ['Al연구팀', 'AI연구팀'],
  ['12th Fl., Jl. Sudirman 5', '12th Fl., Jl. Sudirman 5'],
  ['홍길동 Fc', '홍길동 FC'],
  ['GroBmann & LeBlanc', 'Großmann & LeBlanc'],
  ['Al Green', 'Al Green'],
  ['VPof S olutions', 'VP of Solutions'],
])('repairs %s to %s, keeping a place for every character', (read, meant) => {
  const { text, centres } = repairLatinWords(printedLine(read), dictionaryOf('senior corporate officer'));
  expect([text, centres.length]).toEqual([meant, meant.length]);
});
