import { expect, test } from 'vitest';
import { compare, editOf } from './differences';

const card = {
  name: '오지훈',
  companyName: '(주)별하물류',
  title: '부장',
  mobile: '+821028712290',
  email: 'jihoon@example.com',
  fax: '+8223456789',
  memo: '3월 전시회',
  tags: ['물류'],
};

test('the same value written another way is no difference', () => {
  expect(compare(card, { name: ' 오지훈', mobile: '010.2871.229O', email: 'Jihoon@Example.com' })).toEqual({
    differences: [],
    same: ['name', 'mobile', 'email'],
  });
});

test('new and changed values are offered, and a missing one erases nothing', () => {
  const { differences } = compare(card, { dept: '운영본부', title: '이사', fax: '', memo: null, tags: [] });
  expect(editOf(differences)).toEqual({ dept: '운영본부', title: '이사' });
});

test('a memo and tags are added to those that the card has', () => {
  const { differences } = compare(card, { memo: '승진', tags: ['물류', 'VIP'] });
  expect(editOf(differences)).toEqual({ memo: '3월 전시회\n승진', tags: ['물류', 'VIP'] });
});
