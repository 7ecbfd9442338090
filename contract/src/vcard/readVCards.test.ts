import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { tidy, toVCard } from '../contact';
import { readVCards } from './readVCards';

const vCard = (version, ...lines) =>
  ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');
const read = (file) => [...readVCards(file)];

describe('readVCards', () => {
  it('joins quoted-printable lines that break inside a character', () => {
    const file = vCard(
      '2.1',
      'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=EA=B9=80=EC=86=',
      '=94',
      'TEL;CELL:01023456789',
    );
    expect(read(file)).toEqual([{ fields: { name: '김솔', mobile: '01023456789' }, memo: '' }]);
  });

  it.each([';CHARSET=ks_c_5601-1987', ';CHARSET=EUC-KR', ''])('reads CP949 declared as "%s"', (charset) => {
    const file = iconv.encode(vCard('2.1', `ORG${charset}:똠얌샾;주방`), 'cp949');
    expect(read(file)[0].fields).toEqual({ companyName: '똠얌샾', dept: '주방' });
  });

  it.each([
    ['LF line ends', (file) => file.replaceAll('\r\n', '\n')],
    ['CR line ends', (file) => file.replaceAll('\r\n', '\r')],
    ['doubled CRs', (file) => file.replaceAll('\r', '\r\r')],
    ['lower case', (file) => file.toLowerCase()],
    ['a byte-order mark', (file) => `\ufeff${file}`],
    ['UTF-16', (file) => iconv.encode(file, 'utf16')],
    ['big-endian UTF-16', (file) => iconv.encode(file, 'utf16be', { addBOM: true })],
  ])('reads a file with %s alike', (_, rewrite) => {
    const file = vCard('3.0', 'N:김;솔;;;', 'FN:솔 김', 'item1.URL;TYPE=pref:http\\://han', ' bit.kr');
    expect(read(rewrite(file))).toEqual([{ fields: { name: '김솔', web: 'http://hanbit.kr' }, memo: '' }]);
  });

  it('keeps the commas and backslashes of a version 2.1 note', () => {
    expect(read(vCard('2.1', 'NOTE:one, two; C:\\new'))[0].memo).toBe('one, two; C:\\new');
  });

  it('reads the telephone links of version 4.0', () => {
    const file = vCard('4.0', 'TEL;VALUE=uri;TYPE="work,fax":tel:+82-2-345-6789');
    expect(read(file)[0].fields).toEqual({ fax: '+82-2-345-6789' });
  });

  it('prefers work values, sorts numbers by their type, and puts the rest in the memo', () => {
    const file = vCard(
      '3.0',
      'TEL;TYPE=CELL:02-345-6789',
      'TEL;TYPE=HOME:010-2345-6789',
      'EMAIL;TYPE=HOME:sol@naver.com',
      'EMAIL;TYPE=WORK:sol@hanbit.kr',
      'ADR:;;세종대로 110;중구;서울;04524;',
      'NOTE:전시회',
    );
    expect(read(file)).toEqual([
      {
        fields: {
          phone: '02-345-6789',
          mobile: '010-2345-6789',
          email: 'sol@hanbit.kr',
          address: '04524 서울 중구 세종대로 110',
        },
        memo: '전시회\nsol@naver.com',
      },
    ]);
  });

  it('gives null for a bad entry and goes on to the next', () => {
    const file = `BEGIN:VCARD\r\nFN:Cut short\r\n${vCard('2.1', 'FN;CHARSET=NONE:솔')}${vCard('3.0', 'stray', 'FN:김솔')}`;
    expect(read(file)).toEqual([null, null, { fields: { name: '김솔' }, memo: '' }]);
  });

  it('finds nothing in a file that is no vCard', () => {
    fc.assert(
      fc.property(fc.uint8Array(), (bytes) => read(bytes).length === 0),
      { seed: 1 },
    );
  });

  it('reads back any text that toVCard wrote', () => {
    const text = fc
      .oneof(
        fc.string({ unit: 'grapheme', maxLength: 60 }),
        fc.string({ unit: fc.constantFrom(...'a\\;,:n"') }),
      )
      .map(tidy)
      .filter(Boolean);
    fc.assert(
      fc.property(fc.record({ companyName: text, dept: text, title: text }), text, (fields, note) => {
        expect(read(toVCard(fields, { note }))).toMatchObject([{ fields, memo: note }]);
      }),
      { seed: 1 },
    );
  });
});
