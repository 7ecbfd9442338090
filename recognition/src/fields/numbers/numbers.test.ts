import { describe, expect, it } from 'vitest';
import { tidyLines } from '../layout/tidyLines';
import { printedCard } from '../printedCard.fixture';
import { assignNumbers } from './assignNumbers';
import { countryOf } from './country';
import { findNumbers } from './findNumbers';

const assigned = (sketch) => assignNumbers(findNumbers(tidyLines(printedCard(sketch).lines), sketch).found);
const numbersOn = (sketch) =>
  Object.fromEntries(Object.entries(assigned(sketch)).map(([field, number]) => [field, number?.value]));
const [mobile, phone, fax] = ['+821023456789', '+82423456789', '+82423456780'];

describe('labels', () => {
  it.each([
    'FAX 042)345-6780 ¶ Dir. 042)345-6789 ¶ H·P 010·2345·6789',
    '팩시밀리 042.345.6780 전 화 042.345.6789 C.P. 010.2345.6789',
    'F A X : (042) 345-6780 T E L : (042) 345-6789~5 ¶ 82-10-2345-6789',
    '042-345-6780(팩스) / 042-345-6789(직통) / 01023456789',
    'F042-345-6780T042-345-6789M010-2345-6789',
    'Fax ¦ +82 (0)42 345 6780 ¶ Tel ¦ +82 42 345 6789 내선 204 ¶ Cell ¦ (+82) 10 2345 6789',
    '042.345.6780 fax | 042.345.6789 office | 010.2345.6789 cell',
    '042 345 6780 F 042 345 6789 T ¶ 010 2345 6789 M',
    '042 345 6780 fax ¶ 042 345 6789 office ¶ 010 2345 6789 cell',
  ])('sort the numbers of %s', (sketch) => expect(numbersOn(sketch)).toEqual({ mobile, phone, fax }));

  it("give way to the number's type", () => {
    expect(numbersOn('Tel 010-2345-6789 ¶ M 042-345-6789')).toEqual({ mobile, phone });
  });

  it('can name two fields for one number', () => {
    expect(numbersOn('Tel/Fax 042-345-6789')).toEqual({ phone, fax: phone });
  });

  it("put a person's own line before the switchboard", () => {
    expect(numbersOn('T. 1588-1234 D. 042-345-6789')).toEqual({ phone });
  });

  it('that are unknown words make no fax', () => {
    expect(numbersOn('T. 042-345-6789 ¶ 긴급출동 042-345-6780')).toEqual({ phone });
    expect(numbersOn('주간 042-345-6789 야간 042-345-6780')).toEqual({ phone });
    expect(numbersOn('T. 042-345-6789 ¶ Showroom 042-345-6780')).toEqual({ phone });
  });

  it('leave the fax a guess when they are icons', () => {
    expect(assigned('042-345-6789 ¶ 습042-345-6780')).toMatchObject({
      phone: { value: phone, unsure: false },
      fax: { value: fax, unsure: true },
    });
  });
});

describe('numbers', () => {
  it.each(['737-555-0166 ¶ Office: 512-555-0102', '737.555.0166 / 512.555.0102'])(
    'guess an American mobile, and no fax, in %s',
    (sketch) => {
      expect(assigned(`${sketch} ¶ Austin, TX 78704`)).toMatchObject({
        mobile: { value: '+17375550166', unsure: true },
        phone: { value: '+15125550102' },
        fax: undefined,
      });
    },
  );

  it.each(['042-345-6789 0 010-2345-6789', '042.345.6789/ 8 010.2345.6789'])(
    'do not gain the icon between them as a digit in %s',
    (sketch) => expect(numbersOn(sketch)).toEqual({ mobile, phone }),
  );

  it.each(['O1O-2345-67B9', '이0-2345-6789', '6010-2345-6789'])('are put right in %s', (sketch) => {
    expect(numbersOn(sketch)).toEqual({ mobile });
  });

  it('keep note of a range, also before the next label', () => {
    expect(assigned('042-345-6789~5 FAX 042-345-6780').phone.hasTail).toBe(true);
  });

  it('take a missing area code from another number or the address', () => {
    expect(numbersOn('TEL (042)345-6789 FAX 345-6780')).toEqual({ phone, fax });
    expect(numbersOn('마포구 양화로 1 ¶ 전화 345-6789')).toEqual({ phone: '+8223456789' });
    expect(numbersOn('대전 서구 청사로 1 ¶ 전화 345-6789')).toEqual({ phone });
  });

  it('of a private network get no area code', () => {
    expect(numbersOn('일반 042-345-6789 ¶ 군 975-6780')).toEqual({ phone });
  });

  it('are kept as printed, and unsure, when they cannot be dialled', () => {
    expect(assigned('M 010-234-5678 F 0303-3456-7890')).toMatchObject({
      mobile: { value: '010-234-5678', unsure: true },
      fax: { value: '0303-3456-7890', unsure: true },
    });
  });

  it.each([
    '124-81-00998',
    '302-1588-4417-91',
    '사업자등록번호 1028142945',
    '기업은행 010-2345-6789',
    '카카오뱅크 3333-02-2345678',
    '등록번호 11650-2019-00214',
    'Tax code: 0312345678',
    '평일 09:30 - 18:30',
    '06236 서울 강남구 테헤란로 152 1501호',
  ])('are not found in %s', (sketch) => expect(numbersOn(sketch)).toEqual({}));

  it('are read as they are dialled in the country of the card', () => {
    expect(numbersOn('Chicago, IL 60614 ¶ T (312) 555-0154 ¶ C (312) 555-0140')).toEqual({
      phone: '+13125550154',
      mobile: '+13125550140',
    });
  });
});

it.each([
  ['GB', 'Leeds LS1 4AP'],
  ['DE', 'info@halvard.de'],
  ['DE', 'Halvard GmbH, 93059 Regensburg'],
  ['IN', 'Sahyadri Infra Pvt. Ltd.'],
  ['SG', 'T +65 6123 4567'],
  ['JP', '〒100-0005 東京都'],
  ['KR', '한빛상사 해외영업팀 서울특별시 China Office +86 21 2345 6789'],
  ['KR', ''],
])('takes the country %s from "%s"', (country, print) => expect(countryOf(print)).toBe(country));
