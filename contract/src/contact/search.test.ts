import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { searchTerms, searchTextOf } from './search';

const { open, full } = searchTextOf({
  name: '홍길동',
  companyName: '주식회사 한빛 Café',
  title: '부장',
  mobile: '+821023456789',
  email: 'gd.hong@hanbit.kr',
  memo: '할인 10% 약속',
  tags: ['VIP'],
});
const finds = (text, query) => searchTerms(query).every((term) => text.includes(term));

describe('search', () => {
  it.each([
    '길동',
    'ㅎㄱㄷ',
    '홍길ㄷ',
    '홍 길 동',
    '홍길동'.normalize('NFD'),
    '(주)한빛',
    'ＣＡＦＥ',
    '한빛 홍',
  ])('finds even a locked card by %s', (query) =>
    expect([finds(open, query), finds(full, query)]).toEqual([true, true]),
  );

  it.each(['부장', '010-2345', '+82 10 2345', '6789', 'GD.Hong@', '10%', 'vip'])(
    'finds only an unlocked card by %s',
    (query) => expect([finds(open, query), finds(full, query)]).toEqual([false, true]),
  );

  it.each(['동주', '한길ㄷ', '_', '홍길동 과장'])('does not find the card by %s', (query) =>
    expect(finds(full, query)).toBe(false),
  );

  it('finds any card by its own name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (name) => finds(searchTextOf({ name }).open, name)),
      { seed: 1, numRuns: 500 },
    );
  });
});
