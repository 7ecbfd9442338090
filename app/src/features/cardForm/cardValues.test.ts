import { expect, test } from 'vitest';
import { CardRules, changesBetween, toContent, toValues } from './cardValues';

const saved = (values) => toContent(values, (field) => field);

test('typed values are corrected, and one that cannot be a number is kept as typed', () => {
  expect(
    saved({ mobile: 'O1O 2345 6789', email: 'Hong@Example.COM', fax: '없음', title: ' ' }),
  ).toMatchObject({
    mobile: '+821023456789',
    email: 'hong@example.com',
    fax: '없음',
    title: null,
  });
});

test('an extension goes to the memo, once', () => {
  const first = saved({ phone: '02-3456-7890 내선 12', memo: '전시회' });
  expect(first).toMatchObject({ phone: '+82234567890', memo: '전시회\nphone: 내선 12' });
  expect(saved({ ...first, phone: '02-3456-7890 내선 12' }).memo).toBe(first.memo);
});

test('an edit holds only what changed, however the rest is written', () => {
  const before = toValues({
    name: '홍길동',
    title: '과장',
    mobile: '+821023456789',
    phone: '+442079460958',
    tags: ['a'],
  });
  const after = { ...before, title: '', mobile: '01023456789', tags: ['a', 'b'] };
  expect(before.mobile).toBe('010-2345-6789');
  expect(changesBetween(saved(before), saved(after))).toEqual({ title: null, tags: ['a', 'b'] });
});

test('a card needs a name or a company', () => {
  expect(CardRules.safeParse({ name: ' ', mobile: '010-2345-6789' }).success).toBe(false);
  expect(CardRules.safeParse({ companyName: '별하물류' }).success).toBe(true);
});
