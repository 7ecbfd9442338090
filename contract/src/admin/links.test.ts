import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LINK_FIELDS, parseLink } from './links';

test.each([
  ['webUrl', ' example.com/a?b=1 ', 'https://example.com/a?b=1'],
  ['webUrl', 'erp.example.com:8443/login', 'https://erp.example.com:8443/login'],
  ['webUrl', 'HTTP://intranet', 'http://intranet'],
  ['webUrl', '누리봄.한국/소개', 'https://누리봄.한국/소개'],
  ['deepLink', 'Kakaotalk://', 'kakaotalk://'],
  ['deepLink', 'com.example.app:/open', 'com.example.app:/open'],
  ['deepLink', 'tel:112', 'tel:112'],
  ['androidStoreUrl', 'market://details?id=com.example', 'market://details?id=com.example'],
  ['iosStoreUrl', 'itms-apps://apps.apple.com/app/id1', 'itms-apps://apps.apple.com/app/id1'],
  ['iosStoreUrl', 'market://details?id=com.example', null],
  ['deepLink', 'kakaotalk', null],
  ['webUrl', 'kakaotalk://', null],
  ['webUrl', 'https://', null],
  ['webUrl', '//example.com', null],
  ['webUrl', 'https://bank.example@evil.example', null],
] as const)('%s %s is read as %s', (field, typed, link) => {
  expect(parseLink(field, typed)).toBe(link);
});

test('no spelling of a scheme that runs code or reads files gets through', () => {
  const disguise = fc.array(
    fc.tuple(fc.boolean(), fc.constantFrom('', '', '', '', '', '\t', '\n', ' ', '\u0001', '\u200b')),
    { minLength: 12, maxLength: 12 },
  );
  const scheme = fc.constantFrom('javascript', 'vbscript', 'data', 'file', 'blob', 'intent', 'content');
  fc.assert(
    fc.property(
      fc.constantFrom(...LINK_FIELDS),
      scheme,
      disguise,
      fc.boolean(),
      (field, name, marks, padded) => {
        const spelt = [...name].map(
          (letter, at) => (padded ? marks[at][1] : '') + (marks[at][0] ? letter.toUpperCase() : letter),
        );
        expect(parseLink(field, `${spelt.join('')}://example.com/%0aalert(1)`)).toBeNull();
      },
    ),
    { seed: 10, numRuns: 500 },
  );
});
