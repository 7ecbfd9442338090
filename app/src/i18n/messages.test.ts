import { expect, test } from 'vitest';
import { createI18n } from './createI18n';
import { en } from './en';
import { ko } from './ko';

const flatten = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

// English may leave the count out of its singular.
const blanksOf = (text) => new Set(text.match(/(?<=\{\{)(?!count\b)\w+/g));
const outline = (messages) =>
  Object.fromEntries(flatten(messages).map(([key, text]) => [key, blanksOf(text)]));

test('English has the keys of Korean, and fills the same blanks', () => {
  expect(outline(en)).toEqual(outline(ko));
});

test('no English message is empty or left in Korean', () => {
  expect(flatten(en).filter(([, text]) => text === '' || /[가-힣]/.test(text))).toEqual([]);
});

test('what a user typed stays text in a message', () => {
  const query = '<b>$t(common.save) {{query}}';
  expect(createI18n('en').t('common.noMatches', { query })).toBe(`Nothing matches “${query}”`);
});
