import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatBizNo, parseBizNo } from './bizNo';

test.each([
  '1234567891',
  '123-45-67891',
  ' 123 45 67891 ',
  '１２３－４５－６７８９１',
  '123.45.67891',
  '123–45–67891',
])('reads %s as one number', (typed) => expect(parseBizNo(typed)).toBe('1234567891'));

test.each(['1234567890', '123456789', '12345678911', '12345678a1', '0000000000', ''])(
  'refuses "%s"',
  (typed) => expect(parseBizNo(typed)).toBeNull(),
);

test('exactly one check digit completes any nine digits, and survives formatting', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100_000_000, max: 999_999_999 }), (stem) => {
      const valid = [...'0123456789'].map((last) => `${stem}${last}`).filter(parseBizNo);
      expect(valid).toHaveLength(1);
      expect(parseBizNo(formatBizNo(valid[0]))).toBe(valid[0]);
    }),
    { seed: 1 },
  );
});
