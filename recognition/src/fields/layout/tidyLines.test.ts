import { describe, expect, it } from 'vitest';
import { printedLine } from '../printedCard.fixture';
import { rightOf } from './pieces';
import { tidyLines } from './tidyLines';

const tidied = (...lines) => tidyLines(lines).map(({ text }) => text);

function pair(first, second, gap, height = 36) {
  const line = printedLine(first);
  return [line, printedLine(second, { left: rightOf(line.box) + gap, height })];
}

describe('tidyLines', () => {
  it.each([
    ['㈜ 한빛  ＴＥＬ', '(주) 한빛 TEL'],
    ['대 표 T E L', '대표 TEL'],
    ['구매팀 1 과장', '구매팀 | 과장'],
    ['영업본부 1팀', '영업본부 1팀'],
    ['010. 2345, 6789', '010. 2345. 6789'],
    ['11이호', '1101호'],
    ['02-345-678902-345-6780sol@hanbit.kr', '02-345-6789 02-345-6780 sol@hanbit.kr'],
  ])('reads %s as %s', (read, meant) => expect(tidied(printedLine(read))).toEqual([meant]));

  it('joins words that were detected apart, but not columns or print of another size', () => {
    expect(tidied(...pair('Priya', 'Raman', 2))).toEqual(['Priya Raman']);
    expect(tidied(...pair('Priya', 'Raman', 60))).toEqual(['Priya', 'Raman']);
    expect(tidied(...pair('홍길동', '과장', 2, 26))).toEqual(['홍길동', '과장']);
  });

  it('joins the groups of a telephone number', () => {
    expect(tidied(...pair('M (010)', '2345-6789', 12, 28))).toEqual(['M (010) 2345-6789']);
  });

  it('drops a syllable that two overlapping boxes both read', () => {
    expect(tidied(...pair('박현', '현 기획실', -24, 26))).toEqual(['박현', '기획실']);
    expect(tidied(...pair('Manager Z', 'Zola', -14, 26))).toEqual(['Manager', 'Zola']);
  });

  it('parts two columns that were read as one line', () => {
    expect(tidied(printedLine(`홍길동${' '.repeat(15)}서울 중구`))).toEqual(['홍길동', '서울 중구']);
  });
});
