import { expect, test } from 'vitest';
import { CONTACT_FIELDS } from './fields';
import { fieldsToSend, toMessage } from './toMessage';

const card = {
  name: '한서윤',
  companyName: '(주)가람솔테크',
  dept: '구매팀',
  title: '과장',
  mobile: '+821023456789',
  email: 'han@example.com',
  fax: null,
  memo: '단가 협상 중',
};

test('a message has a line for each filled field, and never the memo', () => {
  expect(toMessage(fieldsToSend(card, CONTACT_FIELDS), 'ko')).toBe(
    '한서윤\n(주)가람솔테크\n구매팀 과장\n휴대폰: 010-2345-6789\n이메일: han@example.com',
  );
  expect(fieldsToSend(card, CONTACT_FIELDS)).not.toHaveProperty('memo');
});

test('only the chosen fields go, with the name, or the company of a card without one', () => {
  expect(toMessage(fieldsToSend(card, ['email']), 'en')).toBe('한서윤\nE-mail: han@example.com');
  expect(toMessage(fieldsToSend({ ...card, name: '' }, []), 'en')).toBe('(주)가람솔테크');
});
