import { describe, expect, it } from 'vitest';
import { duplicateKeys } from './duplicateKeys';

describe('duplicateKeys', () => {
  it.each([
    '(주)한빛 테크',
    '㈜한빛테크',
    '한빛테크 주식회사',
    '（주） 한빛테크',
    '한빛테크(유)',
    '㈲한빛테크',
  ])('drops spacing and the legal form of %s', (companyName) =>
    expect(duplicateKeys({ name: '홍 길 동', companyName }).nameAndCompany).toBe('홍길동|한빛테크'),
  );

  it.each(['Tesco Co., Ltd.', 'TESCO CO.,LTD', 'Tesco, Inc.', 'tesco'])(
    'drops case and the legal form of %s',
    (companyName) =>
      expect(duplicateKeys({ name: 'Gil-dong HONG', companyName }).nameAndCompany).toBe('gildonghong|tesco'),
  );

  it('matches numbers and e-mail addresses however they are written', () => {
    expect(duplicateKeys({ mobile: '+82 (0)10.2345.6789', email: ' GD@Hanbit.kr' })).toEqual({
      mobile: '+821023456789',
      email: 'gd@hanbit.kr',
      nameAndCompany: null,
    });
  });

  it('gives no key for empty values and fillers', () => {
    expect(duplicateKeys({ name: '홍길동', companyName: '(주)', mobile: '010-', email: '없음' })).toEqual({
      mobile: null,
      email: null,
      nameAndCompany: null,
    });
  });
});
