import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatPhone, parsePhone } from './phone';

describe('parsePhone', () => {
  it.each([
    ['010-2345-6789', '+821023456789', 'mobile'],
    ['+82 (0)10 2345 6789', '+821023456789', 'mobile'],
    ['(+82) 010–2345–6789', '+821023456789', 'mobile'],
    ['０１０·２３４５·６７８９', '+821023456789', 'mobile'],
    ['1023456789', '+821023456789', 'mobile'],
    ['010-5970-2000', '+821059702000', 'mobile'],
    ['011-234-5678', '+82112345678', 'mobile'],
    ['82.2.3456.7890', '+82234567890', 'fixed'],
    ['042)345-6789', '+82423456789', 'fixed'],
    ['T02-3456-7890', '+82234567890', 'fixed'],
    ['070-4345-6789', '+827043456789', 'other'],
    ['0507-1234-5678', '+8250712345678', 'other'],
    ['1588-1234', '+8215881234', 'other'],
    ['+49 (0)30 615428-0', '+49306154280', 'fixed'],
  ])('reads %s', (text, e164, kind) => {
    expect(parsePhone(text)).toEqual({ e164, kind, rest: '' });
  });

  it.each([
    ['02-345-6789~2', '~2'],
    ['02-345-6789,1', '1'],
    ['02-345-6789(1)', '(1)'],
    ['02-345-6789-1', '-1'],
    ['02-345-6789/6790', '6790'],
    ['02-345-6789 내선 123', '내선 123'],
    ['02-345-6789 ext. 123', 'ext. 123'],
    ['02-345-6789 010-2345-6789', '010-2345-6789'],
    ['비서실 02-345-6789', '비서실'],
  ])('keeps what stands beside the number in %s', (text, rest) => {
    expect(parsePhone(text)).toMatchObject({ e164: '+8223456789', rest });
  });

  it.each(['', '없음', '124-81-00998', '010-234-5678', '2345-6789', '02-1234-56789', '010-2345-67890'])(
    'refuses "%s"',
    (text) => expect(parsePhone(text)).toBeNull(),
  );

  it('reads a national number of the country that it is given', () => {
    expect(parsePhone('(415) 555-2671', 'US')?.e164).toBe('+14155552671');
  });

  it('reads a mobile number alike whatever separates its groups, and again from its display form', () => {
    const separator = fc.constantFrom('', ' ', '-', '.', ' - ', '·', ') ');
    const group = fc.integer({ min: 2000, max: 9999 });
    fc.assert(
      fc.property(separator, group, separator, group, (first, middle, second, last) => {
        const e164 = `+8210${middle}${last}`;
        expect(parsePhone(`010${first}${middle}${second}${last}`)?.e164).toBe(e164);
        expect(parsePhone(formatPhone(e164))?.e164).toBe(e164);
      }),
      { seed: 1 },
    );
  });
});

describe('formatPhone', () => {
  it.each([
    ['+821023456789', '010-2345-6789'],
    ['+8223456789', '02-345-6789'],
    ['+825051234567', '0505-123-4567'],
    ['+8250712345678', '0507-1234-5678'],
    ['+8215881234', '1588-1234'],
    ['+14155552671', '+1 415 555 2671'],
    ['0303-3456-7890', '0303-3456-7890'],
  ])('shows %s as %s', (value, shown) => expect(formatPhone(value)).toBe(shown));
});
