import { expect, it } from 'vitest';
import { splitName } from './personName';

it.each([
  ['홍 길 동', '홍', '길동'],
  ['남궁민', '남궁', '민'],
  ['선우', '선', '우'],
  ['강전호', '강', '전호'],
  ['동방현주', '동방', '현주'],
  ['Kim, Min Su', 'Kim', 'Min Su'],
  ['Mary Ann Lee', 'Lee', 'Mary Ann'],
  ['Jan van der Berg', 'van der Berg', 'Jan'],
  ['한빛테크 김부장', '', '한빛테크 김부장'],
  ['Cher', '', 'Cher'],
])('splits %s into family and given name', (name, family, given) => {
  expect(splitName(name)).toEqual({ family, given });
});
