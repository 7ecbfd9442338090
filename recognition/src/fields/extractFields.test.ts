import { correctContact, toVCard } from '@inyeon/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { extractFields } from '.';
import { printedCard } from './printedCard.fixture';

const CARD = `#(주)한빛테크 ¶ 내일을 여는 기술 ¶¶ 영업팀 과장 ¦ #홍 길 동 ¶¶ 서울 중구 세종대로 110 » M. O10-2345-6789 ¶
  T. 02-345-6789 (내선 12) F. 02-345-67¿80 ¶ E. GD@hanbit.co.kr » www.hanbit.co.kr`;

describe('extractFields', () => {
  const reading = extractFields(printedCard(CARD));

  it('fills every field, in the form in which it is stored', () => {
    expect(reading.fields).toEqual({
      name: '홍길동',
      companyName: '(주)한빛테크',
      dept: '영업팀',
      title: '과장',
      mobile: '+821023456789',
      phone: '+8223456789',
      fax: '+8223456780',
      email: 'gd@hanbit.co.kr',
      address: '서울 중구 세종대로 110',
      web: 'www.hanbit.co.kr',
    });
  });

  it('marks faint print as unsure and a repaired digit as corrected', () => {
    expect(reading).toMatchObject({ unsure: ['fax'], corrected: ['mobile'] });
  });

  it('gives two fields of one line their own regions', () => {
    const [[, phoneTopRight], [faxTopLeft]] = [reading.regions.phone, reading.regions.fax];
    expect(phoneTopRight[0]).toBeLessThan(faxTopLeft[0]);
    expect(phoneTopRight[1]).toBe(faxTopLeft[1]);
  });

  it('hands back what no field holds', () => {
    expect(reading.unusedLines.map(({ text }) => text)).toEqual([
      '내일을 여는 기술',
      'T. 02-345-6789 (내선 12)',
    ]);
  });

  it('knows a logo by a domain that adds corp to it', () => {
    const { fields } = extractFields(
      printedCard('#LUMINA Cloud ¶¶ #김하나 ¦ 리더 ¶¶ hana@luminacorp.com ¶ 010-2345-6789'),
    );
    expect(fields.companyName).toBe('LUMINA Cloud');
  });

  it('finds nothing on an empty card', () => {
    expect(extractFields(printedCard(''))).toEqual({
      fields: {},
      unsure: [],
      corrected: [],
      regions: {},
      unusedLines: [],
    });
  });

  it('gives corrected values, regions on the card and a mark for each invalid one, whatever the print', () => {
    const scrap = fc.oneof(
      fc.constantFrom(...CARD.split(/ +/), ' ', ' ', '¶', '@', 'Kim', 'CEO', '('),
      fc.string({ unit: 'grapheme', maxLength: 3 }),
    );
    fc.assert(
      fc.property(fc.array(scrap, { maxLength: 40, size: 'max' }), (scraps) => {
        const { fields, unsure, regions } = extractFields(printedCard(scraps.join('')));
        const again = correctContact(fields);
        expect(again.fields).toEqual(fields);
        expect(unsure).toEqual(expect.arrayContaining(again.invalid));
        expect(
          Object.values(regions)
            .flat(2)
            .filter((share) => !(share >= 0 && share <= 1)),
        ).toEqual([]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('a QR code', () => {
  it('settles the fields of its vCard, and hands back print that says otherwise', () => {
    const code = toVCard({ name: '홍길둥', fax: '+8223456780', email: 'gildong@naver.com' });
    const reading = extractFields(printedCard(CARD, [code]));
    expect(reading).toMatchObject({
      fields: { name: '홍길둥', email: 'gildong@naver.com', title: '과장' },
      unsure: [],
      corrected: ['name', 'mobile'],
    });
    expect(reading.unusedLines.map(({ text }) => text)).toContain('GD@hanbit.co.kr');
  });

  it('hands back its values that have no field and are not printed', () => {
    const numbers = ['010-2345-6789', '010-9876-5432', '02-345-6789', '+82 2 345 6780'];
    const code = `MECARD:${numbers.map((number) => `TEL:${number};`).join('')}NOTE:전시회 B-12;;`;
    const unusedOn = (codes) => extractFields(printedCard(CARD, codes)).unusedLines.map(({ text }) => text);
    expect(unusedOn([code]).sort()).toEqual([...unusedOn([]), '010-9876-5432', '전시회 B-12'].sort());
  });

  it('may be a MECARD', () => {
    const { fields } = extractFields(printedCard('', ['MECARD:N:홍,길동;TEL:01023456789;ORG:A\\;B;;']));
    expect(fields).toEqual({ name: '홍길동', mobile: '+821023456789', companyName: 'A;B' });
  });

  it.each([
    ['a broken vCard', 'BEGIN:VCARD\nno colon here\nEND:VCARD'],
    ['a link', 'https://example.com/card'],
    ['an English spelling of Korean print', toVCard({ name: 'Gildong Hong' })],
    ['the fax number under no label', 'MECARD:TEL:023456780;;'],
  ])('changes nothing when it holds %s', (_, code) => {
    expect(extractFields(printedCard(CARD, [code])).fields).toEqual(extractFields(printedCard(CARD)).fields);
  });
});
