import { expect, test } from 'vitest';
import { settleLookalikes } from './lookalikes';

test.each([
  ['Gangse0-gu, UIsan', 'Gangseo-gu, Ulsan'],
  ['ECORAUM C0., LTD. CT0', 'ECORAUM CO., LTD. CTO'],
  ['0ffice lSO KlM', 'Office ISO KIM'],
  ['30O Main St, 한빛/T타워', '300 Main St, 한빛IT타워'],
  ['vP CEo', 'VP CEO'],
  ['LindenstraBe 80', 'Lindenstraße 80'],
])('%s is %s', (read, printed) => {
  expect(settleLookalikes(read)).toBe(printed);
});

test.each([
  'kim0@naver.com',
  'www.web0.co.kr',
  'Tel02-555-0100',
  'FAX031',
  'B01 10F',
  'McIntyre',
  'Al Gore',
  'LinkedIn',
  'HT16 0XR',
  '영업/TF팀',
])('%s stays as it is', (text) => {
  expect(settleLookalikes(text)).toBe(text);
});
