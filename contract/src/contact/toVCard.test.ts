import { describe, expect, it } from 'vitest';
import { CONTACT_FIELDS } from './fields';
import { toVCard } from './toVCard';

describe('toVCard', () => {
  it('writes version 3.0 with the name whole and split, and text escaped', () => {
    const fields = { name: '홍길동', companyName: 'Hanbit Co., Ltd.', dept: '영업팀', fax: '+8223456789' };
    expect(toVCard(fields, { note: '첫 줄\r둘째; 줄', photo: 'AAAA' }).split('\r\n')).toEqual(
      expect.arrayContaining([
        'VERSION:3.0',
        'FN:홍길동',
        'N:홍;길동;;;',
        'ORG:Hanbit Co.\\, Ltd.;영업팀',
        'TEL;TYPE=WORK,FAX:+8223456789',
        'NOTE:첫 줄\\n둘째\\; 줄',
        'PHOTO;ENCODING=b;TYPE=JPEG:AAAA',
      ]),
    );
  });

  it('names a card that has no person after its company', () => {
    expect(toVCard({ companyName: '한빛' })).toContain('FN:한빛\r\n');
  });

  it.each(CONTACT_FIELDS)('lets no line break in the %s start a property', (field) => {
    expect(toVCard({ [field]: 'a\r\nX-ADDED:1\rX-ADDED:2' })).not.toMatch(/^X-ADDED/m);
  });
});
