import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mailLink, numberLink, webLink } from './contactLinks';

test('stored values become links', () => {
  expect(numberLink('tel', '+821012345678')).toBe('tel:+821012345678');
  expect(numberLink('sms', '0303-3456-7890 내선 12')).toBe('sms:030334567890');
  expect(mailLink('han+sales@example.com')).toBe('mailto:han%2Bsales@example.com');
  expect(webLink('www.example.com/a?b=1')).toBe('https://www.example.com/a?b=1');
  expect(webLink('http://example.com')).toBe('http://example.com');
});

test('text that would act as a command makes no link', () => {
  expect(numberLink('tel', '**21*01012345678#')).toBeNull();
  expect(mailLink('a@example.com?bcc=spy@example.org')).toBeNull();
  expect(webLink('javascript:alert(1)//example.com')).toBeNull();
  expect(webLink('intent://example.com#Intent;end')).toBeNull();
});

test('no text changes the scheme of a link or adds a parameter to it', () => {
  const pieces = [
    'javascript:',
    'https://',
    'example.com',
    'a@',
    '?cc=',
    '&body=',
    '010',
    '#',
    '*',
    ';',
    '\n',
    '/',
  ];
  const text = fc.array(fc.oneof(fc.constantFrom(...pieces), fc.string())).map((parts) => parts.join(''));
  fc.assert(
    fc.property(text, (value) => {
      expect(numberLink('tel', value) ?? 'tel:0').toMatch(/^tel:\+?\d+$/);
      expect(mailLink(value) ?? 'mailto:a@b').toMatch(/^mailto:[^?&#\s@]+@[^?&#\s@]+$/);
      expect(webLink(value) ?? 'https://a').toMatch(/^https?:\/\/\S+$/);
    }),
    { seed: 5, numRuns: 500 },
  );
});
