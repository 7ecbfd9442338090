import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { correctContact, correctField } from './correction';
import { CONTACT_FIELDS } from './fields';

describe('correctField', () => {
  it.each([
    ['name', ` ${'홍길동'.normalize('NFD')}\u0000\u200b `, '홍길동'],
    ['address', '서울시\r\n중구', '서울시 중구'],
    ['mobile', '010 2345 6789', '+821023456789'],
    ['email', ' Gil.Dong @ Hanbit.co.kr', 'gil.dong@hanbit.co.kr'],
    ['email', 'mailto:ｇｄ＠hanbit.kr', 'gd@hanbit.kr'],
    ['email', 'e.kim@hanbit.kr', 'e.kim@hanbit.kr'],
    ['web', 'HTTPS://WWW.Hanbit.co.kr/About', 'https://www.hanbit.co.kr/About'],
    ['web', '한빛.한국', '한빛.한국'],
  ])('reformats the %s %j without calling it corrected', (field, text, value) => {
    expect(correctField(field, text)).toEqual({ value, corrected: false, valid: true, rest: '' });
  });

  it.each([
    ['mobile', 'OlO-2345-67B9', '+821023456789'],
    ['mobile', 'O10-2345-6789', '+821023456789'],
    ['phone', '02-3456-789O', '+82234567890'],
    ['email', 'gd@hanbit,co,kr', 'gd@hanbit.co.kr'],
    ['email', 'gd@naver.con', 'gd@naver.com'],
    ['email', 'gd@navercom', 'gd@naver.com'],
    ['web', 'www.hanbit.cokr', 'www.hanbit.co.kr'],
  ])('puts the %s %s right', (field, text, value) => {
    expect(correctField(field, text)).toEqual({ value, corrected: true, valid: true, rest: '' });
  });

  it.each([
    ['fax', '0303-3456-7890'],
    ['mobile', '010-234-5678'],
    ['email', 'gd@hanbit'],
    ['email', 'gil dong@hanbit.kr'],
    ['web', 'javascript:alert(1)'],
    ['web', 'gd@hanbit.kr'],
  ])('keeps the impossible %s %s as written and marks it', (field, value) => {
    expect(correctField(field, value)).toEqual({ value, corrected: false, valid: false, rest: '' });
  });

  it.each([
    ['email', 'gd@hanbit.kr, gd@naver.com', 'gd@hanbit.kr', 'gd@naver.com'],
    ['email', 'gd@hanbit.kr,gd@naver.com', 'gd@hanbit.kr', 'gd@naver.com'],
    ['email', '홍길동 <gd@hanbit.kr>', 'gd@hanbit.kr', '홍길동'],
    ['web', 'hanbit.kr / blog.hanbit.kr', 'hanbit.kr', 'blog.hanbit.kr'],
    ['phone', '02-345-6789 Bob', '+8223456789', 'Bob'],
    ['phone', '02-345-6789 B', '+8223456789', 'B'],
  ])('hands back what the %s %s cannot hold', (field, text, value, rest) => {
    expect(correctField(field, text)).toMatchObject({ value, rest });
  });

  it('changes nothing the second time', () => {
    const piece = fc.oneof(
      fc.constantFrom(
        '010',
        '02',
        '-',
        ' ',
        '2345',
        'O',
        '@',
        '.',
        ',',
        'www',
        'Hanbit',
        'co',
        'kr',
        'com',
        '/',
      ),
      fc.string({ unit: 'binary', maxLength: 2 }),
    );
    fc.assert(
      fc.property(fc.constantFrom(...CONTACT_FIELDS), fc.array(piece), (field, pieces) => {
        const { value, valid } = correctField(field, pieces.join(''));
        expect(correctField(field, value)).toEqual({ value, valid, corrected: false, rest: '' });
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('correctContact', () => {
  it('corrects the fields that are present and says what it did', () => {
    expect(
      correctContact({
        name: ' ',
        dept: null,
        mobile: 'O10-2345-6789',
        phone: '02-345-6789~0',
        email: 'gd@',
      }),
    ).toEqual({
      fields: { name: null, dept: null, mobile: '+821023456789', phone: '+8223456789', email: 'gd@' },
      corrected: ['mobile'],
      invalid: ['email'],
      leftovers: { phone: '~0' },
    });
  });
});
