import { expect, test } from 'vitest';
import { textOf, withoutUnreadable } from './glyph';

test('an unreadable character is left out, and only its own word is doubted', () => {
  const read = [...'\ufffd 한빛 물\ufffd산'].map((character) => ({
    character,
    confidence: 1,
    first: 0,
    last: 0,
  }));
  const kept = withoutUnreadable(read);
  expect(textOf(kept)).toBe(' 한빛 물산');
  expect(textOf(kept.filter(({ confidence }) => confidence <= 0.5)).trim()).toBe('물산');
});
